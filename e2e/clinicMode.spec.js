import {createVisitParties} from '../dev/testing/createVisitDriver';
import {
  fillApplication,
  fillFields,
  getButton,
  getField,
  getVisibleText,
  openTab,
  pressButton,
  receiveLink,
} from './support/actions';
import {
  chooseChip,
  enterCode,
  FILLER,
  getItemCard,
  getVisitCard,
  scanQrCode,
  selectRegion,
  TOXIN,
} from './support/clinic';
import {expect, test} from './support/fixtures';

/** Opens the item form of a new visit on a clinic's device. */
async function openItemForm({server, openDevice}, earlierItems = []) {
  const parties = await createVisitParties(server);
  if (earlierItems.length > 0) {
    await parties.startVisit({items: earlierItems});
  }
  const visit = await parties.startVisit({reference: '4821'});
  const page = await openDevice(parties.clinic);
  await getVisitCard(page, '4821').click();
  await pressButton(page, 'Registrar produto');
  return {page, readItems: async () => (await parties.readVisit(visit.id)).items};
}

test('a visit that the reception scans shows at once on a second device', async ({server, openDevice}) => {
  const {clinic, createCode} = await createVisitParties(server);
  const receptionPage = await openDevice(clinic);
  const roomPage = await openDevice(await server.signIn(clinic.email));
  await getVisibleText(roomPage, 'Nenhum atendimento aberto').waitFor();

  await pressButton(receptionPage, 'Ler QR');
  await scanQrCode(receptionPage, `semblante://code/${await createCode()}`);
  await pressButton(receptionPage, 'Nº do prontuário');
  await fillFields(receptionPage, {'Nº do prontuário': '4821'});
  await pressButton(receptionPage, 'Salvar');

  await expect(getVisitCard(roomPage)).toContainText(/Hoje às \d\d:\d\d · Nº 4821/);
});

test('a link fills the code from any screen, for the user to confirm', async ({server, openDevice}) => {
  const {clinic, createCode} = await createVisitParties(server);
  const page = await openDevice(clinic);
  const code = await createCode();
  await openTab(page, 'Registros');
  await pressButton(page, 'Buscar por lote');

  await receiveLink(page, `semblante://code/${code}`);

  await expect(getField(page, 'Código de atendimento')).toHaveValue(code);
  await pressButton(page, 'Iniciar');
  await expect(getButton(page, 'Registrar produto')).toBeVisible();
});

test('a lockout shows the time left, and blocks the button until it ends', async ({server, openDevice}) => {
  const page = await openDevice(await server.createClinic());
  for (const code of ['AAAAA2', 'AAAAA3', 'AAAAA4', 'AAAAA5']) {
    await enterCode(page, code);
    await getVisibleText(page, 'Código não encontrado').waitFor();
  }

  await enterCode(page, 'AAAAA6');

  await expect(getVisibleText(page, /Tente de novo em (10|9)\smin\s\d+\ss/)).toBeVisible();
  await expect(getButton(page, 'Iniciar')).toBeDisabled();
  await page.clock.setSystemTime(Date.now() + 10 * 60 * 1000);
  await expect(getButton(page, 'Iniciar')).toBeEnabled();
});

test('two recent products are recorded by typing only their amounts', async ({server, openDevice}) => {
  const {page, readItems} = await openItemForm({server, openDevice}, [FILLER, TOXIN]);

  await chooseChip(page, 'Toxina A 100');
  await chooseChip(page, 'C7731');
  await expect(getField(page, 'Quantidade')).toHaveValue('');
  await fillFields(page, {Quantidade: '20'});
  await selectRegion(page, 'forehead');
  await chooseChip(page, 'Dra. Ana Exemplo');
  await pressButton(page, 'Mais um produto');
  await getVisibleText(page, 'está no rascunho').waitFor();
  await chooseChip(page, 'Hialurônico Lips');
  await chooseChip(page, 'L2291');
  await fillFields(page, {Quantidade: '0,5'});
  await selectRegion(page, 'lips_upper');
  await pressButton(page, 'Revisar');
  await pressButton(page, 'Enviar 2 itens');

  await getVisibleText(page, '2 itens enviados para Marina E.').waitFor();
  expect(await readItems()).toEqual(
    expect.arrayContaining([
      expect.objectContaining({...TOXIN, amount: 20, regionIds: ['forehead']}),
      expect.objectContaining({...FILLER, amount: 0.5, unit: 'mL', professional: TOXIN.professional}),
    ]),
  );
});

