import {randomUUID} from 'node:crypto';
import {buildApplication} from '../../dev/testing/factories';
import {getButton, getVisibleText, openTab, pressButton} from '../support/actions';
import {createLaunchOptions} from '../support/environment';
import {expect, test} from '../support/fixtures';
import {defineTour} from './defineTour';

const LONG_NAME = 'Preenchedor de ácido hialurônico reticulado com lidocaína Exemplo Volume Intenso 2 × 1 mL';

/** The browser's PDF viewer has no event for its first paint. Until then, its picture is one color and tiny. */
function waitForPreview(page) {
  return expect.poll(async () => (await page.locator('iframe').screenshot()).length).toBeGreaterThan(10000);
}

/** Holds the next write of an exported file until `window.failWrite()` rejects it. */
function holdNextWrite(page) {
  return page.evaluate(() => {
    const {exportFiles} = window.services;
    const {writeFile} = exportFiles;
    exportFiles.writeFile = () => {
      exportFiles.writeFile = writeFile;
      return new Promise((resolve, reject) => (window.failWrite = () => reject(new Error('ENOSPC'))));
    };
  });
}

test.use({launchOptions: createLaunchOptions({needsPdfViewer: true})});

defineTour('summary', async ({server, openDevice, t, captureState}) => {
  const page = await openDevice(await server.signIn('marina@semblante.test', 'semblante-dev'));
  await getVisibleText(page, 'Radiesse').waitFor();
  await openTab(page, t('tabs.Summary'));
  await captureState(page, 'full');
  await pressButton(page, t('summary.exportJson'));
  await captureState(page, 'json');
  await pressButton(page, t('common.cancel'));
  await captureState(page, 'products', getButton(page, /Juvéderm Voluma/));
  await pressButton(page, /Restylane Kysse/);
  await captureState(page, 'product');
  await pressButton(page, t('common.close'));
  await captureState(page, 'routine', getVisibleText(page, 'Ácido glicólico'));

  await holdNextWrite(page);
  await pressButton(page, t('summary.exportPdf'));
  await page.waitForFunction(() => window.failWrite);
  await captureState(page, 'pdf-progress');
  await page.evaluate(() => window.failWrite());
  await captureState(page, 'pdf-error');
  await pressButton(page, t('common.retry'));
  await waitForPreview(page);
  await captureState(page, 'pdf-preview');

  const account = await server.createAccount();
  const otherPage = await openDevice(account);
  await getVisibleText(otherPage, t('timeline.emptyTitle')).waitFor();
  await openTab(otherPage, t('tabs.Summary'));
  await captureState(otherPage, 'empty');

  const applications = Array.from({length: 9}, (_, index) =>
    buildApplication({productName: LONG_NAME, notes: 'Exemplo', batch: `${index}`.padEnd(index ? 6 : 40, 'W')}),
  );
  applications.push(buildApplication({productName: LONG_NAME, batch: null, expiryDate: '2024-01-01'}));
  const [{id: applicationId, createdAt, updatedAt}] = applications;
  const photos = [{id: randomUUID(), applicationId, kind: 'before', createdAt, updatedAt}];
  await server.pushRecords(await server.signIn(account.email), {applications, photos});
  await captureState(otherPage, 'long', getButton(otherPage, new RegExp(LONG_NAME)));
  await pressButton(otherPage, t('summary.exportPdf'));
  await otherPage.getByRole('checkbox', {name: t('summary.includePhotos', {count: 1})}).click();
  await getVisibleText(otherPage, t('summary.missingPhotos', {count: 1})).waitFor();
  await waitForPreview(otherPage);
  await captureState(otherPage, 'pdf-missing-photo');
});
