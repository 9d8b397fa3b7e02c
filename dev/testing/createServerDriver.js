import {randomUUID} from 'node:crypto';

export const PASSWORD = 'correct horse battery';
const MAIL_POLL_INTERVAL_MS = 100;
const MAX_MAIL_POLL_COUNT = 200;

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Arranges test state through the development server's HTTP API. An `account` is a session with `email`. */
export function createServerDriver(apiUrl) {
  async function sendRequest(method, path, {body, account} = {}) {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {'Content-Type': 'application/json', ...(account && {Authorization: `Bearer ${account.accessToken}`})},
      body: body && JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
    }
    return response.status === 204 ? null : response.json();
  }

  /** Resolves with the newest message to `email`, once it has received `messageCount` messages. */
  async function waitForMail(email, messageCount = 1) {
    for (let pollCount = 0; pollCount < MAX_MAIL_POLL_COUNT; pollCount += 1) {
      const {messages} = await sendRequest('GET', `/dev/mail?to=${encodeURIComponent(email)}`);
      if (messages.length >= messageCount) {
        return messages[0];
      }
      await new Promise((resolve) => setTimeout(resolve, MAIL_POLL_INTERVAL_MS));
    }
    throw new Error(`${email} did not receive ${messageCount} messages.`);
  }

  async function createAccount(overrides = {}) {
    const email = createEmail();
    await sendRequest('POST', '/auth/magic', {body: {email}});
    const {code} = await waitForMail(email);
    const {signupToken} = await sendRequest('POST', '/auth/magic/verify', {body: {email, code}});
    const defaults = {displayName: 'Marina Exemplo', password: PASSWORD, role: 'patient', consentVersion: 1};
    return {email, ...(await sendRequest('POST', '/auth/signup', {body: {signupToken, ...defaults, ...overrides}}))};
  }

  /** Stores records by collection name, and rejects unless the server applies them all. */
  async function pushRecords(account, changes) {
    const {results} = await sendRequest('POST', '/sync', {account, body: {changes}});
    const failures = results.filter((result) => result.status !== 'applied');
    if (failures.length > 0) {
      throw new Error(`The server refused changes: ${JSON.stringify(failures)}`);
    }
  }

  return {
    apiUrl,
    sendRequest,
    waitForMail,
    createAccount,
    pushRecords,
    createClinic: (name = 'Clínica Aurora') =>
      createAccount({role: 'clinic', clinic: {name, registryNumber: 'CNES 0000001'}}),
    /** Starts another session of an existing account. */
    signIn: async (email, password = PASSWORD) => ({
      email,
      ...(await sendRequest('POST', '/auth/login', {body: {email, password}})),
    }),
    advanceClock: (seconds) => sendRequest('POST', '/dev/clock/advance', {body: {seconds}}),
    resetClock: () => sendRequest('POST', '/dev/clock/reset', {body: {}}),
  };
}
