import {randomUUID} from 'node:crypto';
import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {createFakeServices} from '../../../../dev/fakes/createFakeServices';
import {buildApplication} from '../../../../dev/testing/factories';
import {extractText, readFont} from '../../../../dev/testing/pdfFiles';
import {renderOfflineApp} from '../../../../dev/testing/renderApp';
import {buildHomeProduct} from '../../../../dev/testing/routineFactories';
import {setFontScale} from '../../../../dev/testing/setFontScale';
import {FaceDiagram} from '../../../components/face/FaceDiagram';
import {Bar} from '../Bar';
import {SummaryScreen} from '../SummaryScreen';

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

test.each([
  [1, 1],
  [2, 0],
])('at a font scale of %d the Codex has %d faces and bars', async (fontScale, count) => {
  setFontScale(fontScale);

  await renderSummary({applications: [buildApplication()]});

  const summary = screen.UNSAFE_getByType(SummaryScreen);
  expect([FaceDiagram, Bar].map((type) => summary.findAllByType(type).length)).toEqual([count, count]);
});

test('the notice of pending items opens the review', async () => {
  await renderSummary({applications: [buildApplication({source: 'clinic', status: 'pending', visitId: randomUUID()})]});

  pressControl(/só entra no Codex/);

  expect(await screen.findByRole('heading', {name: 'Revisar envios'})).toBeOnTheScreen();
});

test('the notice of a pending correction does not say that its application is left out', async () => {
  await renderSummary({applications: [buildApplication({source: 'clinic', correctionStatus: 'pending'})]});

  expect(screen.getByText(/^1 correção de clínica/)).not.toHaveTextContent(/item/);
});

test('the PDF counts the pending items and corrections, and has none of their content', async () => {
  const correction = {productName: 'Unreviewed', batch: 'Unreviewed'};
  const exportFiles = await renderSummary({
    applications: [
      buildApplication({source: 'clinic', status: 'pending', ...correction}),
      buildApplication({source: 'clinic', status: 'rejected', correctionStatus: 'pending', correction}),
      buildApplication({source: 'clinic', status: 'rejected', ...correction}),
      buildApplication({source: 'clinic', correctionStatus: 'pending', correction}),
    ],
  });

  await prepareExport('Exportar PDF');

  const text = await shareText(exportFiles);
  expect(text.match(/\d \S+ de clínica aguardam?|Unreviewed/g)).toEqual([
    '2 itens de clínica aguardam',
    '1 correção de clínica aguarda',
  ]);
});

test('the PDF mentions no review when nothing is pending', async () => {
  const exportFiles = await renderSummary({applications: APPLICATIONS_WITH_NOTES});

  await prepareExport('Exportar PDF');

  expect(await shareText(exportFiles)).not.toContain('aguarda');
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