test('a draft with a half-filled item survives a restart without the server', async ({server, openDevice}) => {
  const {page} = await openItemForm({server, openDevice});
  await fillApplication(page);
  await pressButton(page, 'Mais um produto');
  await getVisibleText(page, 'está no rascunho').waitFor();
  await fillFields(page, {'Nome do produto': 'Toxina A', Lote: 'C77'});

  await page.route(`${server.apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await getVisitCard(page, '2 itens não enviados').click();

  await expect(getButton(page, 'Enviar 1 item')).toBeVisible();
  await pressButton(getItemCard(page, 'Toxina A'), 'Continuar');
  await expect(getField(page, 'Lote')).toHaveValue('C77');
});

test('a draft written offline is sent after reconnecting', async ({server, openDevice}) => {
  const {page, readItems} = await openItemForm({server, openDevice});
  await page.context().setOffline(true);
  await fillApplication(page, {fields: {Validade: '3/99'}});
  await pressButton(page, 'Revisar');
  await pressButton(page, 'Enviar 1 item');
  await expect(page.getByRole('alert')).toContainText('O rascunho continua guardado');

  await page.context().setOffline(false);
  await pressButton(page, 'Enviar 1 item');

  await expect(getVisitCard(page)).toContainText(/Hialurônico Lips.*Pendente/);
  expect(await readItems()).toHaveLength(1);
});

test('the draft of a closed visit moves to a new visit', async ({server, openDevice}) => {
  const {clinic, patient, startVisit} = await createVisitParties(server);
  await startVisit();
  const page = await openDevice(clinic);
  await getVisitCard(page).click();
  await pressButton(page, 'Registrar produto');
  await fillApplication(page);
  await pressButton(page, 'Revisar');
  await server.advanceClock(25 * 60 * 60);
  await pressButton(page, 'Enviar 1 item');
  await getVisibleText(page, 'encerrado antes do envio').waitFor();
  const accounts = {clinic: await server.signIn(clinic.email), patient: await server.signIn(patient.email)};
  await (await createVisitParties(server, accounts)).startVisit();

  await pressButton(page, 'Mover rascunho');
  await getVisitCard(page.getByRole('dialog')).click();
  await pressButton(page, 'Enviar 1 item');

  await expect(getVisitCard(page)).toContainText(/Hialurônico Lips.*Pendente/);
});

test('a batch search sends a guideline to every visit with exactly that batch', async ({server, openDevice}) => {
  const {clinic, startVisit, listVisits} = await createVisitParties(server);
  for (const batch of ['L2291', 'l-2291', 'L22910', 'C7731']) {
    await startVisit({items: [{batch}]});
  }
  const page = await openDevice(clinic);
  await openTab(page, 'Registros');
  await pressButton(page, 'Buscar por lote');

  await fillFields(page, {Lote: 'l 2291'});
  await pressButton(page, 'Buscar');
  await getVisibleText(page, '3 atendimentos encontrados').waitFor();
  await pressButton(page, 'Orientar todos: L 2291');
  await fillFields(page, {Orientação: 'Este lote foi recolhido. Ligue para a clínica.'});
  await pressButton(page, 'Enviar 2 orientações');

  await getVisibleText(page, 'Orientação enviada a 2 de 2 atendimentos').waitFor();
  const notifiedVisits = (await listVisits()).filter((visit) => visit.guidelines.length > 0);
  expect(notifiedVisits.map((visit) => visit.items[0].batch)).toEqual(['l-2291', 'L2291']);
});

test('scrolling loads the next page, and a recycled row keeps nothing of its last visit', async ({
  server,
  openDevice,
}) => {
  const {clinic, startVisit, reviewItem} = await createVisitParties(server);
  for (let visitIndex = 0; visitIndex < 22; visitIndex += 1) {
    await startVisit({items: [FILLER], reference: `P${visitIndex}.`});
  }
  await reviewItem((await startVisit({items: [TOXIN]})).items[0], {status: 'rejected', rejectReason: 'Lote errado'});
  const page = await openDevice(clinic);
  await openTab(page, 'Registros');
  await getVisitCard(page, 'Lote errado').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getVisitCard(page, 'P0.')).toBeInViewport({timeout: 500});
  }).toPass();

  await expect(getVisitCard(page, 'Lote errado').filter({hasText: 'Nº P'})).toHaveCount(0);
});
