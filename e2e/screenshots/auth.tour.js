import {createEmail, PASSWORD} from '../../dev/testing/createServerDriver';
import {fillFields, getField, getVisibleText, pressButton, receiveLink} from '../support/actions';
import {defineTour} from './defineTour';

defineTour('auth', async ({server, openDevice, t, capture}) => {
  const page = await openDevice();
  await capture(page, 'welcome');

  await pressButton(page, t('auth.createAccount'));
  await capture(page, 'sign-up');
  await page.getByRole('radio', {name: t('auth.roles.clinic')}).click();
  await pressButton(page, t('auth.continue'));
  await capture(page, 'sign-up-clinic-errors');
  await pressButton(page, t('common.back'));
  await capture(page, 'sign-up-discard');
  await pressButton(page, t('common.discard'));

  const email = createEmail();
  await pressButton(page, t('auth.haveAccount'));
  await fillFields(page, {[t('auth.email')]: email, [t('auth.password')]: PASSWORD});
  await pressButton(page, t('auth.signIn'));
  await getVisibleText(page, t('errors.invalid_credentials')).waitFor();
  await capture(page, 'sign-in-error');

  await pressButton(page, t('auth.signInWithLink'));
  await capture(page, 'email-link');
  await pressButton(page, t('auth.sendCode'));
  await getField(page, t('auth.code')).fill((await server.waitForMail(email)).code);
  await capture(page, 'verify-code');
  await pressButton(page, t('auth.confirm'));
  await getVisibleText(page, t('auth.completeTitle')).waitFor();
  await capture(page, 'complete-sign-up');

  await receiveLink(page, 'semblante://auth?token=expired');
  await getVisibleText(page, t('auth.linkFailedTitle')).waitFor();
  await capture(page, 'link-failed');
});
