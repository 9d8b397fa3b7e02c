import {createVisitParties} from '../../dev/testing/createVisitDriver';
import {buildApplication} from '../../dev/testing/factories';
import {fillFields, getButton, getVisibleText, openTab, pressButton} from '../support/actions';
import {defineTour} from './defineTour';

const LONG_CLINIC_NAME = 'Instituto Exemplo de Dermatologia e Estética Avançada';
const TOXIN = {
  type: 'toxin',
  productName: 'Toxina A 100',
  batch: 'C7731',
  amount: 30,
  unit: 'U',
  regionIds: ['forehead', 'glabella'],
  regionAmounts: {forehead: 10, glabella: 20},
  professional: 'Dra. Helena Exemplo',
};
const GUIDELINE =
  'Obrigada pela visita!\n\nSiga os cuidados que combinamos na consulta e, se notar algo diferente, fale conosco.';

function pressMatchingButton(page, name) {
  return page.getByRole('button', {name}).first().click();
}

defineTour('appointmentCode', async ({server, openDevice, t, captureState}) => {
  const clinic = await server.createClinic(LONG_CLINIC_NAME);
  const page = await openDevice(await server.createAccount());
  await getVisibleText(page, t('timeline.emptyTitle')).waitFor();
  await captureState(page, 'entry');
  await page.context().setOffline(true);
  await pressButton(page, t('appointmentCode.open'));
  await getVisibleText(page, t('common.needsConnection')).waitFor();
  await captureState(page, 'offline');
  await page.context().setOffline(false);
  await page.getByRole('timer').waitFor();
  await captureState(page, 'active');
  await pressButton(page, t('appointmentCode.cancel'));
  await getVisibleText(page, t('appointmentCode.cancelled.title')).waitFor();
  await captureState(page, 'cancelled');
  await pressButton(page, t('appointmentCode.create'));
  const code = await page.getByTestId('appointment-code').textContent();
  await server.sendRequest('POST', '/clinic/codes/redeem', {account: clinic, body: {code}});
  await getVisibleText(page, LONG_CLINIC_NAME).waitFor();
  await captureState(page, 'used');
  await pressButton(page, t('appointmentCode.create'));
  await page.getByRole('timer').waitFor();
  await server.advanceClock(15 * 60);
  await getVisibleText(page, t('appointmentCode.expired.title')).waitFor();
  await captureState(page, 'expired');
});

defineTour('review', async ({server, openDevice, t, captureState}) => {
  const patient = await server.createAccount();
  const parties = await createVisitParties(server, {patient});
  await server.pushRecords(patient, {
    applications: [buildApplication({productName: 'Preenchimento', notes: 'Inchaço leve.'})],
  });
  const visit = await parties.startVisit({items: [{productName: 'Hialurônico Lips', expiryDate: '2024-11-30'}, TOXIN]});
  const [filler] = visit.items;
  const page = await openDevice(patient);
  const pressCardButton = (name, label) => getButton(page.getByRole('group', {name, exact: true}), label).click();
  await getVisibleText(page, t('review.bannerTitle', {count: 2})).waitFor();
  await captureState(page, 'banner');
  await pressMatchingButton(page, t('review.sentBy', {count: 2, sender: 'Clínica Aurora'}));
  await captureState(page, 'items');
  await captureState(page, 'answers', getButton(page, t('review.confirm')).first());
  await pressCardButton(TOXIN.productName, t('patientNote.action'));
  await captureState(page, 'note');
  await pressButton(page, t('common.close'));
  await pressCardButton(TOXIN.productName, t('review.reject'));
  await fillFields(page, {[t('review.rejectReason')]: 'Não fiz toxina neste dia.'});
  await captureState(page, 'reject');
  await pressButton(page, t('review.rejectItem'));
  await pressCardButton(filler.productName, t('review.confirm'));
  await page.getByText(t('review.rejectedToast'), {exact: true}).waitFor({state: 'hidden'});
  await captureState(page, 'duplicate');
  await pressButton(page, t('review.duplicate.replace'));
  await getVisibleText(page, t('review.emptyTitle')).waitFor();
  await captureState(page, 'empty');
  await pressButton(page, t('review.rejected.open', {count: 1}));
  await captureState(page, 'rejected');
  await pressButton(page, t('common.back'));

  await parties.correctItem(filler, {batch: 'L2292', expiryDate: '2026-11-30', professional: 'Dra. Helena Exemplo'});
  await getVisibleText(page, t('review.correction.changes')).waitFor();
  await captureState(page, 'correction');
  await parties.sendGuideline(filler.visitId, GUIDELINE);
  await page.context().setOffline(true);
  await pressButton(page, t('review.correction.accept'));
  await page.getByRole('alert').waitFor();
  await captureState(page, 'offline', page.getByRole('alert'));
  await page.context().setOffline(false);
  await pressButton(page, t('common.back'));
  await pressMatchingButton(page, filler.productName);
  await getVisibleText(page, t('guidelines.ofVisit')).waitFor();
  await captureState(page, 'detail', getVisibleText(page, t('guidelines.ofVisit')));
  await pressMatchingButton(page, t('review.correction.title'));
  await pressButton(page, t('review.reject'));
  await captureState(page, 'decline');
  await pressButton(page, t('review.correction.decline'));
  await getVisibleText(page, t('review.emptyTitle')).waitFor();
  await captureState(page, 'unread-guideline');
});

defineTour('guidelines', async ({server, openDevice, t, captureState}) => {
  const patient = await server.createAccount();
  const page = await openDevice(patient);
  await pressButton(page, t('guidelines.title'));
  await captureState(page, 'empty');
  for (const name of ['Clínica Aurora', LONG_CLINIC_NAME]) {
    const parties = await createVisitParties(server, {patient, clinic: await server.createClinic(name)});
    await parties.sendGuideline((await parties.startVisit()).id, GUIDELINE);
  }
  await pressMatchingButton(page, LONG_CLINIC_NAME);
  await captureState(page, 'visit');
  await pressButton(page, t('common.back'));
  await captureState(page, 'list');
});

defineTour('clinicLinks', async ({server, openDevice, t, captureState}) => {
  const patient = await server.createAccount();
  const page = await openDevice(patient);
  await openTab(page, t('tabs.Profile'));
  await pressButton(page, t('review.rejected.title'));
  await captureState(page, 'no-rejected-items');
  await pressButton(page, t('common.back'));
  await pressMatchingButton(page, t('clinicLinks.title'));
  await captureState(page, 'empty');
  for (const name of ['Clínica Aurora', LONG_CLINIC_NAME]) {
    const parties = await createVisitParties(server, {patient, clinic: await server.createClinic(name)});
    await parties.startVisit();
  }
  await getButton(page.getByRole('group', {name: LONG_CLINIC_NAME}), t('clinicLinks.revoke.button')).click();
  await captureState(page, 'revoke');
  await pressButton(page, t('clinicLinks.revoke.confirm'));
  await getVisibleText(page, t('clinicLinks.revoke.done')).waitFor();
  await captureState(page, 'list');
});
