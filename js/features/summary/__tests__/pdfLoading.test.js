const mockEvaluatedNames = [];

jest.mock('pdf-lib', () => {
  mockEvaluatedNames.push('pdf-lib');
  return jest.requireActual('pdf-lib');
});
jest.mock('@pdf-lib/fontkit', () => {
  mockEvaluatedNames.push('@pdf-lib/fontkit');
  return {};
});

test('the PDF libraries are evaluated with the PDF code, and not with the app', () => {
  require('../../../App');
  expect(mockEvaluatedNames).toEqual([]);

  require('../pdf/createSummaryPdf');
  expect(mockEvaluatedNames.sort()).toEqual(['@pdf-lib/fontkit', 'pdf-lib']);
});
