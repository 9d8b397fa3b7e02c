import {screen} from '@testing-library/react-native';
import {buildApplication} from '../../../../dev/testing/factories';
import {renderOfflineApp} from '../../../../dev/testing/renderApp';

const CLINIC_FIELDS = {
  source: 'clinic',
  clinicName: 'Clínica Aurora',
  clinicRegistryNumber: 'CNES 1',
  visitId: 'visit',
};

async function openReview(itemCount) {
  const applications = Array.from({length: itemCount}, () =>
    buildApplication({...CLINIC_FIELDS, status: 'pending', version: 1}),
  );
  const app = await renderOfflineApp({records: {applications}});
  await app.actor.press(screen.getByRole('button', {name: /para revisar/}));
  return app;
}

test('a reject reason typed for one item does not appear for another', async () => {
  const {actor} = await openReview(2);
  await actor.press(screen.getAllByRole('button', {name: 'Recusar'})[0]);
  await actor.paste(screen.getByLabelText('Motivo (a clínica verá)'), 'Lote errado');
  await actor.press(screen.getByRole('button', {name: 'Cancelar'}));

  await actor.press(screen.getAllByRole('button', {name: 'Recusar'})[1]);

  expect(screen.getByLabelText('Motivo (a clínica verá)')).toHaveDisplayValue('');
});

test('a long review mounts only its first cards', async () => {
  await openReview(200);

  expect(screen.getAllByRole('button', {name: 'Confirmar'}).length).toBeLessThan(50);
});

test('offline, the review says that it needs a connection', async () => {
  await openReview(1);

  expect(screen.getByText('Você está offline. Conecte-se para confirmar ou recusar.')).toBeOnTheScreen();
});

test('a private note is saved offline', async () => {
  const {actor, readRecords} = await openReview(1);
  await actor.press(screen.getByRole('button', {name: 'Anotar'}));
  await actor.paste(screen.getByLabelText('Sua nota'), ' Doeu pouco ');

  await actor.press(screen.getByRole('button', {name: 'Salvar'}));

  await screen.findByText('Nota salva');
  expect(await readRecords('applications')).toMatchObject([{status: 'pending', patientNote: 'Doeu pouco'}]);
});
