import {randomUUID} from 'node:crypto';
import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {createFakeServices} from '../../../../dev/fakes/createFakeServices';
import {buildApplication} from '../../../../dev/testing/factories';
import {extractText, readFont} from '../../../../dev/testing/pdfFiles';
import {renderOfflineApp} from '../../../../dev/testing/renderApp';
import {buildHomeProduct} from '../../../../dev/testing/routineFactories';

const APPLICATIONS_WITH_NOTES = [
  buildApplication({notes: 'Secret one'}),
  buildApplication({source: 'clinic', clinicName: 'Clínica Exemplo', notes: 'Public', patientNote: 'Secret two'}),
];

/** Opens the Codex, and returns the fake of the exported files. */
async function renderSummary(records, services = createFakeServices({readFont})) {
  const {actor} = await renderOfflineApp({records, services});
  await actor.press(screen.getByRole('tab', {name: 'Codex'}));
  return services.exportFiles;
}

/** Synchronous, so that the PDF's progress updates the screen only within the `waitFor` that follows. */
function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
}

/** Presses a control that starts an export or changes its content, and waits until the export can be shared. */
async function prepareExport(name, role) {
  pressControl(name, role);
  await waitFor(() => expect(screen.getByRole('button', {name: 'Compartilhar'})).toBeEnabled());
}

async function shareText({sharedFiles}) {
  await userEvent.press(screen.getByRole('button', {name: 'Compartilhar'}));
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  const [{content, encoding}] = sharedFiles;
  return encoding === 'base64' ? extractText(Buffer.from(content, encoding)) : content;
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

test("a product's applications show the clinic's notes and no private note", async () => {
  await renderSummary({applications: APPLICATIONS_WITH_NOTES});

  pressControl(/Example Filler/);

  expect(screen.getAllByText(/Public|Secret/).map((text) => text.props.children)).toEqual(['Public']);
});

test('the notice of pending items opens the review', async () => {
  await renderSummary({applications: [buildApplication({source: 'clinic', status: 'pending', visitId: randomUUID()})]});

  pressControl(/só entra no Codex/);

  expect(await screen.findByRole('heading', {name: 'Revisar envios'})).toBeOnTheScreen();
});

describe.each(['Exportar PDF', 'Exportar JSON'])('%s', (exportLabel) => {
  test("has the clinic's notes and no private note by default", async () => {
    const exportFiles = await renderSummary({applications: APPLICATIONS_WITH_NOTES});

    await prepareExport(exportLabel);

    expect((await shareText(exportFiles)).match(/Public|Secret/g)).toEqual(['Public']);
  });

  test('has the private notes when the user includes them', async () => {
    const exportFiles = await renderSummary({applications: APPLICATIONS_WITH_NOTES});
    await prepareExport(exportLabel);

    await prepareExport(/Minhas anotações/, 'checkbox');

    expect((await shareText(exportFiles)).match(/Secret/g)).toHaveLength(2);
  });
});

test('the JSON file is removed after sharing', async () => {
  const exportFiles = await renderSummary({});
  await prepareExport('Exportar JSON');

  await shareText(exportFiles);

  expect(exportFiles.storedFiles.size).toBe(0);
});

test('the PDF file is removed when its screen closes', async () => {
  const exportFiles = await renderSummary({});
  await prepareExport('Exportar PDF');

  pressControl('Voltar');

  await waitFor(() => expect(exportFiles.storedFiles.size).toBe(0));
});

test('a failed export can be repeated', async () => {
  const services = createFakeServices({readFont});
  jest.spyOn(services.exportFiles, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await renderSummary({}, services);
  pressControl('Exportar PDF');
  await screen.findByText('O PDF não foi criado');

  pressControl('Tentar de novo');

  expect(await screen.findByLabelText(/^Prévia do PDF/)).toBeOnTheScreen();
});

test('a photo that is unavailable offline is reported on the screen and in the PDF', async () => {
  const application = buildApplication();
  const {createdAt, updatedAt} = application;
  const photo = {id: randomUUID(), applicationId: application.id, kind: 'before', createdAt, updatedAt};
  const exportFiles = await renderSummary({
    applications: [application],
    photos: [{...photo, uploadedAt: createdAt}],
  });
  await prepareExport('Exportar PDF');

  await prepareExport(/Fotos \(1\)/, 'checkbox');

  expect(await shareText(exportFiles)).toContain('Antes Foto indisponível');
  expect(screen.getByText(/^1 foto ficou de fora/)).toBeOnTheScreen();
});
