import {buildApplication} from '../../dev/testing/factories';
import {addDays, getToday} from '../../js/domain/calendarDates';
import {getVisibleText, openTab} from '../support/actions';
import {defineTour} from './defineTour';

async function selectLastTwelveMonths(page, t) {
  await page.getByRole('button', {name: t('faceMap.period')}).click();
  await page.getByRole('radio', {name: t('faceMap.periods.lastTwelveMonths')}).click();
}

defineTour('faceMap', async ({server, openDevice, t, captureState}) => {
  const page = await openDevice(await server.signIn('marina@semblante.test', 'semblante-dev'));
  await getVisibleText(page, 'Radiesse').waitFor();
  await openTab(page, t('tabs.FaceMap'));
  await captureState(page, 'full');
  await page.getByTestId('region-glabella').click();
  await captureState(page, 'region', page.getByRole('heading', {name: t('regions.glabella')}));
  await selectLastTwelveMonths(page, t);
  await page.getByRole('radio', {name: t('face.views.left')}).click();
  await page.getByTestId('region-chin').click();
  await captureState(page, 'profile-untreated-region', page.getByRole('heading', {name: t('regions.chin')}));
  await page.getByRole('button', {name: t('regions.submental')}).click();
  await captureState(page, 'off-map-region', getVisibleText(page, 'Ultraformer'));

  const account = await server.createAccount();
  const otherPage = await openDevice(account);
  await getVisibleText(otherPage, t('timeline.emptyTitle')).waitFor();
  await openTab(otherPage, t('tabs.FaceMap'));
  await captureState(otherPage, 'empty');
  await server.pushRecords(await server.signIn(account.email), {
    applications: [
      buildApplication({date: `${addDays(getToday(), -365).slice(0, 4)}-01-01`, datePrecision: 'year'}),
      buildApplication({date: getToday(), type: 'technology', regionIds: []}),
    ],
  });
  await selectLastTwelveMonths(otherPage, t);
  await captureState(otherPage, 'approximate-date', getVisibleText(otherPage, t('faceMap.uncertainDates', {count: 1})));
  await otherPage.getByRole('radio', {name: t('types.toxin')}).click();
  await captureState(otherPage, 'no-match', getVisibleText(otherPage, t('faceMap.noMatch')));
});
