import {randomUUID} from 'node:crypto';
import {screen, waitFor} from '@testing-library/react-native';
import {createFakeServices} from '../../../../dev/fakes/createFakeServices';
import {buildApplication} from '../../../../dev/testing/factories';
import {extractText, readFont} from '../../../../dev/testing/pdfFiles';
import {renderOfflineApp} from '../../../../dev/testing/renderApp';
import {buildHomeProduct} from '../../../../dev/testing/routineFactories';

const APPLICATIONS_WITH_NOTES = [
  buildApplication({notes: 'Secret one'}),
  buildApplication({source: 'clinic', clinicName: 'Clínica Exemplo', notes: 'Public', patientNote: 'Secret two'}),
];

/** Opens the Codex, and returns the user's actions on it. */
async function renderSummary(records, services = createFakeServices({readFont})) {
  const {actor} = await renderOfflineApp({records, services});
  await actor.press(screen.getByRole('tab', {name: 'Codex'}));
  const {sharedFiles, storedFiles} = services.exportFiles;
  const press = (name, role = 'button') => actor.press(screen.getByRole(role, {name}));

  async function shareText() {
    await waitFor(() => expect(screen.getByRole('button', {name: 'Compartilhar'})).toBeEnabled());
    await press('Compartilhar');
    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    const [{content, encoding}] = sharedFiles;
    return encoding === 'base64' ? extractText(Buffer.from(content, encoding)) : content;
  }

  return {press, shareText, storedFiles};
}

test('the Codex lists the confirmed batches only', async () => {
  await renderSummary({
    applications: ['confirmed', 'pending', 'rejected'].map((status) =>
      buildApplication({source: 'clinic', status, batch: `batch-${status}`}),
    ),
  });

  expect(screen.getAllByText(/^batch-/).map((text) => text.props.children)).toEqual(['batch-confirmed']);
});

test('the Codex lists the home products in use only', async () => {
  await renderSummary({homeProducts: [buildHomeProduct(), buildHomeProduct({name: 'Old', archivedAt: '2025-01-01'})]});

  expect(screen.getAllByText(/^(Example Serum|Old)$/).map((text) => text.props.children)).toEqual(['Example Serum']);
});

describe.each(['Exportar PDF', 'Exportar JSON'])('%s', (exportLabel) => {
  test("has the clinic's notes and no private note by default", async () => {
    const {press, shareText} = await renderSummary({applications: APPLICATIONS_WITH_NOTES});

    await press(exportLabel);

    expect((await shareText()).match(/Public|Secret/g)).toEqual(['Public']);
  });

  test('has the private notes when the user includes them', async () => {
    const {press, shareText} = await renderSummary({applications: APPLICATIONS_WITH_NOTES});
    await press(exportLabel);

    await press(/Minhas anotações/, 'checkbox');

    expect((await shareText()).match(/Secret/g)).toHaveLength(2);
  });
});

test('the JSON file is removed after sharing', async () => {
  const {press, shareText, storedFiles} = await renderSummary({});
  await press('Exportar JSON');

  await shareText();

  expect(storedFiles.size).toBe(0);
});

test('the PDF file is removed when its screen closes', async () => {
  const {press, storedFiles} = await renderSummary({});
  await press('Exportar PDF');
  await screen.findByLabelText(/^Prévia do PDF/);

  await press('Voltar');

  await waitFor(() => expect(storedFiles.size).toBe(0));
});

test('a failed export can be repeated', async () => {
  const services = createFakeServices({readFont});
  jest.spyOn(services.exportFiles, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  const {press} = await renderSummary({}, services);
  await press('Exportar PDF');
  await screen.findByText('Não foi possível criar o PDF');

  await press('Tentar de novo');

  expect(await screen.findByLabelText(/^Prévia do PDF/)).toBeOnTheScreen();
});

test('a photo that is unavailable offline is reported on the screen and in the PDF', async () => {
  const application = buildApplication();
  const {createdAt, updatedAt} = application;
  const photo = {id: randomUUID(), applicationId: application.id, kind: 'before', createdAt, updatedAt};
  const {press, shareText} = await renderSummary({
    applications: [application],
    photos: [{...photo, uploadedAt: createdAt}],
  });
  await press('Exportar PDF');

  await press(/Fotos \(1\)/, 'checkbox');

  expect(await shareText()).toContain('Antes Foto indisponível');
  expect(screen.getByText(/^1 foto ficou de fora/)).toBeOnTheScreen();
});
