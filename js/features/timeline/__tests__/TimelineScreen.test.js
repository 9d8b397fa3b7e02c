import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../../dev/fakes/createFakeServices';
import {buildApplication, buildUser} from '../../../../dev/testing/factories';
import {openStore, renderApp, renderOfflineApp} from '../../../../dev/testing/renderApp';

function renderTimeline(applications) {
  return renderOfflineApp({records: {applications}});
}

test('applications are grouped by month, newest first', async () => {
  await renderTimeline([
    buildApplication({date: '2019-01-01', datePrecision: 'year'}),
    buildApplication({date: '2024-12-01'}),
    buildApplication({date: '2024-03-31'}),
  ]);

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Histórico',
    'Dezembro de 2024',
    'Março de 2024',
    '2019 · mês não informado',
  ]);
});

test('the type filter hides the other types', async () => {
  const {actor} = await renderTimeline([
    buildApplication(),
    buildApplication({type: 'toxin', productName: 'Example Toxin'}),
  ]);

  await actor.press(screen.getByRole('radio', {name: 'Toxina'}));

  expect(screen.getAllByText(/^Example/).map((text) => text.props.children)).toEqual(['Example Toxin']);
});

test('a new application shows even when another type was filtered', async () => {
  const {actor} = await renderTimeline([buildApplication({type: 'toxin'})]);
  await actor.press(screen.getByRole('radio', {name: 'Toxina'}));

  await actor.press(screen.getByRole('button', {name: /Adicionar$/}));
  await actor.press(screen.getByRole('radio', {name: 'Tecnologia'}));
  await actor.paste(screen.getByLabelText('Nome do produto'), 'Laser');
  await actor.press(screen.getByRole('button', {name: 'Salvar aplicação'}));

  expect(await screen.findByText('Laser')).toBeOnTheScreen();
});

test('with 2,000 applications only the visible rows are mounted', async () => {
  await renderTimeline(Array.from({length: 2000}, () => buildApplication()));

  expect(screen.getAllByText('Example Filler').length).toBeLessThan(30);
});

test('an application after its expiry is flagged', async () => {
  await renderTimeline([buildApplication({expiryDate: '2024-01-01'})]);

  expect(screen.getByText('Aplicado após a validade')).toBeOnTheScreen();
});

test('a search says when only an unreviewed item has the batch', async () => {
  const {actor} = await renderTimeline([
    buildApplication(),
    buildApplication({batch: 'C7731', status: 'pending', source: 'clinic'}),
  ]);

  await actor.press(screen.getByRole('button', {name: 'Buscar'}));
  await actor.paste(screen.getByLabelText('Buscar no histórico'), 'c-7731');

  expect(screen.getByText(/ainda não revisado/)).toBeOnTheScreen();
});

test('a search warns while this device has not pulled the history', async () => {
  const [services, user] = [createFakeServices(), buildUser()];
  await (await openStore(services, user)).saveRecord('applications', buildApplication());
  services.network.setOffline(true);
  const {actor} = await renderApp({services, account: {user}});

  await actor.press(screen.getByRole('button', {name: 'Buscar'}));

  expect(screen.getByText(/Seu histórico ainda não foi baixado/)).toBeOnTheScreen();
});
