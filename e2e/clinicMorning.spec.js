// A whole morning on one device of a clinic, with each patient's review on their own device.
import {createVisitParties} from '../dev/testing/createVisitDriver';
import {fillFields, getButton, getField, getVisibleText, pressButton} from './support/actions';
import {
  chooseChip,
  enterCode,
  FILLER,
  getItemCard,
  getVisitCard,
  openReview,
  scanQrCode,
  selectRegion,
  TOXIN,
} from './support/clinic';
import {expect, test} from './support/fixtures';

const AFTERCARE = 'Evite deitar e fazer exercícios nas próximas 4 horas.';
const TODAYS_TOXIN = `${TOXIN.productName} · C8842`;

function readCode(patientPage) {
  return patientPage.getByTestId('appointment-code').textContent();
}

async function scanCode(page, patientPage) {
  await pressButton(page, 'Ler QR');
  await scanQrCode(page, `semblante://code/${await readCode(patientPage)}`);
}

async function startItem(page, ...chipNames) {
  await pressButton(page, 'Registrar produto');
  for (const name of chipNames) {
    await chooseChip(page, name);
  }
}

async function fillTreatment(page, amount, regionId) {
  await fillFields(page, {Quantidade: amount});
  await selectRegion(page, regionId);
  await chooseChip(page, TOXIN.professional);
}

async function sendDraft(page, {hasAftercare = false} = {}) {
  await pressButton(page, 'Revisar');
  if (hasAftercare) {
    await page.getByRole('checkbox', {name: AFTERCARE}).click();
  }
  await page.getByRole('button', {name: /^Enviar \d/}).click();
  await getButton(page, 'Iniciar').waitFor();
}

async function confirmItems(patientPage, ...items) {
  await openReview(patientPage);
  for (const {productName} of items) {
    await pressButton(getItemCard(patientPage, productName), 'Confirmar');
    await getItemCard(patientPage, productName).waitFor({state: 'hidden'});
  }
}

async function readAftercare(patientPage) {
  await pressButton(patientPage, 'Ler orientação');
  await getVisibleText(patientPage, AFTERCARE).waitFor();
}

function summarizeVisit({patientName, items, guidelines}) {
  return [
    patientName,
    items.map(({batch, amount, unit, status}) => `${batch} ${amount} ${unit} ${status}`).sort(),
    guidelines.map(({body, readAt}) => ({body, isRead: readAt !== null})),
  ];
}

test("a clinic's morning with five patients", async ({server, openDevice}) => {
  test.slow();
  const earlier = await createVisitParties(server);
  await earlier.sendGuideline((await earlier.startVisit({items: [FILLER, TOXIN]})).id, AFTERCARE);
  const otherEarlier = await createVisitParties(server, {clinic: earlier.clinic});
  await otherEarlier.sendGuideline((await otherEarlier.startVisit()).id, AFTERCARE);
  const page = await openDevice(earlier.clinic);
  async function openPatientCode(firstName) {
    const patientPage = await openDevice(await server.createAccount({displayName: `${firstName} Exemplo`}));
    await pressButton(patientPage, 'Código de atendimento');
    await patientPage.getByRole('timer').waitFor();
    return patientPage;
  }

  await test.step('a typed code, and toxin from a new vial', async () => {
    const anaPage = await openPatientCode('Ana');
    await enterCode(page, await readCode(anaPage));
    await startItem(page, TOXIN.productName);
    await fillFields(page, {Lote: 'C8842', Validade: '11/99'});
    await fillTreatment(page, '20', 'forehead');
    await sendDraft(page, {hasAftercare: true});
    await confirmItems(anaPage, TOXIN);
    await readAftercare(anaPage);
  });

  await test.step('a scanned code, and the same vial', async () => {
    const beatrizPage = await openPatientCode('Beatriz');
    await scanCode(page, beatrizPage);
    await startItem(page, TODAYS_TOXIN);
    await fillTreatment(page, '12', 'glabella');
    await sendDraft(page, {hasAftercare: true});
    await confirmItems(beatrizPage, TOXIN);
    await readAftercare(beatrizPage);
  });

  const carlaPage = await openPatientCode('Carla');
  await test.step('an expired code, and two products of which the second is interrupted', async () => {
    const expiredCode = await readCode(carlaPage);
    await server.advanceClock(15 * 60);
    await enterCode(page, expiredCode);
    await expect(getField(page, 'Código de atendimento')).toHaveValue('');
    await pressButton(carlaPage, 'Gerar novo código');
    await enterCode(page, await readCode(carlaPage));
    await startItem(page, TODAYS_TOXIN);
    await fillTreatment(page, '30', 'forehead');
    await pressButton(page, 'Mais um produto');
    await getVisibleText(page, 'está no rascunho').waitFor();
    await chooseChip(page, FILLER.productName);
    await chooseChip(page, FILLER.batch);
    await pressButton(page, 'Voltar');
    await pressButton(page, 'Voltar');
  });

  await test.step('an overlapping visit', async () => {
    const danielaPage = await openPatientCode('Daniela');
    await scanCode(page, danielaPage);
    await startItem(page, FILLER.productName, FILLER.batch);
    await fillTreatment(page, '1', 'lips_upper');
    await sendDraft(page);
    await confirmItems(danielaPage, FILLER);
  });

  await test.step('the interrupted visit is resumed', async () => {
    await getVisitCard(page, 'Carla E.').click();
    await pressButton(page, 'Continuar');
    await fillTreatment(page, '0,5', 'lips_upper');
    await sendDraft(page, {hasAftercare: true});
    await confirmItems(carlaPage, TOXIN, FILLER);
    await readAftercare(carlaPage);
  });

  await test.step('a confirmed item is corrected', async () => {
    const elisaPage = await openPatientCode('Elisa');
    await enterCode(page, await readCode(elisaPage));
    await startItem(page, `${FILLER.productName} · ${FILLER.batch}`);
    await fillTreatment(page, '1', 'lips_upper');
    await sendDraft(page);
    await confirmItems(elisaPage, FILLER);
    await getVisitCard(page, 'Elisa E.').click();
    await pressButton(page, 'Corrigir');
    await fillFields(page, {Quantidade: '2'});
    await pressButton(page, 'Enviar correção');
    await pressButton(elisaPage, 'Aceitar correção');
  });

  const {listVisits} = await createVisitParties(server, {
    ...earlier,
    clinic: await server.signIn(earlier.clinic.email),
  });
  const expectedGuidelines = [{body: AFTERCARE, isRead: true}];
  await expect
    .poll(async () => (await listVisits()).slice(0, 5).reverse().map(summarizeVisit))
    .toEqual([
      ['Ana E.', ['C8842 20 U confirmed'], expectedGuidelines],
      ['Beatriz E.', ['C8842 12 U confirmed'], expectedGuidelines],
      ['Carla E.', ['C8842 30 U confirmed', 'L2291 0.5 mL confirmed'], expectedGuidelines],
      ['Daniela E.', ['L2291 1 mL confirmed'], []],
      ['Elisa E.', ['L2291 2 mL confirmed'], []],
    ]);
});
