import {act, screen, waitFor} from '@testing-library/react-native';
import {createFakeServices} from '../../../../dev/fakes/createFakeServices';
import {buildItemContent} from '../../../../dev/testing/createVisitDriver';
import {ApiError} from '../../../api/ApiError';
import * as clinicApi from '../../../api/clinic';
import {buildVisit, renderClinic} from './renderClinic';

jest.mock('../../../api/clinic');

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
});
