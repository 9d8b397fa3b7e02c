import {buildHomeProduct, buildReminderSetting} from '../dev/testing/routineFactories';
import {fillFields, getButton, openTab, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';

async function addMorningProduct(page, name) {
  await pressButton(page, 'Adicionar');
  await fillFields(page, {'Nome do produto': name});
  await page.getByRole('radio', {name: 'Sérum'}).click();
  await page.getByRole('checkbox', {name: 'Manhã', exact: true}).click();
  await pressButton(page, 'Salvar produto');
  await page.getByRole('button', {name}).waitFor();
}

function listReminders(page) {
  return page.evaluate(() => window.services.notifications.listReminders());
}

test('acceptance check 9: two morning products checked for 3 days make a streak of 3', async ({server, openDevice}) => {
  const page = await openDevice(await server.createAccount());
  await page.clock.install({time: new Date('2025-06-10T08:00:00-03:00')});
  await openTab(page, 'Rotina');
  await pressButton(page, 'Meus produtos');
  await addMorningProduct(page, 'Vitamina C');
  await addMorningProduct(page, 'Niacinamida');
  await pressButton(page, 'Voltar');

  for (const day of [10, 11, 12]) {
    if (day > 10) {
      await page.clock.fastForward('24:00:00');
    }
    await page.getByRole('radio', {name: `${day} de junho: 0 de 2`, checked: true}).waitFor();
    await page.getByRole('checkbox', {name: 'Vitamina C'}).click();
    await page.getByRole('checkbox', {name: 'Niacinamida'}).click();
    await page.getByText('Tudo feito por hoje').waitFor();
  }

  await expect(page.getByTestId('streak')).toContainText('3 dias');
  await expect(page.getByTestId('consistency')).toContainText('100%');
});

test('a toast neither moves nor covers the floating button', async ({server, openDevice}) => {
  const page = await openDevice(await server.createAccount());
  await openTab(page, 'Rotina');
  await pressButton(page, 'Meus produtos');
  const button = getButton(page, 'Adicionar');
  await button.hover();
  const initialBox = await button.boundingBox();

  await addMorningProduct(page, 'Vitamina C');

  const toastBox = await page.getByRole('status').boundingBox();
  expect(await button.boundingBox()).toEqual(initialBox);
  expect(toastBox.y + toastBox.height).toBeLessThan(initialBox.y);
});

test('a check made offline appears on a second device after reconnecting', async ({server, openDevice}) => {
  const account = await server.createAccount();
  await server.pushRecords(account, {homeProducts: [buildHomeProduct()]});
  const [phone, tablet] = [await openDevice(account), await openDevice(await server.signIn(account.email))];
  await Promise.all([openTab(phone, 'Rotina'), openTab(tablet, 'Rotina')]);
  await phone.getByRole('checkbox').waitFor();
  await phone.context().setOffline(true);

  await phone.getByRole('checkbox').click();
  await phone.context().setOffline(false);

  await expect(tablet.getByRole('checkbox')).toBeChecked();
});

test('in Lisbon, the calendar has 30 distinct days across the clock change', async ({server, openDevice}) => {
  const account = await server.createAccount();
  await server.pushRecords(account, {homeProducts: [buildHomeProduct()]});
  const page = await openDevice(account, {timezoneId: 'Europe/Lisbon'});
  await page.clock.setFixedTime(new Date('2025-04-10T00:30:00+01:00'));
  await openTab(page, 'Rotina');

  await pressButton(page, 'Ver os últimos 30 dias');

  const listDays = (first, count) => Array.from({length: count}, (_, index) => String(first + index));
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([...listDays(12, 20), ...listDays(1, 10)]);
});

test('a pulled setting schedules a reminder, and an expired session cancels it', async ({server, openDevice}) => {
  const account = await server.createAccount();
  const page = await openDevice(account);
  await page.evaluate(() => window.services.notifications.setPermission(true));

  await server.pushRecords(await server.signIn(account.email), {
    homeProducts: [buildHomeProduct()],
    reminderSettings: [buildReminderSetting(account.user)],
  });
  await expect.poll(() => listReminders(page)).toMatchObject([{id: 'morning', time: '07:30'}]);
  await server.sendRequest('POST', '/auth/logout', {account: {accessToken: account.refreshToken}});
  await page.reload();

  await expect.poll(() => listReminders(page)).toEqual([]);
});
