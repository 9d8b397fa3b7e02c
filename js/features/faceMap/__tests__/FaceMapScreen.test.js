import {screen} from '@testing-library/react-native';
import {buildApplication} from '../../../../dev/testing/factories';
import {renderOfflineApp} from '../../../../dev/testing/renderApp';
import {getToday} from '../../../domain/calendarDates';

async function renderMap(applications) {
  const {actor} = await renderOfflineApp({records: {applications}});
  await actor.press(screen.getByRole('tab', {name: 'Mapa'}));
  return actor;
}

const queryRegionRow = (name) => screen.queryByRole('button', {name});

test('pending and rejected items are not counted', async () => {
  await renderMap([
    buildApplication(),
    buildApplication({source: 'clinic', status: 'pending'}),
    buildApplication({source: 'clinic', status: 'rejected'}),
  ]);

  expect(queryRegionRow(/Lábio superior/)).toHaveTextContent(/1 aplicação/);
});

test('the last 12 months leave out an older application', async () => {
  const actor = await renderMap([
    buildApplication({date: '2020-01-01', regionIds: ['chin']}),
    buildApplication({date: getToday()}),
  ]);

  await actor.press(screen.getByRole('button', {name: /^Período/}));
  await actor.press(screen.getByRole('radio', {name: 'Últimos 12 meses'}));

  expect(queryRegionRow(/Queixo/)).toBeNull();
  expect(queryRegionRow(/Lábio superior/)).toBeOnTheScreen();
});

test('the type filter leaves out the other types', async () => {
  const actor = await renderMap([buildApplication()]);

  await actor.press(screen.getByRole('radio', {name: 'Toxina'}));

  expect(queryRegionRow(/Lábio superior/)).toBeNull();
});

test('an off-map region is listed with its approximate date', async () => {
  await renderMap([buildApplication({regionIds: ['hands'], date: '2021-03-01', datePrecision: 'month'})]);

  expect(queryRegionRow(/Mãos/)).toHaveTextContent(/março de 2021/);
});

test.each([
  ['its own amount', {glabella: 20, forehead: 10}, /20 U/],
  ['that the amount is a total', null, /30 U no total, em 2 regiões/],
])("a region's application shows %s", async (description, regionAmounts, expectedText) => {
  const actor = await renderMap([
    buildApplication({amount: 30, unit: 'U', regionIds: ['glabella', 'forehead'], regionAmounts}),
  ]);

  await actor.press(queryRegionRow(/Glabela/));

  expect(screen.getByRole('button', {name: /Example Filler/})).toHaveTextContent(expectedText);
});

test('a region with many applications mounts them one page at a time', async () => {
  const actor = await renderMap(Array.from({length: 100}, () => buildApplication()));
  await actor.press(queryRegionRow(/Lábio superior/));

  await actor.press(screen.getByRole('button', {name: 'Mostrar mais 30'}));

  expect(screen.getAllByText('Example Filler')).toHaveLength(36);
});
