import {buildApplication} from '../../../../../dev/testing/factories';
import {extractPageTexts, extractText, readFont} from '../../../../../dev/testing/pdfFiles';
import {buildHomeProduct} from '../../../../../dev/testing/routineFactories';
import {REGION_IDS} from '../../../../domain/regions';
import {createI18n} from '../../../../locales/createI18n';
import {createSummaryPdf} from '../createSummaryPdf';

const DISCLAIMER = 'O Semblante não faz diagnósticos nem recomenda procedimentos.';

async function createPdf(content, {language = 'pt-BR', ...options} = {}) {
  const {base64} = await createSummaryPdf(
    {patientName: 'Marina Exemplo', history: [], homeProducts: [], ...content},
    {t: createI18n(language).t, language, readFont, ...options},
  );
  return Buffer.from(base64, 'base64');
}

/** Returns the text from the title of the applications table on. */
async function extractTableText(history) {
  return extractText(await createPdf({history})).split('Todas as aplicações')[1];
}

function extractApplicationText(overrides) {
  return extractTableText([buildApplication(overrides)]);
}

function buildHistory(applicationCount) {
  return Array.from({length: applicationCount}, (_, index) => buildApplication({batch: `B${index}X`}));
}

test('an empty history gives one page that says so', async () => {
  expect(extractPageTexts(await createPdf({}))).toEqual([expect.stringContaining('Nenhuma aplicação')]);
});

test('the first page has a filler that is older than 100 toxin applications', async () => {
  const toxins = Array.from({length: 100}, (_, index) => buildApplication({type: 'toxin', productName: `T${index}`}));
  const filler = buildApplication({date: '2015-03-02', regionIds: ['chin']});

  const [firstPage] = extractPageTexts(await createPdf({history: [...toxins, filler]}));

  expect(firstPage).toMatch(/Example Filler\s+Preenchedor · Acme\s+Queixo\s+02\/03\/2015\s+1 aplicação\s+L2291/);
});

test('the counts by region include a region that the face does not draw', async () => {
  const text = extractText(await createPdf({history: [buildApplication({regionIds: ['hands']})]}));

  expect(text).toContain('Aplicações por região 1 Mãos');
});

test("a row has every field of a clinic's application", async () => {
  const text = await extractApplicationText({
    registrationNumber: '80000000000',
    professional: 'Dra. Exemplo',
    source: 'clinic',
    clinicName: 'Clínica Exemplo',
    notes: 'Retorno marcado',
  });

  expect(text).toContain(
    '12/12/2024 Example Filler Preenchedor · Acme ANVISA 80000000000 L2291 Val. 01/03/2027 1,5 mL Lábio superior ' +
      'Dra. Exemplo Registrado por Clínica Exemplo Observações da clínica: Retorno marcado',
  );
});

test.each([
  ['the expiry flag', {expiryDate: '2024-01-01'}, 'Aplicado após a validade'],
  ['an approximate date', {date: '2021-03-01', datePrecision: 'month'}, 'março de 2021 Example Filler'],
  ['an unknown product', {productName: '', isProductUnknown: true}, 'Produto não lembrado'],
  [
    'amounts by region',
    {amount: 30, unit: 'U', regionIds: ['glabella', 'forehead'], regionAmounts: {glabella: 20, forehead: 10}},
    '30 U Testa: 10 U Glabela: 20 U',
  ],
])('a row shows %s', async (description, overrides, expectedText) => {
  expect(await extractApplicationText(overrides)).toContain(expectedText);
});

test.each([
  ['an emoji', 'Adorei ❤️ muito 😀', 'Adorei [?] muito [?]'],
  ['a line break and a tab', 'um\r\ndois\ttrês', 'um dois três'],
  ['mathematical signs', '≥ 2 dias, 5 μg', '≥ 2 dias, 5 µg'],
  ['decomposed accents', 'aplicação'.normalize('NFD'), 'aplicação'],
  ['letter pairs that have ligatures', 'ficou flácido, offline', 'ficou flácido, offline'],
  ['an accent that the font lacks', 'Nguyễn', 'Nguyen'],
  ['PDF and template syntax', ') Tj (\\ {{count}} $t(common.add)', ') Tj (\\ {{count}} $t(common.add)'],
])('a note with %s is readable', async (description, notes, expectedText) => {
  expect(await extractApplicationText({notes})).toContain(`Anotação pessoal: ${expectedText}`);
});

test('a batch keeps its characters', async () => {
  expect(await extractApplicationText({batch: 'fi-0O/1l->Ç'})).toContain('fi-0O/1l->Ç');
});

test('a missing character is explained', async () => {
  expect(await extractApplicationText({batch: '批1'})).toContain('[?] indica um caractere');
});

test('a row that is taller than a page loses no text', async () => {
  const notes = Array.from({length: 200}, (_, index) => `N${index}X`);

  const text = await extractApplicationText({
    notes: notes.join('\n'),
    regionIds: REGION_IDS,
    productName: 'P\n'.repeat(100),
  });

  expect([text.match(/N\d+X/g), text.match(/\bP(?= )/g).length]).toEqual([notes, 100]);
});

test('a long history lists each application once, in order', async () => {
  const history = buildHistory(300);

  const text = await extractTableText(history);

  expect(text.match(/B\d+X/g)).toEqual(history.map(({batch}) => batch));
});

test('every page has the table header, the patient, the disclaimer and its number', async () => {
  const pages = extractPageTexts(await createPdf({history: buildHistory(45)}));

  expect(pages).toHaveLength(3);
  pages.forEach((page, index) => {
    for (const text of ['Lote e validade', 'Marina Exemplo', DISCLAIMER, `Página ${index + 1} de 3`]) {
      expect(page).toContain(text);
    }
  });
});

test('the current routine precedes the applications, and the product history follows them', async () => {
  const homeProducts = [buildHomeProduct({name: 'Old Cream', archivedAt: '2025-02-01'}), buildHomeProduct()];

  const text = extractText(await createPdf({homeProducts, history: buildHistory(1)}));

  expect(text).toMatch(/Rotina atual.*Example Serum.*B0X.*Produtos já usados.*Old Cream.*01\/12\/2024 a 01\/02\/2025/);
});

test('the PDF is in the language of the app', async () => {
  expect(extractText(await createPdf({history: buildHistory(1)}, {language: 'en'}))).toContain('Page 1 of 1');
});

test('an aborted signal stops the export', async () => {
  await expect(createPdf({history: buildHistory(1)}, {signal: {aborted: true}})).rejects.toThrow('aborted');
});
