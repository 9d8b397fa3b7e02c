import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {createExportFiles, SHARED_FILE_RETENTION_MS} from '../exportFiles';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: {dirs: {CacheDir: '/cache'}, exists: jest.fn(), unlink: jest.fn(), writeFile: jest.fn()},
}));

const {fs} = ReactNativeBlobUtil;
const PDF = {fileName: 'codex.pdf', mimeType: 'application/pdf', content: 'JVBERg==', encoding: 'base64'};
const ARCHIVE = {fileName: 'a.zip', mimeType: 'application/zip', url: 'https://api.test/a', headers: {Accept: '*/*'}};
const exportFiles = createExportFiles();

function mockFetch(implementation) {
  const fetch = jest.fn(implementation);
  ReactNativeBlobUtil.config.mockReturnValue({fetch});
  return fetch;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  fs.exists.mockResolvedValue(true);
});

test('a file is written under its name in the cache directory', async () => {
  await exportFiles.writeFile(PDF);

  expect(fs.writeFile).toHaveBeenCalledWith(
    expect.stringMatching(/^\/cache\/exports\/[\w-]+\/codex\.pdf$/),
    'JVBERg==',
    'base64',
  );
});

test('sharing passes the URI and the type, and accepts a cancellation', async () => {
  const file = await exportFiles.writeFile(PDF);

  await exportFiles.shareFile(file);

  expect(Share.open).toHaveBeenCalledWith({
    url: `file://${file.directory}/codex.pdf`,
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('a file that was not shared is removed at once', async () => {
  const file = await exportFiles.writeFile(PDF);

  exportFiles.removeFile(file);
  await jest.advanceTimersByTimeAsync(0);

  expect(fs.unlink).toHaveBeenCalledWith(file.directory);
});

test('a shared file is removed only after the retention period', async () => {
  const file = await exportFiles.writeFile(PDF);
  await exportFiles.shareFile(file);

  exportFiles.removeFile(file);

  await jest.advanceTimersByTimeAsync(SHARED_FILE_RETENTION_MS - 1);
  expect(fs.unlink).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(fs.unlink).toHaveBeenCalledWith(file.directory);
});

test('a download streams to the path of the file, with the headers', async () => {
  const fetch = mockFetch(async () => ({info: () => ({status: 200})}));

  const file = await exportFiles.downloadFile(ARCHIVE);

  expect(ReactNativeBlobUtil.config).toHaveBeenCalledWith(expect.objectContaining({path: `${file.directory}/a.zip`}));
  expect(fetch).toHaveBeenCalledWith('GET', ARCHIVE.url, ARCHIVE.headers);
});

test('an error response rejects with its status and leaves no file', async () => {
  mockFetch(async () => ({info: () => ({status: 404})}));

  await expect(exportFiles.downloadFile(ARCHIVE)).rejects.toMatchObject({status: 404});

  expect(fs.unlink).toHaveBeenCalledTimes(1);
});

test('a download without a response rejects with the code network', async () => {
  mockFetch(() => Promise.reject(new Error('Download interrupted.')));

  await expect(exportFiles.downloadFile(ARCHIVE)).rejects.toMatchObject({code: 'network'});
});

test('removing all files succeeds when none was written', async () => {
  fs.exists.mockResolvedValue(false);

  await exportFiles.removeAllFiles();

  expect(fs.unlink).not.toHaveBeenCalled();
});
