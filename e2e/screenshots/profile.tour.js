import {fillFields, getVisibleText, openTab, pressButton} from '../support/actions';
import {defineTour} from './defineTour';

async function recordApplication(page, t) {
  await pressButton(page, t('timeline.addFirst'));
  await page.getByRole('radio', {name: t('types.technology')}).click();
  await fillFields(page, {[t('application.productName')]: 'Laser fracionado'});
  await pressButton(page, t('application.save'));
}

defineTour('profile', async ({server, openDevice, t, captureState}) => {
  const page = await openDevice(await server.createAccount());
  await openTab(page, t('tabs.Profile'));
  await captureState(page, 'main');
  await page.getByRole('button', {name: t('profile.language')}).click();
  await captureState(page, 'language');
  await pressButton(page, t('common.close'));
  await page.getByRole('button', {name: 'Marina Exemplo'}).click();
  await captureState(page, 'name');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('profile.changePassword'));
  await captureState(page, 'password');
  await pressButton(page, t('profile.forgotCurrentPassword'));
  await pressButton(page, t('auth.sendCode'));
  await getVisibleText(page, t('auth.code')).waitFor();
  await captureState(page, 'password-code');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('sync.title'));
  await captureState(page, 'sync-done');
});

defineTour('sync', async ({server, openDevice, t, captureState}) => {
  const page = await openDevice(await server.createAccount());
  // With the device's date a week ahead, the server refuses an application dated "today".
  await page.clock.setSystemTime(Date.now() + 7 * 24 * 60 * 60 * 1000);
  await getVisibleText(page, t('timeline.emptyTitle')).waitFor();
  await page.context().setOffline(true);
  await recordApplication(page, t);
  await pressButton(page, t('sync.offline', {count: 1}));
  await getVisibleText(page, t('application.saved')).waitFor({state: 'hidden'});
  await captureState(page, 'offline');

  await page.context().setOffline(false);
  await getVisibleText(page, t('sync.fix')).waitFor();
  await captureState(page, 'failed-change');
  await pressButton(page, t('common.back'));
  await captureState(page, 'failed-timeline');
  await openTab(page, t('tabs.Profile'));
  await pressButton(page, t('profile.signOut'));
  await captureState(page, 'sign-out-warning');
});

defineTour('launch', async ({server, openDevice, t, captureState}) => {
  const account = await server.createAccount();
  const page = await openDevice(account);
  const metadataKey = `storage:account/${account.user.id}/store/metadata`;
  const replaceMetadata = (value) =>
    page.evaluate(([key, text]) => localStorage.setItem(key, text), [metadataKey, value]);
  await getVisibleText(page, t('timeline.emptyTitle')).waitFor();

  await page.route('**/sync?*', () => {});
  await replaceMetadata('{}');
  await page.reload();
  await getVisibleText(page, t('timeline.loading')).waitFor();
  await captureState(page, 'first-pull');
  await page.context().setOffline(true);
  await captureState(page, 'first-pull-offline');

  await page.context().setOffline(false);
  await replaceMetadata('{');
  await page.reload();
  await getVisibleText(page, t('common.failureTitle')).waitFor();
  await captureState(page, 'store-failure');
});
