import {getButton, getVisibleText, openTab, pressButton} from '../support/actions';
import {createPatientWithHistory, setPickedFile} from '../support/privacy';
import {defineTour} from './defineTour';

defineTour('privacy', async ({server, openDevice, t, captureState}) => {
  const page = await openDevice(await server.createAccount());
  await openTab(page, t('tabs.Profile'));
  await captureState(page, 'profile', getButton(page, t('privacy.import.title')));
  await pressButton(page, t('privacy.notice.title'));
  await captureState(page, 'notice');
  await captureState(page, 'notice-controller', getVisibleText(page, 'Semblante Exemplo Ltda.'));
  await pressButton(page, t('common.back'));

  await pressButton(page, t('privacy.deletion.title'));
  await captureState(page, 'deletion');
  await pressButton(page, t('privacy.deletion.request'));
  await captureState(page, 'deletion-confirmation');
  await pressButton(page, t('privacy.deletion.confirm'));
  await getVisibleText(page, t('auth.endReasons.deleted')).waitFor();
  await captureState(page, 'deleted');

  await page.context().setOffline(true);
  await pressButton(page, t('auth.createAccount'));
  await pressButton(page, t('privacy.readNotice'));
  await captureState(page, 'notice-offline', getVisibleText(page, t('privacy.controllerUnavailable')));
});

defineTour('dataExport', async ({server, openDevice, t, captureState}) => {
  const page = await openDevice(await server.createAccount());
  await openTab(page, t('tabs.Profile'));
  await pressButton(page, t('privacy.export.title'));
  await getButton(page, t('privacy.export.requestArchive')).click({trial: true});
  await captureState(page, 'main');
  await page.context().setOffline(true);
  await captureState(page, 'offline');
  await page.context().setOffline(false);
  await pressButton(page, t('privacy.export.requestArchive'));
  await captureState(page, 'archive-ready', getButton(page, t('privacy.export.shareArchive')));

  for (const [status, textKey] of Object.entries({pending: 'archivePending', failed: 'archiveFailed'})) {
    await page.route('**/me/export/archive', (route) => route.fulfill({json: {archive: {status}}}));
    await pressButton(page, t('common.back'));
    await pressButton(page, t('privacy.export.title'));
    await captureState(page, `archive-${status}`, getVisibleText(page, t(`privacy.export.${textKey}`)));
  }
});

defineTour('dataImport', async ({server, openDevice, t, captureState}) => {
  const account = await createPatientWithHistory(server);
  const dataExport = await server.sendRequest('GET', '/me/export', {account});
  const page = await openDevice(await server.createAccount());

  async function selectFile(content, buttonKey) {
    await setPickedFile(page, JSON.stringify(content));
    await pressButton(page, t(buttonKey));
  }

  await openTab(page, t('tabs.Profile'));
  await pressButton(page, t('privacy.import.title'));
  await captureState(page, 'start');
  await selectFile({...dataExport, homeProducts: []}, 'privacy.import.selectFile');
  await getVisibleText(page, t('privacy.import.refusedTitle')).waitFor();
  await captureState(page, 'damaged');
  await selectFile(dataExport, 'privacy.import.selectFile');
  await getButton(page, t('privacy.import.confirm')).waitFor();
  await captureState(page, 'preview');
  await pressButton(page, t('privacy.import.confirm'));
  await getVisibleText(page, t('privacy.import.done')).waitFor();
  await getVisibleText(page, t('privacy.import.done')).waitFor({state: 'hidden'});

  await openTab(page, t('tabs.Profile'));
  await pressButton(page, t('privacy.import.title'));
  await selectFile(dataExport, 'privacy.import.selectFile');
  await getVisibleText(page, t('privacy.import.nothingNew')).waitFor();
  await captureState(page, 'nothing-new');
});

defineTour('publicPages', async ({server, openDevice, t, captureState}) => {
  const page = await openDevice();
  const {email} = await server.createAccount();
  const language = await page.evaluate(() => navigator.language);
  await page.goto(`${server.apiUrl}/privacy/${language}`);
  await captureState(page, 'notice');
  await page.getByRole('link', {name: t('privacy.deletion.title')}).click();
  await page.getByRole('textbox').fill(email);
  await captureState(page, 'deletion-form');
  await page.getByRole('button').click();
  await page.getByRole('textbox').waitFor({state: 'detached'});
  await captureState(page, 'email-sent');
  await page.goto((await server.waitForMail(email, 2)).link);
  await captureState(page, 'confirmation', page.getByRole('button'));
  await page.getByRole('button').click();
  await page.getByRole('button').waitFor({state: 'detached'});
  await captureState(page, 'deletion-requested');
  await page.goto(`${server.apiUrl}/auth/link/${language}?token=example`);
  await captureState(page, 'open-app');
  await page.goto(`${server.apiUrl}/account-deletion/${language}/confirm?token=expired`);
  await captureState(page, 'invalid-link');
});
