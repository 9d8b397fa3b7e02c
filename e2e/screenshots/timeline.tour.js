import {buildApplication} from '../../dev/testing/factories';
import {fillFields, getButton, getVisibleText, pressButton} from '../support/actions';
import {defineTour} from './defineTour';

defineTour('timeline', async ({server, openDevice, t, captureState}) => {
  const page = await openDevice(await server.signIn('marina@semblante.test', 'semblante-dev'));
  await getVisibleText(page, 'Radiesse').waitFor();
  await captureState(page, 'full');
  await page.getByRole('radio', {name: t('types.other')}).click();
  await captureState(page, 'empty-filter', page.getByRole('radio', {name: t('types.other')}));
  await pressButton(page, t('timeline.showAll'));

  await pressButton(page, t('timeline.search'));
  await captureState(page, 'search');
  await fillFields(page, {[t('timeline.searchLabel')]: 'X999'});
  await captureState(page, 'search-no-result');
  await fillFields(page, {[t('timeline.searchLabel')]: 'c-6104'});
  await captureState(page, 'search-result');

  await page.getByRole('button', {name: 'Botox'}).click();
  await captureState(page, 'detail');
  await pressButton(page, t('common.edit'));
  await captureState(page, 'edit');
  await captureState(page, 'edit-regions', getVisibleText(page, t('application.splitByRegion')));
  await pressButton(page, t('common.close'));
  await pressButton(page, t('application.delete'));
  await captureState(page, 'delete');
});

defineTour('form', async ({server, openDevice, t, captureState}) => {
  const account = await server.createAccount();
  const page = await openDevice(account);
  await getVisibleText(page, t('timeline.emptyTitle')).waitFor();
  await captureState(page, 'empty-timeline');

  await pressButton(page, t('timeline.addFirst'));
  await captureState(page, 'new');
  await fillFields(page, {[t('application.expiryDate')]: '03/20', [t('application.amount')]: '1.000'});
  await pressButton(page, t('application.save'));
  await captureState(page, 'errors', getVisibleText(page, t('validation.typeRequired')));
  await captureState(page, 'errors-amount', getVisibleText(page, t('validation.ambiguousAmount')));
  await page.getByRole('button', {name: t('application.unit')}).click();
  await captureState(page, 'unit');
  await page.getByRole('radio', {name: t('units.long.mL')}).click();
  await pressButton(page, t('face.openList'));
  await page.getByRole('checkbox', {name: t('regions.chin'), exact: true}).click();
  await captureState(page, 'region-list');
  await pressButton(page, t('common.done'));
  await pressButton(page, t('common.close'));
  await captureState(page, 'discard');
  await pressButton(page, t('common.discard'));

  const longName = 'Ácido hialurônico reticulado com lidocaína para volumização profunda do terço médio';
  await server.pushRecords(await server.signIn(account.email), {
    applications: [
      buildApplication({
        productName: longName,
        batch: 'AB12'.repeat(10),
        expiryDate: '2024-01-31',
        notes: `${longName}. `.repeat(4),
      }),
      buildApplication({
        date: '2021-03-01',
        datePrecision: 'month',
        type: 'toxin',
        productName: 'Dysport',
        amount: 120,
        unit: 'U',
        regionIds: ['masseter', 'underarms'],
      }),
      buildApplication({
        date: '2019-01-01',
        datePrecision: 'year',
        productName: '',
        isProductUnknown: true,
        batch: null,
        regionIds: ['unknown'],
      }),
    ],
  });
  await getVisibleText(page, longName).waitFor();
  await page.context().setOffline(true);
  await captureState(page, 'long-text-offline');
  await getVisibleText(page, longName).click();
  await captureState(page, 'long-detail');
});

defineTour('pastTreatments', async ({server, openDevice, t, captureState}) => {
  const account = await server.createAccount();
  const toxin = {type: 'toxin', productName: 'BOTOX', brand: 'Allergan', amount: 42, unit: 'U'};
  await server.pushRecords(account, {
    applications: [
      ...['2024-10-09', '2024-04-02', '2023-12-04', '2023-08-12'].map((date) =>
        buildApplication({
          ...toxin,
          date,
          regionIds: ['forehead', 'glabella', 'crows_feet_left', 'crows_feet_right'],
          professional: 'Dra. Helena',
        }),
      ),
      buildApplication({productName: 'Restylane Kysse', professional: 'Dr. Caio, Instituto Pele'}),
    ],
  });
  const page = await openDevice(account);
  await pressButton(page, t('common.add'));
  await captureState(page, 'recent-products');

  await page.getByRole('radio', {name: 'BOTOX'}).click();
  await fillFields(page, {[t('application.date')]: '12 ago 23'});
  await page.getByRole('radio', {name: 'Dra. Helena'}).click();
  await captureState(page, 'same-date', getVisibleText(page, t('application.sameDateWarning')));
  await fillFields(page, {[t('application.date')]: '14/03/22'});
  const regionsChip = page.getByRole('radio', {name: t('regions.glabella')});
  await regionsChip.click();
  await captureState(page, 'recent-regions', regionsChip);

  await pressButton(page, t('application.saveAndAddAnother'));
  await getButton(page, t('common.done')).waitFor();
  await captureState(page, 'next');
  await pressButton(page, t('common.done'));
  await captureState(page, 'added', page.getByRole('heading', {name: '2022'}));
});
