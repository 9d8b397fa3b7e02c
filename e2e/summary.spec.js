import {randomUUID} from 'node:crypto';
import {buildApplication} from '../dev/testing/factories';
import {extractPageTexts, extractText} from '../dev/testing/pdfFiles';
import {getButton, getVisibleText, openTab, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';
import {addPhoto} from './support/photos';
import {readSharedFile} from './support/sharedFiles';

const DISCLAIMER = 'O Semblante não faz diagnósticos nem recomenda procedimentos.';

async function createPatient(server) {
  const account = await server.createAccount();
  await server.pushRecords(account, {
    applications: [
      buildApplication({productName: 'Hialurônico Lips', batch: 'L2291'}),
      buildApplication({type: 'toxin', productName: 'Toxina A 100', batch: 'C0O731', regionIds: ['glabella']}),
    ],
  });
  return account;
}

async function submitClinicItem(server, account, batch) {
  const clinic = await server.createClinic();
  const {code} = await server.sendRequest('POST', '/codes', {account});
  const {visitId} = await server.sendRequest('POST', '/clinic/codes/redeem', {account: clinic, body: {code}});
  const item = {id: randomUUID(), date: '2024-12-12', type: 'technology', productName: 'Laser', batch};
  await server.sendRequest('POST', '/clinic/items', {account: clinic, body: {visitId, items: [item]}});
}

test('acceptance check 11: the PDF lists the confirmed batches and the disclaimer', async ({server, openDevice}) => {
  const account = await createPatient(server);
  await submitClinicItem(server, account, 'PENDING1');
  const page = await openDevice(account);
  await openTab(page, 'Codex');
  await getVisibleText(page, '2 aplicações').waitFor();
  await page.context().setOffline(true);

  await pressButton(page, 'Exportar PDF');
  await pressButton(page, 'Compartilhar');

  const text = extractText((await readSharedFile(page)).bytes);
  expect(text).toMatch(/Hialurônico Lips Preenchedor · Acme L2291/);
  expect(text).toMatch(/Toxina A 100 Toxina · Acme C0O731/);
  expect(text).toContain(DISCLAIMER);
  expect(text).not.toContain('PENDING1');
});

test('offline, three taps show a new dermatologist an old filler and send a PDF without private notes', async ({
  server,
  openDevice,
}) => {
  const account = await server.createAccount();
  const toxins = Array.from({length: 12}, (_, index) =>
    buildApplication({type: 'toxin', productName: `Toxina ${index}`, regionIds: ['glabella']}),
  );
  const filler = buildApplication({date: '2021-03-02', regionIds: ['chin'], batch: 'VB20A7', notes: 'Segredo'});
  await server.pushRecords(account, {applications: [...toxins, filler]});
  const page = await openDevice(account);
  await getVisibleText(page, /^Toxina \d/)
    .first()
    .waitFor();
  await page.context().setOffline(true);
  const fillerFacts = /Example Filler.*Queixo.*02\/03\/2021.*VB20A7/s;

  await openTab(page, 'Codex');
  await expect(getButton(page, /Example Filler/)).toHaveText(fillerFacts);
  await pressButton(page, 'Exportar PDF');
  await pressButton(page, 'Compartilhar');

  const {bytes} = await readSharedFile(page);
  expect(extractPageTexts(bytes)[0]).toMatch(fillerFacts);
  expect(extractText(bytes)).not.toContain('Segredo');
});

test('the Codex is shared as JSON', async ({server, openDevice}) => {
  const page = await openDevice(await createPatient(server));
  await openTab(page, 'Codex');
  await getVisibleText(page, '2 aplicações').waitFor();

  await pressButton(page, 'Exportar JSON');
  await pressButton(page, 'Compartilhar');

  expect(JSON.parse((await readSharedFile(page)).bytes)).toMatchObject({
    formatVersion: 1,
    disclaimer: expect.stringContaining(DISCLAIMER),
    totalsByType: {filler: 1, toxin: 1},
  });
});

test('the PDF has the photos when the user includes them', async ({server, openDevice}) => {
  const page = await openDevice(await createPatient(server));
  await page.getByRole('button', {name: 'Hialurônico Lips'}).click();
  const upload = page.waitForResponse((response) => response.request().method() === 'PUT' && response.ok());
  await addPhoto(page, 'Antes');
  await upload;
  await pressButton(page, 'Voltar');
  await openTab(page, 'Codex');
  await pressButton(page, 'Exportar PDF');

  await page.getByRole('checkbox', {name: 'Fotos (1)'}).click();
  await pressButton(page, 'Compartilhar');

  expect((await readSharedFile(page)).bytes.includes('/DCTDecode')).toBe(true);
});
