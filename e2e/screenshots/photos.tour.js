import {buildApplication} from '../../dev/testing/factories';
import {NOT_AN_IMAGE_DATA_URI} from '../../dev/testing/photos';
import {getButton, getVisibleText, pressButton} from '../support/actions';
import {addPhoto, queuePickerResult, waitForFadeIn} from '../support/photos';
import {defineTour} from './defineTour';

const FILLER = 'Hialurônico Lips';
const TOXIN = 'Toxina botulínica tipo A com um nome comercial muito comprido';

defineTour('photos', async ({server, openDevice, t, captureState}) => {
  const account = await server.createAccount();
  const applications = [
    buildApplication({productName: FILLER}),
    buildApplication({productName: TOXIN, type: 'toxin', date: '2023-05-02', regionIds: ['forehead']}),
  ];
  await server.pushRecords(account, {applications});
  const page = await openDevice(account);
  const openApplication = (device, name) => device.getByRole('button', {name}).click();
  const openPhoto = (device, kind) => device.getByRole('button', {name: `${t(`photos.kinds.${kind}`)},`}).click();
  const addSample = (kind, result = {sample: kind}) => addPhoto(page, t(`photos.kinds.${kind}`), result, t);

  await openApplication(page, TOXIN);
  await captureState(page, 'section-empty', page.getByRole('button', {name: t('photos.add')}));
  await page.getByRole('button', {name: t('photos.add')}).click();
  await captureState(page, 'add');
  await queuePickerResult(page, {errorCode: 'camera_denied'});
  await pressButton(page, t('photos.takePhoto'));
  await captureState(page, 'camera-denied');
  await pressButton(page, t('common.close'));
  await addSample('before');
  await pressButton(page, t('common.back'));

  await openApplication(page, FILLER);
  await addSample('before');
  await addSample('after');
  await addSample('label', {dataUri: NOT_AN_IMAGE_DATA_URI});
  await getVisibleText(page, t('photos.refused')).waitFor();
  await page.route('**/photos/*/image', (route) => route.abort());
  await addSample('label');
  await page.getByRole('status').waitFor({state: 'detached'});
  await captureState(page, 'section', page.getByRole('button', {name: t('photos.waiting')}));

  await openPhoto(page, 'after');
  await waitForFadeIn(getButton(page, t('photos.zoomIn')));
  await captureState(page, 'viewer');
  await page.getByRole('radio').nth(3).click();
  await pressButton(page, t('photos.zoomIn'));
  await captureState(page, 'viewer-waiting');
  await page.getByRole('radio').nth(1).click();
  await pressButton(page, t('photos.compare'));
  await waitForFadeIn(page.getByRole('slider'));
  await captureState(page, 'comparison');
  await page.getByTestId('comparison-left').click();
  await waitForFadeIn(page.getByRole('heading', {name: t('photos.choose.left')}));
  await captureState(page, 'choice');

  await page.reload();
  await getVisibleText(page, t('sync.waitingCount', {count: 2})).waitFor();
  await page.unroute('**/photos/*/image');
  await getVisibleText(page, t('sync.failedCount', {count: 1})).click();
  await captureState(page, 'refused');

  const otherDevice = await openDevice(await server.signIn(account.email));
  await otherDevice.route('**/photos/*/image', (route) => route.abort());
  await openApplication(otherDevice, FILLER);
  await openPhoto(otherDevice, 'before');
  await waitForFadeIn(getButton(otherDevice, t('common.retry')));
  await captureState(otherDevice, 'viewer-offline');
  await otherDevice.getByRole('radio').nth(2).click();
  await captureState(otherDevice, 'viewer-not-uploaded');
});
