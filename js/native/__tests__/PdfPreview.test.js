import {render} from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import {PdfPreview} from '../PdfPreview';

jest.mock('react-native-pdf', () => jest.fn(() => null));

test('the viewer gets the local file without a cached copy, fitted to the width', () => {
  const onError = jest.fn();

  render(<PdfPreview uri="file:///cache/codex.pdf" onError={onError} />);

  expect(Pdf.mock.lastCall[0]).toEqual(
    expect.objectContaining({source: {uri: 'file:///cache/codex.pdf'}, fitPolicy: 0, onError}),
  );
});
