import {getVisibleText, openTab, pressButton} from '../support/actions';
import {enableAppLock, setPromptResult} from '../support/appLock';
import {defineTour} from './defineTour';

defineTour('appLock', async ({server, openDevice, t, captureState}) => {
  const account = await server.createAccount();
  const page = await openDevice(account);

  const captureMessage = (key, stateName) => captureState(page, stateName, getVisibleText(page, t(key)));

  await openTab(page, t('tabs.Profile'));
  await setPromptResult(page, 'noPasscode');
  await page.getByRole('switch', {name: t('appLock.title')}).click();
  await captureMessage('appLock.needsPasscode', 'no-passcode');
  await setPromptResult(page, 'authenticated');
  await enableAppLock(page, t('appLock.title'));
  await captureMessage('appLock.description', 'enabled');

  await setPromptResult(page, 'canceled');
  await page.reload();
  await captureMessage('appLock.lockedMessage', 'locked');
  await setPromptResult(page, 'failed');
  await pressButton(page, t('appLock.unlock'));
  await captureMessage('appLock.failed', 'failed');
  await setPromptResult(page, 'invalidated');
  await pressButton(page, t('appLock.unlock'));
  await captureMessage('appLock.passcodeRemoved', 'passcode-removed');
  await page.context().setOffline(true);
  await pressButton(page, t('appLock.signIn'));
  await captureMessage('appLock.recoveryOffline', 'recovery-offline');

  await page.context().setOffline(false);
  await page.evaluate((key) => localStorage.setItem(key, '{'), `storage:account/${account.user.id}/isAppLockEnabled`);
  await page.reload();
  await captureMessage('appLock.unreadable', 'unreadable');
});
