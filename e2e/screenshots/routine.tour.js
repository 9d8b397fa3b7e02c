import {buildDailyChecks, buildHomeProduct} from '../../dev/testing/routineFactories';
import {addDays, getToday} from '../../js/domain/calendarDates';
import {fillFields, getButton, getVisibleText, openTab, pressButton} from '../support/actions';
import {showCode} from '../support/scanner';
import {defineTour} from './defineTour';

const LONG_NAME = 'Sérum antioxidante concentrado com vitamina C estabilizada, ácido ferúlico e niacinamida';

defineTour('routine', async ({server, openDevice, t, captureState}) => {
  const page = await openDevice(await server.signIn('marina@semblante.test', 'semblante-dev'));
  await openTab(page, t('tabs.Routine'));
  await getVisibleText(page, 'Vitamina C 10%').waitFor();
  await captureState(page, 'today');
  await pressButton(page, t('routine.openCalendar'));
  await captureState(page, 'calendar');
  await page.getByRole('dialog').getByRole('radio').nth(4).click();
  await captureState(page, 'past-day');

  await pressButton(page, t('homeProducts.title'));
  await captureState(page, 'products');
  await page.getByRole('radio', {name: t('homeProducts.filters.archived')}).click();
  await captureState(page, 'products-history');
  await page.getByRole('button', {name: 'Tônico calmante'}).click();
  await captureState(page, 'archived-product');
  await pressButton(page, t('homeProducts.delete'));
  await captureState(page, 'delete');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.back'));
  await page.getByRole('radio', {name: t('homeProducts.filters.active')}).click();
  await page.getByRole('button', {name: 'Ácido glicólico'}).click();
  await pressButton(page, t('homeProducts.archive'));
  await captureState(page, 'archive');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.edit'));
  await captureState(page, 'edit', page.getByRole('group', {name: t('homeProducts.weekdays')}));
});

defineTour('newRoutine', async ({server, openDevice, t, captureState}) => {
  const account = await server.createAccount();
  const page = await openDevice(account);
  await openTab(page, t('tabs.Routine'));
  await getButton(page, t('homeProducts.add')).waitFor();
  await captureState(page, 'empty');
  await pressButton(page, t('homeProducts.title'));
  await captureState(page, 'no-products');
  await page.getByRole('radio', {name: t('homeProducts.filters.archived')}).click();
  await captureState(page, 'no-history');

  await pressButton(page, t('common.add'));
  await pressButton(page, t('homeProducts.save'));
  await captureState(page, 'form-errors');
  await pressButton(page, t('homeProducts.scan'));
  await showCode(page, {format: 'ean-13', value: '7890000000018'});
  await captureState(page, 'scan-error');
  await showCode(page, {format: 'ean-13', value: '7891234567895'});
  await getVisibleText(page, t('homeProducts.lookup.noMatch')).waitFor();
  await fillFields(page, {[t('homeProducts.name')]: LONG_NAME});
  await page.getByRole('radio', {name: t('routine.categories.serum')}).click();
  await page.getByRole('checkbox', {name: t('routine.slots.morning'), exact: true}).click();
  await captureState(page, 'form-scanned', getVisibleText(page, t('homeProducts.lookup.noMatch')));
  await pressButton(page, t('homeProducts.save'));
  await getVisibleText(page, t('homeProducts.saved')).waitFor();
  await captureState(page, 'saved');
  await getVisibleText(page, t('homeProducts.saved')).waitFor({state: 'hidden'});
  await page.getByRole('button', {name: LONG_NAME}).click();
  await captureState(page, 'long-name');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));

  const startDate = addDays(getToday(), -9);
  const sunscreen = buildHomeProduct({name: 'Protetor FPS 60', category: 'sunscreen', startDate});
  await server.pushRecords(await server.signIn(account.email), {
    homeProducts: [sunscreen],
    routineChecks: buildDailyChecks(sunscreen, startDate, 7),
  });
  await getVisibleText(page, sunscreen.name).waitFor();
  await page.context().setOffline(true);
  await page.getByRole('button', {name: t('routine.checkAll')}).click();
  await captureState(page, 'all-done-offline', getVisibleText(page, t('routine.allDoneToday')));
  await page.getByRole('radio').first().click();
  await captureState(page, 'optional-product', getVisibleText(page, t('routine.optionalExplanation')));
});

defineTour('inactiveRoutine', async ({server, openDevice, t, captureState}) => {
  const account = await server.createAccount();
  const product = buildHomeProduct({startDate: addDays(getToday(), -9), archivedAt: addDays(getToday(), -2)});
  await server.pushRecords(account, {
    homeProducts: [product],
    routineChecks: buildDailyChecks(product, product.startDate, 6),
  });
  const page = await openDevice(account);
  await openTab(page, t('tabs.Routine'));
  await getVisibleText(page, t('routine.nothingDue')).waitFor();
  await captureState(page, 'all-archived', getButton(page, t('homeProducts.add')));
});

defineTour('routineFirstPull', async ({server, openDevice, t, captureState}) => {
  const account = await server.createAccount();
  const page = await openDevice(account);
  await getVisibleText(page, t('timeline.emptyTitle')).waitFor();
  // Without its cursor, the store waits for a first pull, which never gets a response.
  await page.route('**/sync?*', () => {});
  await page.evaluate((key) => localStorage.setItem(key, '{}'), `storage:account/${account.user.id}/store/metadata`);
  await page.reload();
  await openTab(page, t('tabs.Routine'));
  await getVisibleText(page, t('routine.loading')).waitFor();
  await captureState(page, 'loading');
  await page.context().setOffline(true);
  await getVisibleText(page, t('routine.notLoadedTitle')).waitFor();
  await captureState(page, 'offline');
});

defineTour('reminders', async ({server, openDevice, t, captureState}) => {
  const seededPage = await openDevice(await server.signIn('marina@semblante.test', 'semblante-dev'));
  await openTab(seededPage, t('tabs.Profile'));
  await getVisibleText(seededPage, t('reminders.blocked')).waitFor();
  await captureState(seededPage, 'profile-row', getVisibleText(seededPage, t('reminders.blocked')));
  await seededPage.getByRole('button', {name: t('reminders.title')}).click();
  await captureState(seededPage, 'permission-missing');
  await pressButton(seededPage, t('reminders.allow'));
  await captureState(seededPage, 'enabled');

  const page = await openDevice(await server.createAccount());
  await page.evaluate(() => window.services.notifications.setPromptAnswer(false));
  await openTab(page, t('tabs.Profile'));
  await page.getByRole('button', {name: t('reminders.title')}).click();
  await page.getByRole('switch', {name: t('routine.slots.morning')}).click();
  await getButton(page, t('common.openSettings')).waitFor();
  await captureState(page, 'permission-denied');
});
