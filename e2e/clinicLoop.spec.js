// A patient and a clinic, each on their own device.
import {createVisitParties} from '../dev/testing/createVisitDriver';
import {fillApplication, fillFields, getButton, getVisibleText, openTab, pressButton} from './support/actions';
import {chooseChip, enterCode, FILLER, getItemCard, getVisitCard, openReview, TOXIN} from './support/clinic';
import {readShadedRegions} from './support/faceMap';
import {expect, test} from './support/fixtures';

async function generateCode(patientPage) {
  await pressButton(patientPage, 'Gerar código para a clínica');
  return patientPage.getByTestId('appointment-code').textContent();
}

test('acceptance check 5: a code expires after 15 minutes', async ({server, openDevice}) => {
  const {patient, clinic} = await createVisitParties(server);
  const patientPage = await openDevice(patient);
  const clinicPage = await openDevice(clinic);
  const code = await generateCode(patientPage);

  await server.advanceClock(15 * 60);
  await enterCode(clinicPage, code);

  await expect(clinicPage.getByRole('alert')).toContainText('Código expirado');
  const account = await server.signIn(patient.email);
  expect(await server.sendRequest('GET', '/codes/current', {account})).toMatchObject({code, state: 'expired'});
});

test('acceptance check 6: two submitted items wait for the review', async ({server, openDevice}) => {
  const {patient, clinic} = await createVisitParties(server);
  const patientPage = await openDevice(patient);
  const clinicPage = await openDevice(clinic);
  await enterCode(clinicPage, (await generateCode(patientPage)).toLowerCase());
  await expect(patientPage.getByRole('heading', {name: 'Código usado por Clínica Aurora'})).toBeVisible();
  await pressButton(patientPage, 'Voltar');

  await pressButton(clinicPage, 'Registrar produto');
  await fillApplication(clinicPage, {type: 'Toxina', productName: 'Toxina A 100', regionIds: ['forehead']});
  await pressButton(clinicPage, 'Mais um produto');
  await getVisibleText(clinicPage, 'está no rascunho').waitFor();
  await fillApplication(clinicPage, {fields: {Lote: 'L2291'}});
  await pressButton(clinicPage, 'Revisar');
  await pressButton(clinicPage, 'Enviar 2 itens');

  await expect(patientPage.getByRole('button', {name: /^2 itens para revisar/})).toBeVisible();
  await expect(getVisibleText(patientPage, 'Nenhuma aplicação ainda')).toBeVisible();
  await openReview(patientPage);
  await pressButton(getItemCard(patientPage, 'Hialurônico Lips'), 'Confirmar');
  await expect(getVisitCard(clinicPage)).toContainText(/Hialurônico Lips.*Confirmado/);
  await pressButton(patientPage, 'Voltar');
  await expect(patientPage.getByRole('button', {name: /^Hialurônico Lips/})).toBeVisible();
});

test('acceptance check 7: a rejected item reaches only the clinic, with its reason', async ({server, openDevice}) => {
  const {patient, clinic, startVisit, reviewItem} = await createVisitParties(server);
  const {items} = await startVisit({items: [FILLER, TOXIN]});
  await reviewItem(items[0], {status: 'confirmed'});
  const patientPage = await openDevice(patient);
  const clinicPage = await openDevice(clinic);

  await openReview(patientPage);
  await pressButton(getItemCard(patientPage, TOXIN.productName), 'Recusar');
  await fillFields(patientPage, {'Motivo (a clínica verá)': 'Não fiz toxina'});
  await pressButton(patientPage, 'Recusar item');
  await getVisibleText(patientPage, 'Tudo revisado').waitFor();
  await pressButton(patientPage, 'Voltar');

  await expect(getVisibleText(patientPage, FILLER.productName)).toBeVisible();
  await expect(getVisibleText(patientPage, TOXIN.productName)).toHaveCount(0);
  await openTab(patientPage, 'Mapa');
  expect(await readShadedRegions(patientPage)).toEqual({lips_upper: 1});
  await openTab(clinicPage, 'Registros');
  await chooseChip(clinicPage, 'Recusados');
  await expect(getVisitCard(clinicPage)).toContainText(/Toxina A 100.*Recusado.*Motivo: Não fiz toxina/);
  await expect(getVisitCard(clinicPage)).not.toContainText(FILLER.productName);
});

