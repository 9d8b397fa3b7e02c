import {createVisitParties} from '../../dev/testing/createVisitDriver';
import {getToday} from '../../js/domain/calendarDates';
import {fillFields, getButton, getField, getVisibleText, openTab, pressButton} from '../support/actions';
import {chooseChip, FILLER, getItemCard, getVisitCard, scanQrCode, selectRegion, TOXIN} from '../support/clinic';
import {setCameraAccess} from '../support/scanner';
import {defineTour} from './defineTour';

const DAY_SECONDS = 24 * 60 * 60;
const GUIDELINE = 'Evite deitar e fazer exercícios nas próximas 4 horas. Em caso de dúvida, ligue para a clínica.';
const LONG_ITEM = {
  type: 'biostimulator',
  productName: 'Bioestimulador de colágeno com hidroxiapatita de cálcio e lidocaína, seringa preenchida',
  batch: 'B0417-2099-LOTE-DE-EXEMPLO-COMPRIDO-0001',
  regionIds: ['jaw_left', 'jaw_right', 'neck'],
};

async function addPatient(server, clinic, displayName) {
  return createVisitParties(server, {clinic, patient: await server.createAccount({displayName})});
}

async function waitForText(page, text) {
  await getVisibleText(page, text).last().waitFor();
}

async function waitForToastToClose(page) {
  await page.getByRole('status').waitFor({state: 'hidden'});
}

defineTour('clinicCode', async ({server, openDevice, t, captureState}) => {
  const page = await openDevice(await server.createClinic());
  async function enterCode(code, expectedText) {
    await fillFields(page, {[t('clinic.code.label')]: code});
    await pressButton(page, t('clinic.code.submit'));
    await waitForText(page, expectedText);
  }

  await waitForText(page, t('clinic.reception.noOpenVisits'));
  await captureState(page, 'empty');
  await enterCode('K7M4X0', t('validation.codeLookAlike'));
  await captureState(page, 'look-alike');
  await pressButton(page, t('clinic.code.scan'));
  await scanQrCode(page, 'https://example.com');
  await captureState(page, 'foreign-qr');
  await pressButton(page, t('clinic.code.type'));
  await setCameraAccess(page, 'denied');
  await pressButton(page, t('clinic.code.scan'));
  await captureState(page, 'camera-denied');
  await pressButton(page, t('clinic.code.type'));
  for (const digit of '2345') {
    await enterCode(`K7M4X${digit}`, t('errors.code_not_found'));
  }
  await enterCode('K7M4X6', /\d+\smin\s\d+\ss/);
  await captureState(page, 'lockout');
  await openTab(page, t('tabs.ClinicVisits'));
  await waitForText(page, t('clinic.visits.emptyTitle'));
  await captureState(page, 'no-visits');
  await page.context().setOffline(true);
  await chooseChip(page, t('clinic.filter.pending'));
  await waitForText(page, t('common.needsConnection'));
  await captureState(page, 'offline');
  await page.context().setOffline(false);
  await waitForText(page, t('clinic.filter.empty.pending'));
  await captureState(page, 'no-pending');
  const pendingRoutes = [];
  await page.route('**/clinic/visits?*', (route) => pendingRoutes.push(route));
  await chooseChip(page, t('clinic.filter.confirmed'));
  await captureState(page, 'loading');
  await Promise.all(pendingRoutes.map((route) => route.fulfill({status: 404, json: {code: 'unknown'}})));
  await waitForText(page, t('common.loadFailed'));
  await captureState(page, 'error');
  await openTab(page, t('tabs.Account'));
  await captureState(page, 'account');
});

defineTour('clinicDraft', async ({server, openDevice, t, captureState}) => {
  const {clinic, startVisit, setLinkRevoked} = await createVisitParties(server);
  const other = await addPatient(server, clinic, 'Beatriz Exemplo');
  const otherVisit = await other.startVisit({items: [FILLER, {...TOXIN, date: getToday()}], reference: '1093'});
  await other.sendGuideline(otherVisit.id, GUIDELINE);
  const third = await addPatient(server, clinic, 'Carla Exemplo');
  await third.sendGuideline((await third.startVisit({items: [FILLER]})).id, GUIDELINE);
  await startVisit();
  const page = await openDevice(clinic);

  await getVisitCard(page).waitFor();
  await captureState(page, 'open-visits', getVisitCard(page));
  await getVisitCard(page).click();
  await captureState(page, 'new-visit');
  await pressButton(page, t('clinic.reference.add'));
  await captureState(page, 'reference');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('clinic.visit.addItem'));
  await chooseChip(page, `${TOXIN.productName} · ${TOXIN.batch}`);
  await captureState(page, 'form');
  await fillFields(page, {[t('application.amount')]: '36'});
  await selectRegion(page, 'forehead');
  await chooseChip(page, TOXIN.professional);
  await captureState(page, 'form-end', getField(page, t('application.notes')));
  await pressButton(page, t('clinic.form.addAnotherLabel'));
  await page.getByRole('status').waitFor();
  await chooseChip(page, FILLER.productName);
  await pressButton(page, t('common.back'));
  await waitForToastToClose(page);
  await captureState(page, 'summary');
  await page.getByRole('checkbox').click();
  await captureState(page, 'summary-guideline', page.getByRole('checkbox'));
  await pressButton(page, t('common.back'));
  await waitForText(page, t('clinic.reception.drafts'));
  await captureState(page, 'open-draft', getVisitCard(page));
  await getVisitCard(page).click();
  await page.context().setOffline(true);
  await pressButton(page, t('clinic.draft.sendWithGuidelines', {count: 1}));
  await waitForText(page, t('clinic.draft.kept'));
  await captureState(page, 'send-offline');
  await page.context().setOffline(false);
  await setLinkRevoked(true);
  await waitForText(page, t('clinic.draft.blocked.revoked'));
  await captureState(page, 'revoked', getVisibleText(page, t('clinic.draft.blocked.revoked')));
  await setLinkRevoked(false);
  await server.advanceClock(DAY_SECONDS + 60);
  await page.reload();
  await waitForText(page, t('clinic.reception.noOpenVisits'));
  await captureState(page, 'closed-draft', getVisitCard(page));
  await getVisitCard(page).click();
  await pressButton(page, t('clinic.draft.move'));
  await captureState(page, 'move');
});

