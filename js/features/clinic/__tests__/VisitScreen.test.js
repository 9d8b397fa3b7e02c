import {screen} from '@testing-library/react-native';
import {buildItemContent} from '../../../../dev/testing/createVisitDriver';
import * as clinicApi from '../../../api/clinic';
import {buildVisit, renderClinic, VISIT_ID} from './renderClinic';

jest.mock('../../../api/clinic');

describe('a draft', () => {
  const draftItem = {id: 'item-1', content: buildItemContent()};

  test('that exceeds the item limit of its visit can be moved', async () => {
    const items = Array.from({length: 50}, (_, index) => ({id: `${index}`, ...draftItem.content, status: 'pending'}));
    const {pressButton} = await renderClinic({visit: buildVisit({items}), draftItems: [draftItem]});
    await pressButton(/1 item não enviado/);

    await pressButton('Mover rascunho');

    expect(await screen.findByText(/não tem outro atendimento aberto/)).toBeOnTheScreen();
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