test('acceptance check 8: a clinic sees only its own entry', async ({server, openDevice}) => {
  const first = await createVisitParties(server);
  const second = await createVisitParties(server, {patient: first.patient});
  await first.startVisit({items: [TOXIN]});
  await second.startVisit({items: [FILLER]});
  const clinicPage = await openDevice(first.clinic);

  await openTab(clinicPage, 'Registros');

  await expect(getVisitCard(clinicPage)).toContainText(TOXIN.productName);
  await expect(clinicPage.getByText(FILLER.productName)).toHaveCount(0);
});

test('a correction changes a confirmed item only when the patient accepts it', async ({server, openDevice}) => {
  const {patient, clinic, startVisit, reviewItem} = await createVisitParties(server);
  await reviewItem((await startVisit({items: [FILLER]})).items[0], {status: 'confirmed'});
  const patientPage = await openDevice(patient);
  const clinicPage = await openDevice(clinic);
  const clinicItem = getItemCard(clinicPage, FILLER.productName);
  const timelineCard = patientPage.getByRole('button', {name: /^Hialurônico Lips/});

  await getVisitCard(clinicPage).click();
  await pressButton(clinicPage, 'Corrigir');
  await fillFields(clinicPage, {Lote: 'L2299'});
  await pressButton(clinicPage, 'Enviar correção');

  await expect(clinicItem).toContainText(/Correção aguardando o paciente.*L2291.*L2299/);
  await expect(timelineCard).toContainText('L2291');
  await openReview(patientPage);
  await pressButton(patientPage, 'Aceitar correção');
  await expect(clinicItem).toContainText('Correção aceita');
  await pressButton(patientPage, 'Voltar');
  await expect(timelineCard).toContainText('L2299');
});

test('a withdrawn item leaves the review', async ({server, openDevice}) => {
  const {patient, clinic, startVisit} = await createVisitParties(server);
  await startVisit({items: [FILLER, TOXIN]});
  const patientPage = await openDevice(patient);
  const clinicPage = await openDevice(clinic);

  await getVisitCard(clinicPage).click();
  await pressButton(getItemCard(clinicPage, TOXIN.productName), 'Retirar');
  await pressButton(clinicPage.getByRole('dialog'), 'Retirar');

  await expect(patientPage.getByRole('button', {name: /^1 item para revisar/})).toBeVisible();
});

test('the clinic sees when a guideline, started from an earlier one, is read', async ({server, openDevice}) => {
  const {patient, clinic, startVisit} = await createVisitParties(server);
  const earlier = await createVisitParties(server, {
    clinic,
    patient: await server.createAccount({displayName: 'Bia Exemplo'}),
  });
  await earlier.sendGuideline((await earlier.startVisit()).id, 'Evite sol por 48 horas.');
  await startVisit();
  const patientPage = await openDevice(patient);
  const clinicPage = await openDevice(clinic);

  await getVisitCard(clinicPage).click();
  await pressButton(clinicPage, 'Escrever orientação');
  await pressButton(clinicPage, 'Evite sol por 48 horas.');
  await pressButton(clinicPage, 'Enviar orientação');
  await getButton(patientPage, 'Orientações, 1 não lida').click();
  await patientPage.getByRole('button', {name: /Clínica Aurora/}).click();

  await expect(getVisibleText(patientPage, 'Evite sol por 48 horas.')).toBeVisible();
  await expect(getVisibleText(clinicPage, 'Orientação lida').last()).toBeVisible();
});
