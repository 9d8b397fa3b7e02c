import {randomUUID} from 'node:crypto';
import {notifyManager} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';
import {createFakeServices} from '../../../../dev/fakes/createFakeServices';
import {buildItemContent} from '../../../../dev/testing/createVisitDriver';
import {buildUser} from '../../../../dev/testing/factories';
import {renderApp} from '../../../../dev/testing/renderApp';
import {ApiError} from '../../../api/ApiError';
import * as clinicApi from '../../../api/clinic';
import {getToday} from '../../../domain/calendarDates';
import {createAccountStorage} from '../../../store/createAccountStorage';
import {createDraftStore} from '../../../store/createDraftStore';

jest.mock('../../../api/clinic');

const VISIT_ID = randomUUID();
const CLINIC_USER = buildUser({role: 'clinic', clinic: {id: 'clinic', name: 'Clínica Exemplo', registryNumber: '1'}});

const VERSION_1_FORM_VALUES = {
  type: 'toxin',
  productId: null,
  productName: 'Toxina A',
  isProductUnknown: false,
  brand: '',
  registrationNumber: null,
  gtin: null,
  batch: 'C7731',
  expiryDate: '11/99',
  date: '10/06/2026',
  amount: '20',
  unit: null,
  unitLabel: '',
  regionIds: ['forehead'],
  hasRegionAmounts: false,
  regionAmounts: {},
  professional: '',
  notes: '',
};

function buildVisit(overrides = {}) {
  const createdAt = new Date().toISOString();
  const state = {createdAt, openUntil: createdAt, isOpen: true, isLinkActive: true};
  return {id: VISIT_ID, patientName: 'Marina E.', reference: null, ...state, items: [], guidelines: [], ...overrides};
}

function openDraftStore(services) {
  return createDraftStore({accountStorage: createAccountStorage(services.storage, CLINIC_USER.id)});
}

/** Renders clinic mode for a server that has only `visit`, and suggests `standardGuidelines` among its recent `guidelines`. */
async function renderClinic({
  visit = buildVisit(),
  draftItems = [],
  guidelines = [],
  standardGuidelines = guidelines,
  services = createFakeServices(),
} = {}) {
  clinicApi.fetchVisit.mockResolvedValue(visit);
  clinicApi.fetchVisitPage.mockResolvedValue({visits: visit.isOpen ? [visit] : [], nextCursor: null});
  clinicApi.fetchSuggestions.mockResolvedValue({
    products: [],
    packages: [],
    professionals: [],
    guidelines,
    standardGuidelines,
  });
  clinicApi.redeemCode.mockResolvedValue({visitId: visit.id});
  await (
    await openDraftStore(services)
  ).updateItems({...visit, patientName: 'Marina E.'}, (items) => [...items, ...draftItems]);
  services.network.setOffline(true);
  const {actor} = await renderApp({services, account: {user: CLINIC_USER}});
  await screen.findByLabelText('Código de atendimento');
  const pressButton = async (name) => actor.press(await screen.findByRole('button', {name}));
  const readDrafts = async () => (await openDraftStore(services)).state.getState();
  return {services, actor, pressButton, readDrafts};
}

async function scanFrames({services, pressButton}, value, frameCount) {
  await pressButton('Ler QR');
  await screen.findByLabelText('Área de leitura da câmera');
  await act(async () => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      services.scanner.emitCode({format: 'qr-code', value});
    }
  });
}

async function submitCode({actor, pressButton}, text) {
  await actor.paste(screen.getByLabelText('Código de atendimento'), text);
  await pressButton('Iniciar');
}

// react-query notifies its observers from a timer, outside the act scope of any user event.
beforeAll(() => notifyManager.setNotifyFunction((notify) => act(notify)));
beforeEach(() => jest.clearAllMocks());

