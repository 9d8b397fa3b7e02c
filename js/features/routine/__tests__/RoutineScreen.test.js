import {act, screen} from '@testing-library/react-native';
import {renderOfflineApp} from '../../../../dev/testing/renderApp';
import {buildDailyChecks, buildHomeProduct} from '../../../../dev/testing/routineFactories';
import {setFontScale} from '../../../../dev/testing/setFontScale';

const HOUR_MS = 3600000;
const serum = buildHomeProduct({name: 'Sérum Exemplo', startDate: '2026-06-01'});
const cream = buildHomeProduct({name: 'Creme Exemplo', startDate: '2026-06-01'});

async function openRoutine(records) {
  const app = await renderOfflineApp({records});
  await app.actor.press(screen.getByRole('tab', {name: /Rotina/}));
  return app;
}

function findCheckbox(product, isChecked) {
  return screen.findByRole('checkbox', {name: new RegExp(product.name), checked: isChecked});
}

// At 21:30 on 10 June in São Paulo, it is already 11 June in UTC.
beforeEach(() => jest.useFakeTimers({now: new Date('2026-06-10T21:30:00-03:00'), advanceTimers: true}));
afterEach(() => jest.useRealTimers());

test("a check at 21:30 belongs to the device's date", async () => {
  const {actor, readRecords} = await openRoutine({homeProducts: [serum]});

  await actor.press(await findCheckbox(serum, false));
  await findCheckbox(serum, true);

  expect(await readRecords('routineChecks')).toMatchObject([{day: '2026-06-10', slot: 'morning'}]);
});

test('a second tap unchecks', async () => {
  const routineChecks = buildDailyChecks(serum, '2026-06-10', 1);
  const {actor, readRecords} = await openRoutine({homeProducts: [serum], routineChecks});

  await actor.press(await findCheckbox(serum, true));
  await findCheckbox(serum, false);

  expect(await readRecords('routineChecks')).toMatchObject([{doneAt: null}]);
});

test('one tap completes a slot', async () => {
  const {actor} = await openRoutine({homeProducts: [serum, cream]});

  await actor.press(screen.getByRole('button', {name: 'Marcar tudo: Manhã'}));

  expect(await screen.findByText('Tudo feito por hoje')).toBeOnTheScreen();
});

test.each([
  [1, ['Marcar tudo', 'Creme Exemplo', 'Sérum Exemplo']],
  [2, ['Creme Exemplo', 'Sérum Exemplo', 'Marcar tudo']],
])('at a font scale of %d a slot has the order %j', async (fontScale, expectedTexts) => {
  setFontScale(fontScale);

  await openRoutine({homeProducts: [cream, serum]});

  expect(screen.getAllByText(/Marcar tudo|Exemplo/).map((text) => text.props.children)).toEqual(expectedTexts);
});

test('correcting a past day from the calendar repairs the streak', async () => {
  const routineChecks = buildDailyChecks(serum, '2026-06-01', 10).filter(({day}) => day !== '2026-06-02');
  const {actor} = await openRoutine({homeProducts: [serum], routineChecks});
  await actor.press(screen.getByRole('button', {name: 'Ver os últimos 30 dias'}));

  await actor.press(screen.getByRole('radio', {name: /, 2 de junho: 0 de 1/}));
  await actor.press(await findCheckbox(serum, false));

  expect(await screen.findByText('10 dias')).toBeOnTheScreen();
});

test('at midnight the screen moves to the new day, and yesterday is one tap away', async () => {
  const {actor} = await openRoutine({homeProducts: [serum], routineChecks: buildDailyChecks(serum, '2026-06-10', 1)});

  await act(() => jest.advanceTimersByTimeAsync(2.5 * HOUR_MS));
  await findCheckbox(serum, false);
  await actor.press(screen.getByRole('radio', {name: /10 de junho/}));

  expect(await findCheckbox(serum, true)).toBeOnTheScreen();
});

test('a failed save is reported, and the product stays unchecked', async () => {
  const {actor, services} = await openRoutine({homeProducts: [serum]});
  jest.spyOn(services.storage, 'setMany').mockRejectedValue(new Error('Disk full'));

  await actor.press(await findCheckbox(serum, false));

  expect(await screen.findByText(/Não foi possível salvar/)).toBeOnTheScreen();
  expect(await findCheckbox(serum, false)).toBeOnTheScreen();
});

test('with nothing due in 30 days, the percentage is a dash', async () => {
  await openRoutine({homeProducts: [buildHomeProduct({archivedAt: '2026-01-01'})]});

  expect(screen.getByTestId('consistency')).toHaveTextContent(/^–/);
});

test('the routine leads to its reminders', async () => {
  const {actor} = await openRoutine({homeProducts: [serum]});

  await actor.press(screen.getByRole('button', {name: /Lembretes da rotina/}));

  expect(await screen.findByRole('switch', {name: /Manhã/})).toBeOnTheScreen();
});

test('with every product archived, the routine offers to add one', async () => {
  await openRoutine({homeProducts: [{...serum, archivedAt: '2026-06-05'}]});

  expect(screen.getByRole('button', {name: /Adicionar produto/})).toBeOnTheScreen();
});
