import {createVisitParties} from '../dev/testing/createVisitDriver';
import {buildApplication} from '../dev/testing/factories';
import {fillFields, getButton, getVisibleText, openTab, pressButton} from './support/actions';
import {openReview} from './support/clinic';
import {expect, test as baseTest} from './support/fixtures';

const test = baseTest.extend({
  parties: async ({server}, provide) => provide(await createVisitParties(server)),
});

async function addConfirmedItem(parties) {
  const {items} = await parties.startVisit({items: [{}]});
  return parties.reviewItem(items[0], {status: 'confirmed'});
}

function redeemCode(server, clinic, code) {
  return server.sendRequest('POST', '/clinic/codes/redeem', {account: clinic, body: {code}});
}

function getTimelineCards(page) {
  return page.getByRole('button', {name: /Example Filler/});
}

test('the code screen names the clinic that redeems the code', async ({server, parties, openDevice}) => {
  const page = await openDevice(parties.patient);
  await pressButton(page, 'Gerar código para a clínica');

  await redeemCode(server, parties.clinic, await page.getByTestId('appointment-code').textContent());

  await expect(page.getByRole('heading', {name: 'Código usado por Clínica Aurora'})).toBeVisible();
});

test('a regenerated code replaces the first, and can be cancelled', async ({server, parties, openDevice}) => {
  const page = await openDevice(parties.patient);
  await pressButton(page, 'Código de atendimento');
  const codeView = page.getByTestId('appointment-code');
  const firstCode = await codeView.textContent();

  await pressButton(page, 'Gerar outro');
  await expect(codeView).not.toHaveText(firstCode);
  const secondCode = await codeView.textContent();
  await pressButton(page, 'Cancelar código');

  await expect(page.getByRole('heading', {name: 'Código cancelado'})).toBeVisible();
  await expect(redeemCode(server, parties.clinic, firstCode)).rejects.toThrow('code_cancelled');
  await expect(redeemCode(server, parties.clinic, secondCode)).rejects.toThrow('code_cancelled');
});

test('the countdown does not depend on the date of the device', async ({parties, openDevice}) => {
  const page = await openDevice(parties.patient);
  await page.clock.setSystemTime(Date.now() + 3 * 60 * 60 * 1000);

  await pressButton(page, 'Código de atendimento');

  await expect(page.getByRole('timer')).toHaveText(/Válido por mais 1[45] min/);
});

test('a correction changes the history only after the patient accepts it', async ({parties, openDevice}) => {
  const item = await addConfirmedItem(parties);
  const page = await openDevice(parties.patient);

  await parties.correctItem(item, {amount: 2});
  await expect(page.getByRole('button', {name: /^1 item para revisar/})).toBeVisible();
  await expect(getTimelineCards(page)).toContainText('1,5 mL');
  await openReview(page);
  await expect(page.getByRole('group', {name: 'Quantidade: de 1,5 mL para 2 mL'})).toBeVisible();
  await pressButton(page, 'Aceitar correção');
  await pressButton(page, 'Ver histórico');

  await expect(getTimelineCards(page)).toContainText('2 mL');
});

test('a rejection can be undone, and the item then confirmed', async ({parties, openDevice}) => {
  await parties.startVisit({items: [{}]});
  const page = await openDevice(parties.patient);
  await openReview(page);
  await pressButton(page, 'Recusar');
  await fillFields(page, {'Motivo (a clínica verá)': 'Não reconheço'});
  await pressButton(page, 'Recusar item');

  await pressButton(page, 'Ver 1 item recusado');
  await expect(getVisibleText(page, 'Não reconheço')).toBeVisible();
  await pressButton(page, 'Desfazer recusa');
  await pressButton(page, 'Confirmar');
  await pressButton(page, 'Ver histórico');

  await expect(getTimelineCards(page)).toHaveCount(1);
});

test.describe('an item that duplicates a self-entered application', () => {
  async function chooseForDuplicate({server, parties, openDevice}, choice) {
    const duplicate = buildApplication({date: '2024-12-01', datePrecision: 'month', notes: 'Inchaço leve'});
    await server.pushRecords(parties.patient, {applications: [duplicate]});
    await parties.startVisit({items: [{}]});
    const page = await openDevice(parties.patient);
    await openReview(page);
    await pressButton(page, 'Confirmar');
    await pressButton(page, choice);
    await pressButton(page, 'Ver histórico');
    return page;
  }

  test('replaces it and keeps its note', async ({server, parties, openDevice}) => {
    const page = await chooseForDuplicate({server, parties, openDevice}, 'Substituir meu registro');

    await expect(getTimelineCards(page)).toHaveCount(1);
    await getTimelineCards(page).click();
    await expect(getVisibleText(page, 'Registrado por Clínica Aurora')).toBeVisible();
    await expect(page.getByRole('button', {name: 'Nota particular'})).toContainText('Inchaço leve');
  });

  test('can be kept beside it', async ({server, parties, openDevice}) => {
    const page = await chooseForDuplicate({server, parties, openDevice}, 'Manter os dois');

    await expect(getTimelineCards(page)).toHaveCount(2);
  });
});

test('accepting the correction of a rejected item can replace a duplicate', async ({server, parties, openDevice}) => {
  await server.pushRecords(parties.patient, {applications: [buildApplication({date: '2024-12-13'})]});
  const {items} = await parties.startVisit({items: [{}]});
  await parties.correctItem(await parties.reviewItem(items[0], {status: 'rejected'}), {date: '2024-12-13', amount: 2});
  const page = await openDevice(parties.patient);

  await openReview(page);
  await pressButton(page, 'Aceitar correção');
  await pressButton(page, 'Substituir meu registro');
  await pressButton(page, 'Ver histórico');

  await expect(getTimelineCards(page)).toHaveText([/2 mL/]);
});

test('a guideline read offline from its application is later read for the clinic', async ({parties, openDevice}) => {
  const {visitId} = await addConfirmedItem(parties);
  await parties.sendGuideline(visitId, 'Texto da clínica');
  const page = await openDevice(parties.patient);
  await getButton(page, 'Orientações, 1 não lida').waitFor();
  await page.context().setOffline(true);

  await getTimelineCards(page).click();
  await page.getByRole('button', {name: 'Orientações do atendimento'}).click();
  await expect(getVisibleText(page, 'Texto da clínica')).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(async () => (await parties.readVisit(visitId)).guidelines[0].readAt).not.toBeNull();
});

test('a revoked clinic is blocked until the patient allows it again', async ({parties, openDevice}) => {
  const {id: visitId} = await parties.startVisit({items: [{}]});
  const page = await openDevice(parties.patient);
  await openTab(page, 'Perfil');
  await page.getByRole('button', {name: 'Clínicas vinculadas'}).click();

  await pressButton(page, 'Revogar');
  await pressButton(page, 'Revogar acesso');
  await getVisibleText(page, 'Acesso revogado').waitFor();
  await expect(parties.sendGuideline(visitId, 'Texto')).rejects.toThrow('link_revoked');
  await pressButton(page, 'Permitir de novo');
  await pressButton(page, 'Permitir acesso');
  await getVisibleText(page, 'Acesso permitido').waitFor();

  await expect(parties.sendGuideline(visitId, 'Texto')).resolves.toMatchObject({body: 'Texto'});
});
