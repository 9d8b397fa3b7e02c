import {buildApplication} from '../../dev/testing/factories';
import {fillFields, getVisibleText, pressButton} from '../support/actions';
import {setCameraAccess, showCode} from '../support/scanner';
import {defineTour} from './defineTour';

async function openForm({server, openDevice, t}, applications = []) {
  const account = await server.createAccount();
  const page = await openDevice(account);
  await pressButton(page, t('timeline.addFirst'));
  await server.pushRecords(await server.signIn(account.email), {applications});
  return page;
}

defineTour('productSearch', async ({t, captureState, ...fixtures}) => {
  const page = await openForm({...fixtures, t}, [
    buildApplication({productName: 'Peeling da clínica', type: 'other', brand: ''}),
    buildApplication({productName: 'BOTOX', type: 'toxin', brand: 'Allergan', registrationNumber: '101470045'}),
  ]);
  const searchProducts = (query) => fillFields(page, {[t('registry.searchLabel')]: query});

  await fillFields(page, {[t('application.productName')]: 'juv'});
  await captureState(page, 'suggestions', page.getByRole('button', {name: 'JUVÉDERM'}).first());

  await pressButton(page, t('registry.openSearch'));
  await pressButton(page, t('registry.clearSearch'));
  await getVisibleText(page, 'Peeling da clínica').waitFor();
  await captureState(page, 'recent');
  await searchProducts('rennova');
  await getVisibleText(page, 'Cannula').waitFor();
  await captureState(page, 'results');
  await searchProducts('dysport');
  await page.getByRole('checkbox', {name: t('registry.includeExpired')}).click();
  await getVisibleText(page, t('registry.searching')).waitFor({state: 'hidden'});
  await captureState(page, 'expired', getVisibleText(page, t('registry.notCurrent')));
  await searchProducts('fenol');
  await getVisibleText(page, t('registry.noResultTitle')).waitFor();
  await captureState(page, 'no-result');

  await page.route('**/registry?*', (route) => route.abort());
  await searchProducts('sculptra');
  await captureState(page, 'error', getVisibleText(page, t('registry.searchFailed')));
  await page.context().setOffline(true);
  await searchProducts('xeomin');
  await captureState(page, 'offline');
  await page.getByRole('button', {name: 'XEOMIN'}).click();
  await captureState(page, 'chosen', getVisibleText(page, '188020001'));
});

defineTour('productScan', async ({t, captureState, ...fixtures}) => {
  const page = await openForm({...fixtures, t});
  await pressButton(page, t('registry.openSearch'));
  await captureState(page, 'search-intro');

  await pressButton(page, t('registry.openScanner'));
  await captureState(page, 'camera');
  await showCode(page, {format: 'qr-code', value: 'https://example.com/promotion'});
  await captureState(page, 'wrong-code', page.getByRole('alert'));
  await showCode(page, {format: 'data-matrix', value: '01078900000000171737030110L2291'});
  await captureState(page, 'no-match', getVisibleText(page, t('registry.scanOutcomes.unmatched')));

  await pressButton(page, t('registry.openScanner'));
  await showCode(page, {format: 'data-matrix', value: '01078973168029391737063010C8123C3'});
  await captureState(page, 'match', getVisibleText(page, '198600019'));

  for (const status of ['denied', 'unavailable']) {
    await setCameraAccess(page, status);
    await pressButton(page, t('registry.openScanner'));
    await getVisibleText(page, t(`scanner.${status}Title`)).waitFor();
    await captureState(page, status);
    await pressButton(page, t('registry.enterManually'));
  }
});