defineTour('clinicRecords', async ({server, openDevice, t, captureState}) => {
  const {clinic, startVisit, reviewItem, correctItem, sendGuideline} = await createVisitParties(server);
  const other = await addPatient(server, clinic, 'Maria-Auxiliadora-da-Conceição Exemplo');
  await other.startVisit({items: [LONG_ITEM, FILLER], reference: 'Prontuário 2099/000123, unidade Jardins, sala 4'});
  const visit = await startVisit({items: [TOXIN, FILLER], reference: '4821'});
  await correctItem(await reviewItem(visit.items[0], {status: 'confirmed'}), {batch: 'C7713', amount: 32});
  await reviewItem(visit.items[1], {status: 'rejected', rejectReason: 'O preenchimento ficou para o mês que vem.'});
  await sendGuideline(visit.id, GUIDELINE);
  const page = await openDevice(clinic);

  await openTab(page, t('tabs.ClinicVisits'));
  await getVisitCard(page).waitFor();
  await captureState(page, 'list');
  await getVisitCard(page).click();
  await captureState(page, 'visit');
  await pressButton(page, t('clinic.correction.withdraw'));
  await captureState(page, 'withdraw');
  await pressButton(page, t('clinic.item.keep'));
  await pressButton(getItemCard(page, FILLER.productName), t('clinic.item.correct'));
  await captureState(page, 'correction');
  await pressButton(page, t('common.close'));
  await captureState(page, 'visit-end', getButton(page, t('clinic.guideline.write')));
  await pressButton(page, t('clinic.guideline.write'));
  await captureState(page, 'guideline');
});

defineTour('clinicFullVisit', async ({server, openDevice, t, captureState}) => {
  const clinic = await server.createClinic();
  const {startVisit} = await addPatient(server, clinic, 'Maria-Guilhermina Exemplo');
  await startVisit({items: Array(50).fill(FILLER)});
  const page = await openDevice(clinic);

  await getVisibleText(page, 'Maria-Guilhermina E.').click();
  await pressButton(page, t('clinic.visit.addItem'));
  await chooseChip(page, FILLER.productName);
  await selectRegion(page, 'lips_upper');
  await pressButton(page, t('clinic.form.review'));
  await waitForText(page, t('clinic.draft.blocked.full'));
  await captureState(page, 'blocked');
});

defineTour('clinicSearch', async ({server, openDevice, t, captureState}) => {
  const {clinic, startVisit} = await createVisitParties(server);
  await (await addPatient(server, clinic, 'Beatriz Exemplo')).startVisit({items: [FILLER]});
  await startVisit({items: [FILLER, TOXIN]});
  const deleted = await addPatient(server, clinic, 'Carla Exemplo');
  await deleted.sendGuideline((await deleted.startVisit({items: [FILLER], reference: '77'})).id, GUIDELINE);
  await server.sendRequest('POST', '/me/deletion', {account: deleted.patient});
  await server.advanceClock(8 * DAY_SECONDS);
  const page = await openDevice(await server.signIn(clinic.email));
  async function searchBatch(batch, expectedText) {
    await getField(page, t('application.batch')).fill(batch);
    await pressButton(page, t('clinic.search.submit'));
    await waitForText(page, expectedText);
  }

  await openTab(page, t('tabs.ClinicVisits'));
  await pressButton(page, t('clinic.search.title'));
  await captureState(page, 'intro');
  await searchBatch('X999', t('clinic.search.noResultTitle'));
  await captureState(page, 'no-result');
  await searchBatch('L2291', t('clinic.search.count', {count: 3}));
  await captureState(page, 'results');
  await pressButton(page, t('clinic.search.writeToAll', {batch: 'L2291'}));
  await waitForText(page, t('clinic.guideline.recipients', {count: 2}));
  await captureState(page, 'recall');
  await pressButton(page, t('common.close'));
  await getVisitCard(page, t('clinic.visit.anonymous')).click();
  await waitForText(page, t('clinic.visit.state.anonymized'));
  await captureState(page, 'anonymized');
});
