import {buildApplication} from '../../dev/testing/factories';
import {fillFields, getVisibleText, pressButton} from '../support/actions';
import {defineTour} from './defineTour';

defineTour('timeline', async ({server, openDevice, t, capture}) => {
  const page = await openDevice(await server.signIn('marina@semblante.test', 'semblante-dev'));
  await getVisibleText(page, 'Radiesse').waitFor();
  await capture(page, 'full');
  await page.getByRole('radio', {name: t('types.other')}).click();
  await capture(page, 'empty-filter');
  await pressButton(page, t('timeline.showAll'));

  await pressButton(page, t('timeline.search'));
  await capture(page, 'search');
  await fillFields(page, {[t('timeline.searchLabel')]: 'X999'});
  await capture(page, 'search-no-result');
  await fillFields(page, {[t('timeline.searchLabel')]: 'c-6104'});
  await capture(page, 'search-result');

  await page.getByRole('button', {name: 'Botox'}).click();
  await capture(page, 'detail');
  await pressButton(page, t('common.edit'));
  await capture(page, 'edit');
  await getVisibleText(page, t('application.splitByRegion')).evaluate((element) =>
    element.scrollIntoView({block: 'center'}),
  );
  await capture(page, 'edit-regions');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('application.delete'));
  await capture(page, 'delete');
});

defineTour('form', async ({server, openDevice, t, capture}) => {
  const account = await server.createAccount();
  const page = await openDevice(account);
  await getVisibleText(page, t('timeline.emptyTitle')).waitFor();
  await capture(page, 'empty-timeline');

  await pressButton(page, t('timeline.addFirst'));
  await capture(page, 'new');
  await fillFields(page, {[t('application.expiryDate')]: '03/20', [t('application.amount')]: '1.000'});
  await pressButton(page, t('application.save'));
  await capture(page, 'errors');
  await pressButton(page, t('face.openList'));
  await page.getByRole('checkbox', {name: t('regions.chin'), exact: true}).click();
  await capture(page, 'region-list');
  await pressButton(page, t('common.done'));
  await pressButton(page, t('common.close'));
  await capture(page, 'discard');
  await pressButton(page, t('common.discard'));

  const longName = 'Ácido hialurônico reticulado com lidocaína para volumização profunda do terço médio';
  await server.pushRecords(account, {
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
  await capture(page, 'long-text-offline');
  await getVisibleText(page, longName).click();
  await capture(page, 'long-detail');
});
