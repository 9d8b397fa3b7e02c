import {createEmail, PASSWORD} from '../../dev/testing/createServerDriver';
import {fillFields, getField, getVisibleText, pressButton, receiveLink} from '../support/actions';
import {defineTour} from './defineTour';

defineTour('auth', async ({server, openDevice, t, captureState}) => {
  const page = await openDevice();
  await captureState(page, 'welcome');

  await pressButton(page, t('auth.createAccount'));
  await captureState(page, 'sign-up');
  await page.getByRole('radio', {name: t('auth.roles.clinic')}).click();
  await pressButton(page, t('auth.continue'));
  await captureState(page, 'sign-up-clinic-errors');
  await pressButton(page, t('common.back'));
  await captureState(page, 'sign-up-discard');
  await pressButton(page, t('common.discard'));

  const email = createEmail();
  await pressButton(page, t('auth.haveAccount'));
  await fillFields(page, {[t('auth.email')]: email, [t('auth.password')]: PASSWORD});
  await pressButton(page, t('auth.signIn'));
  await getVisibleText(page, t('errors.invalid_credentials')).waitFor();
  await captureState(page, 'sign-in-error');

  await pressButton(page, t('auth.signInWithLink'));
  await captureState(page, 'email-link');
  await pressButton(page, t('auth.sendCode'));
  await getField(page, t('auth.code')).fill((await server.waitForMail(email)).code);
  await captureState(page, 'verify-code');
  await pressButton(page, t('auth.confirm'));
  await getVisibleText(page, t('auth.completeTitle')).waitFor();
  await captureState(page, 'complete-sign-up');

  await receiveLink(page, 'semblante://auth?token=expired');
  await getVisibleText(page, t('auth.linkFailedTitle')).waitFor();
  await captureState(page, 'link-failed');
});
