import {act, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../../dev/fakes/createFakeServices';
import {buildItemContent} from '../../../../dev/testing/createVisitDriver';
import * as clinicApi from '../../../api/clinic';
import {getToday} from '../../../domain/calendarDates';
import {createAccountStorage} from '../../../store/createAccountStorage';
import {buildVisit, CLINIC_USER, renderClinic, VISIT_ID} from './renderClinic';

jest.mock('../../../api/clinic');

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

describe('a draft', () => {
  const draftItem = {id: 'item-1', content: buildItemContent()};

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