describe('code entry', () => {
  test('a QR on six frames is redeemed once', async () => {
    await scanFrames(await renderClinic(), 'semblante://code/K7M4XP', 6);

    await screen.findByRole('button', {name: 'Registrar produto'});
    expect(clinicApi.redeemCode.mock.calls).toEqual([[expect.anything(), 'K7M4XP']]);
  });

  test('a foreign QR is explained, and not sent', async () => {
    await scanFrames(await renderClinic(), 'https://example.com', 1);

    expect(screen.getByText(/não é um código de atendimento/)).toBeOnTheScreen();
    expect(clinicApi.redeemCode).not.toHaveBeenCalled();
  });

  test('a look-alike character is explained, and not sent', async () => {
    await submitCode(await renderClinic(), 'K7M4X0');

    expect(screen.getByText(/nem as letras I, L e O/)).toBeOnTheScreen();
    expect(clinicApi.redeemCode).not.toHaveBeenCalled();
  });

  test.each([
    ['code_not_found', /não encontrado/],
    ['code_expired', /expirado/],
    ['code_used', /já foi usado/],
    ['code_cancelled', /cancelou/],
    ['link_revoked', /revogou/],
  ])('%s has its own message', async (code, message) => {
    const app = await renderClinic();
    clinicApi.redeemCode.mockRejectedValue(new ApiError({code}));

    await submitCode(app, 'K7M4XP');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test.each([
    ['code_expired', ''],
    ['code_not_found', 'K7M4XP'],
  ])('after %s the field holds %j', async (code, expectedText) => {
    const app = await renderClinic();
    clinicApi.redeemCode.mockRejectedValue(new ApiError({code}));

    await submitCode(app, 'K7M4XP');

    await screen.findByText(/^Código (expirado|não encontrado)/);
    expect(screen.getByLabelText('Código de atendimento')).toHaveDisplayValue(expectedText);
  });

  test('the unknown code that starts a lockout shows the time left', async () => {
    const app = await renderClinic();
    clinicApi.redeemCode.mockRejectedValue(new ApiError({code: 'code_not_found', retryAfterSeconds: 600}));

    await submitCode(app, 'K7M4XP');

    expect(await screen.findByText(/Tente de novo em \d+\smin/)).toBeOnTheScreen();
  });

  test('a link at launch fills the code, and waits for the user', async () => {
    const services = createFakeServices();
    services.links.receiveUrl('semblante://code/k7m4xp');

    await renderClinic({services});

    expect(await screen.findByDisplayValue('K7M4XP')).toBeOnTheScreen();
    expect(clinicApi.redeemCode).not.toHaveBeenCalled();
  });
});

describe('a draft', () => {
  const draftItem = {id: 'item-1', content: buildItemContent()};

  test('stays reachable after its visit has closed', async () => {
    const {pressButton} = await renderClinic({visit: buildVisit({isOpen: false}), draftItems: [draftItem]});

    await pressButton(/1 item não enviado/);

    expect(await screen.findByRole('button', {name: 'Mover rascunho'})).toBeOnTheScreen();
    expect(screen.getByText('L2291')).toBeOnTheScreen();
  });

  test('keeps its card mounted when the open visits load', async () => {
    let resolveVisitPage;
    clinicApi.fetchVisitPage.mockReturnValueOnce(new Promise((resolve) => (resolveVisitPage = resolve)));
    await renderClinic({draftItems: [draftItem]});
    const card = await screen.findByRole('button', {name: /Marina E\./});

    resolveVisitPage({visits: [buildVisit(), buildVisit({id: 'visit-2', patientName: 'Ana E.'})], nextCursor: null});
    await screen.findByText('Ana E.');

    expect(screen.getByRole('button', {name: /Marina E\./}) === card).toBe(true);
  });

  test('that exceeds the item limit of its visit can be moved', async () => {
    const items = Array.from({length: 50}, (_, index) => ({id: `${index}`, ...draftItem.content, status: 'pending'}));
    const {pressButton} = await renderClinic({visit: buildVisit({items}), draftItems: [draftItem]});
    await pressButton(/1 item não enviado/);

    await pressButton('Mover rascunho');

    expect(await screen.findByText(/não tem outro atendimento aberto/)).toBeOnTheScreen();
  });

  test('half-filled in version 1 can be finished', async () => {
    const services = createFakeServices();
    await createAccountStorage(services.storage, CLINIC_USER.id).writeValues({
      [`visitDraft/${VISIT_ID}`]: {
        visit: {id: VISIT_ID, patientName: 'Marina E.', reference: null, createdAt: '2026-06-10T12:00:00Z'},
        items: [{id: 'item-1', values: VERSION_1_FORM_VALUES}],
      },
    });
    const {pressButton} = await renderClinic({services});
    await pressButton(/1 item não enviado/);
    await pressButton('Continuar');

    await pressButton('Revisar');

    expect(await screen.findByRole('button', {name: 'Enviar 1 item'})).toBeOnTheScreen();
  });

  test('is not offered to an open visit of another patient with the same name', async () => {
    const {pressButton} = await renderClinic({visit: buildVisit({isOpen: false}), draftItems: [draftItem]});
    clinicApi.fetchVisitPage.mockImplementation(async (_, {samePatientVisitId}) => ({
      visits: samePatientVisitId === VISIT_ID ? [] : [buildVisit({id: 'visit-2'})],
      nextCursor: null,
    }));
    await pressButton(/1 item não enviado/);

    await pressButton('Mover rascunho');

    expect(await screen.findByText(/não tem outro atendimento aberto/)).toBeOnTheScreen();
  });

  test('leads to the code entry when no visit can take it', async () => {
    const {pressButton} = await renderClinic({visit: buildVisit({isOpen: false}), draftItems: [draftItem]});
    await pressButton(/1 item não enviado/);
    await pressButton('Mover rascunho');

    await pressButton('Iniciar um atendimento');

    expect(await screen.findByRole('button', {name: 'Iniciar'})).toBeOnTheScreen();
  });

  test('can send an edit of an item that its closed visit has', async () => {
    const storedItem = {id: draftItem.id, ...draftItem.content, batch: 'A1', status: 'pending'};
    const visit = buildVisit({isOpen: false, items: [storedItem]});
    const {pressButton} = await renderClinic({visit, draftItems: [{...draftItem, isEdited: true}]});

    await pressButton(/1 item não enviado/);

    expect(await screen.findByRole('button', {name: 'Enviar 1 item'})).toBeOnTheScreen();
  });

  test('loses an item that the server turns out to have', async () => {
    const storedItem = {id: draftItem.id, ...draftItem.content, status: 'pending'};
    const {readDrafts} = await renderClinic({visit: buildVisit({items: [storedItem]}), draftItems: [draftItem]});

    await screen.findByText('Pendente');

    await waitFor(async () => expect(await readDrafts()).toEqual({}));
  });

  test("forgets an anonymized patient's name", async () => {
    const visit = buildVisit({patientName: null, isOpen: false, isLinkActive: false});
    const {readDrafts} = await renderClinic({visit, draftItems: [draftItem]});

    await screen.findByText('Paciente anonimizado');

    await waitFor(async () => expect((await readDrafts())[visit.id].visit.patientName).toBeNull());
  });

  test('is named in the warning before signing out', async () => {
    const {actor, pressButton} = await renderClinic({draftItems: [draftItem]});

    await actor.press(screen.getByRole('tab', {name: 'Conta'}));
    await pressButton('Sair');

    expect(await screen.findByText(/1 alteração ainda não foi enviada/)).toBeOnTheScreen();
  });

  test('keeps an item finished when its form is opened and left unchanged', async () => {
    const {pressButton, readDrafts} = await renderClinic({draftItems: [draftItem]});
    await pressButton(/1 item não enviado/);

    await pressButton('Editar');
    await pressButton('Voltar');

    expect((await readDrafts())[VISIT_ID].items).toEqual([draftItem]);
  });

  test('can be reviewed from an untouched extra form', async () => {
    const {pressButton} = await renderClinic({draftItems: [draftItem]});
    await pressButton(/1 item não enviado/);
    await pressButton('Registrar produto');

    await pressButton('Revisar');

    expect(await screen.findByRole('button', {name: 'Enviar 1 item'})).toBeOnTheScreen();
  });

  test('that cannot be stored is reported in the form', async () => {
    const {services, actor, pressButton} = await renderClinic();
    await pressButton(/Marina E\./);
    await pressButton('Registrar produto');
    jest.spyOn(services.storage, 'setMany').mockRejectedValue(new Error('disk full'));

    await actor.press(screen.getByRole('radio', {name: 'Toxina'}));

    expect(await screen.findByText(/Não foi possível guardar o rascunho/)).toBeOnTheScreen();
  });
});

describe("today's batches", () => {
  const content = buildItemContent({date: getToday(), batch: 'C8842', expiryDate: '2099-11-30'});
  const sentItem = {id: 'item-1', ...content, status: 'confirmed'};

  async function openItemForm(options) {
    const app = await renderClinic(options);
    await app.pressButton(/Marina E\./);
    await app.pressButton('Registrar produto');
    return app;
  }

  test.each([
    ['a sent item', {visit: buildVisit({items: [sentItem]})}],
    ['an unsent item', {draftItems: [{id: 'item-1', content}]}],
  ])('the chip of %s fills the batch and expiry, and no amount', async (_, options) => {
    const {actor} = await openItemForm(options);

    await actor.press(await screen.findByRole('radio', {name: 'Example Filler · C8842'}));

    expect(screen.getByLabelText('Lote')).toHaveDisplayValue('C8842');
    expect(screen.getByLabelText('Validade')).toHaveDisplayValue('30/11/2099');
    expect(screen.getByLabelText('Quantidade')).toHaveDisplayValue('');
  });

  test('a corrected batch replaces the wrong one', async () => {
    const correctedItem = {...sentItem, correctionStatus: 'pending', correction: {...content, batch: 'C8824'}};

    await openItemForm({visit: buildVisit({items: [correctedItem]})});

    expect(await screen.findByRole('radio', {name: /Example Filler/})).toHaveTextContent(/C8824/);
  });
});

test('a scan finds a product by the GTIN of an earlier package', async () => {
  const app = await renderClinic();
  const packages = [buildItemContent({productName: 'Gel da Casa', gtin: '07890000000017'})];
  clinicApi.fetchSuggestions.mockResolvedValue({products: [], packages, professionals: [], guidelines: []});
  await app.pressButton(/Marina E\./);
  await app.pressButton('Registrar produto');
  await app.pressButton('Ler código de barras');
  await screen.findByLabelText('Área de leitura da câmera');

  act(() => app.services.scanner.emitCode({format: 'ean-13', value: '7890000000017'}));

  expect(await screen.findByLabelText('Nome do produto')).toHaveDisplayValue('Gel da Casa');
});

describe('sending a draft', () => {
  const draftItem = {id: 'item-1', content: buildItemContent()};

  async function openSummary(draftItems = [draftItem]) {
    const standardGuidelines = ['Primeiro texto', 'Segundo texto'];
    const app = await renderClinic({
      draftItems,
      guidelines: ['Ana, ligue.', ...standardGuidelines],
      standardGuidelines,
    });
    clinicApi.submitItems.mockResolvedValue(buildVisit());
    await app.pressButton(/Marina E\./);
    await screen.findByRole('checkbox', {name: /Primeiro texto/});
    return app;
  }

  test('sends no guideline unless one is checked', async () => {
    const {pressButton} = await openSummary();

    await pressButton('Enviar 1 item');

    await screen.findByText('1 item enviado para Marina E.');
    expect(clinicApi.sendGuideline).not.toHaveBeenCalled();
  });

  test('sends the checked guideline', async () => {
    const {actor, pressButton} = await openSummary();
    await actor.press(screen.getByRole('checkbox', {name: /Segundo texto/}));

    await pressButton('Enviar 1 item e orientações');

    await screen.findByText('1 item enviado para Marina E.');
    expect(clinicApi.sendGuideline.mock.calls).toMatchObject([
      [expect.anything(), {visitId: VISIT_ID, body: 'Segundo texto'}],
    ]);
  });

  test('does not offer a text that was written for one patient', async () => {
    await openSummary();

    expect(screen.queryByText('Ana, ligue.')).not.toBeOnTheScreen();
  });

  test('has only the name of the patient as its title', async () => {
    await openSummary();

    expect(screen.getByRole('heading', {name: 'Marina E.'})).toBeOnTheScreen();
  });

  test('keeps a guideline checked after the visit is left', async () => {
    const {actor, pressButton} = await openSummary();
    await actor.press(screen.getByRole('checkbox', {name: /Segundo texto/}));

    await pressButton('Voltar');
    await pressButton(/Marina E\./);

    expect(await screen.findByRole('checkbox', {name: /Segundo texto/})).toBeChecked();
  });

  test('keeps a guideline checked after the item is edited', async () => {
    const {actor, pressButton} = await openSummary();
    await actor.press(screen.getByRole('checkbox', {name: /Segundo texto/}));

    await pressButton('Editar');
    await actor.paste(screen.getByLabelText('Lote'), 'B2');
    await pressButton('Revisar');

    expect(await screen.findByRole('checkbox', {name: /Segundo texto/})).toBeChecked();
  });

  test('returns to the code entry', async () => {
    const {pressButton} = await openSummary();

    await pressButton('Enviar 1 item');

    expect(await screen.findByRole('button', {name: 'Iniciar'})).toBeOnTheScreen();
  });

  test('stays in the visit while an item is half-filled', async () => {
    const {pressButton} = await openSummary([draftItem, {id: 'item-2', values: {productName: 'Toxi'}}]);

    await pressButton('Enviar 1 item');

    await screen.findByText('1 item enviado para Marina E.');
    expect(screen.getByRole('button', {name: 'Continuar'})).toBeOnTheScreen();
  });
});

describe('a correction that conflicts with another device', () => {
  async function submitConflictingCorrection() {
    const item = {id: 'item-1', visitId: VISIT_ID, ...buildItemContent(), status: 'pending', version: 1};
    const app = await renderClinic({visit: buildVisit({items: [item]})});
    await app.pressButton(/Marina E\./);
    await app.pressButton('Corrigir');
    await app.actor.paste(screen.getByDisplayValue(item.batch), 'B2');
    clinicApi.fetchVisit.mockResolvedValue(buildVisit({items: [{...item, batch: 'C3', version: 2}]}));
    clinicApi.correctItem.mockRejectedValueOnce(new ApiError({code: 'version_conflict'}));
    await app.pressButton('Enviar correção');
    await screen.findByText(/mudou enquanto você editava/);
    return app;
  }

  test('keeps the form', async () => {
    await submitConflictingCorrection();

    expect(screen.getByDisplayValue('B2')).toBeOnTheScreen();
  });

  test('prevails when it is sent again', async () => {
    const {pressButton} = await submitConflictingCorrection();

    await pressButton('Enviar correção');

    await screen.findByText('Correção enviada');
    expect(clinicApi.correctItem.mock.lastCall[2]).toMatchObject({batch: 'B2', expectedVersion: 2});
  });
});
