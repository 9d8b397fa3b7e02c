import {screen} from '@testing-library/react-native';
import {buildApplication} from '../../../../dev/testing/factories';
import {renderOfflineApp} from '../../../../dev/testing/renderApp';

async function openFilledForm() {
  const app = await renderOfflineApp();
  await app.actor.press(screen.getByRole('button', {name: 'Adicionar aplicação'}));
  await app.actor.press(screen.getByRole('radio', {name: 'Tecnologia'}));
  await app.actor.paste(screen.getByLabelText('Nome do produto'), 'Laser');
  return app;
}

test('an amount with a decimal comma is stored as a number', async () => {
  const {actor, readRecords} = await openFilledForm();
  await actor.paste(screen.getByLabelText('Quantidade'), '1,5');

  await actor.press(screen.getByRole('button', {name: 'Salvar aplicação'}));
  await screen.findByText('Aplicação salva');

  expect(await readRecords('applications')).toMatchObject([{amount: 1.5}]);
});

test('"save and add another" keeps only the date and the professional', async () => {
  const {actor} = await openFilledForm();
  await actor.paste(screen.getByLabelText('Data'), '05/04/2024');
  await actor.paste(screen.getByLabelText('Profissional'), 'Dra. Exemplo');

  await actor.press(screen.getByRole('button', {name: 'Salvar e adicionar outra'}));
  await screen.findByText('Salvo: Laser, 05/04/2024');

  const values = ['Data', 'Profissional', 'Nome do produto'].map((label) => screen.getByLabelText(label).props.value);
  expect(values).toEqual(['05/04/2024', 'Dra. Exemplo', '']);
});

test('the unused form after "save and add another" closes without a second application', async () => {
  const {actor, readRecords} = await openFilledForm();
  await actor.press(screen.getByRole('button', {name: 'Salvar e adicionar outra'}));

  await actor.press(await screen.findByRole('button', {name: 'Concluir'}));

  expect(await screen.findByRole('heading', {name: 'Histórico'})).toBeOnTheScreen();
  expect(await readRecords('applications')).toHaveLength(1);
});

test('a failed save shows an error and keeps what was typed', async () => {
  const {actor, services} = await openFilledForm();
  jest.spyOn(services.storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));

  await actor.press(screen.getByRole('button', {name: 'Salvar aplicação'}));

  expect(await screen.findByText('Algo deu errado. Tente de novo.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Nome do produto')).toHaveDisplayValue('Laser');
});

test('leaving a changed form asks first', async () => {
  const {actor} = await openFilledForm();

  await actor.press(screen.getByRole('button', {name: 'Fechar'}));

  expect(await screen.findByText('Descartar alterações?')).toBeOnTheScreen();
});

test('the calendar fills the date field', async () => {
  const {actor} = await openFilledForm();

  await actor.press(screen.getByRole('button', {name: 'Abrir calendário: Validade'}));
  await actor.paste(screen.getByLabelText('YYYY-MM-DD'), '2027-03-01');
  await actor.press(screen.getByRole('button', {name: 'Concluir'}));

  expect(screen.getByLabelText('Validade')).toHaveDisplayValue('01/03/2027');
});

test('the expiry shows as the same day in the detail and in the form', async () => {
  const {actor} = await renderOfflineApp({records: {applications: [buildApplication({expiryDate: '2027-03-01'})]}});

  await actor.press(screen.getByText('Example Filler'));
  expect(screen.getByText('01/03/2027')).toBeOnTheScreen();
  await actor.press(screen.getByRole('button', {name: 'Editar'}));

  expect(screen.getByLabelText('Validade')).toHaveDisplayValue('01/03/2027');
});

describe('the form after "save and add another"', () => {
  async function openFollowUpForm() {
    const {actor} = await openFilledForm();
    await actor.paste(screen.getByLabelText('Data'), '05/04/2024');
    await actor.press(screen.getByRole('button', {name: 'Salvar e adicionar outra'}));
    await screen.findByText('Salvo: Laser, 05/04/2024');
    return actor;
  }

  test('states the kept date', async () => {
    await openFollowUpForm();

    expect(screen.getByText('Data mantida: 05/04/2024')).toBeOnTheScreen();
  });

  test('states a changed date as the current one', async () => {
    const actor = await openFollowUpForm();

    await actor.paste(screen.getByLabelText('Data'), '06/04/2024');

    expect(screen.getByText('Data: 06/04/2024')).toBeOnTheScreen();
  });
});

test("the amount's iOS keypad has a button in the app's language", async () => {
  await openFilledForm();

  expect(screen.getByLabelText('Quantidade')).toHaveProp('inputAccessoryViewButtonLabel', 'Concluir');
});

test.each(['Data', 'Validade'])('the field %s does not autocorrect a month name', async (label) => {
  await openFilledForm();

  expect(screen.getByLabelText(label)).toHaveProp('autoCorrect', false);
});
