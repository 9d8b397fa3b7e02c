import {keepLocalCopy, pick} from '@react-native-documents/picker';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {documentPicker} from '../documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({fs: {readFile: jest.fn(), stat: jest.fn(), unlink: jest.fn()}}));

const {fs} = ReactNativeBlobUtil;
const selectTextFile = () => documentPicker.selectTextFile({maxByteCount: 100});

beforeEach(() => {
  jest.resetAllMocks();
  pick.mockResolvedValue([{uri: 'content://downloads/1', name: 'dados (1).json', size: null}]);
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///app%20cache/abc/document'}]);
  fs.stat.mockResolvedValue({size: 100});
  fs.readFile.mockResolvedValue('{}');
});

test('reads a cached copy of the selected file as UTF-8', async () => {
  expect(await selectTextFile()).toEqual({name: 'dados (1).json', text: '{}'});
  expect(keepLocalCopy).toHaveBeenCalledWith({
    files: [{uri: 'content://downloads/1', fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  expect(fs.readFile).toHaveBeenCalledWith('/app cache/abc/document', 'utf8');
});

test('removes the copy, also after a failed read', async () => {
  fs.readFile.mockRejectedValue(new Error('EIO'));

  await expect(selectTextFile()).rejects.toThrow('EIO');
  expect(fs.unlink).toHaveBeenCalledWith('/app cache/abc');
});

test('resolves with null when the user cancels', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await selectTextFile()).toBeNull();
});

test('refuses a file that is reported as too large, without copying it', async () => {
  pick.mockResolvedValue([{uri: 'content://downloads/1', size: 101}]);

  await expect(selectTextFile()).rejects.toMatchObject({code: 'document_too_large'});
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('refuses a too large file of unreported size, without reading it', async () => {
  fs.stat.mockResolvedValue({size: 101});

  await expect(selectTextFile()).rejects.toMatchObject({code: 'document_too_large'});
  expect(fs.readFile).not.toHaveBeenCalled();
});

test('reports a failed copy', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No data was copied'}]);

  await expect(selectTextFile()).rejects.toMatchObject({code: 'document_unreadable'});
});
