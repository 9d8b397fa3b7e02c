// Each validator returns a key of the `validation` translations, or undefined when the value is valid.

export const CONSENT_VERSION = 1;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z0-9-]+\.)+[a-z0-9-]{2,}$/;

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

export function validateEmail(email) {
  if (!email.trim()) {
    return 'required';
  }
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(normalizeEmail(email)) ? undefined : 'invalidEmail';
}

export function validateNewPassword(password) {
  const {length} = [...password.normalize('NFC')];
  return length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH ? undefined : 'passwordLength';
}

export function validateEmailCode(code) {
  return /^\d{8}$/.test(code.replace(/[\s-]/g, '')) ? undefined : 'invalidEmailCode';
}
