import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {createExportFiles, DOWNLOAD_IDLE_TIMEOUT_MS, SHARED_FILE_RETENTION_MS} from '../exportFiles';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: {dirs: {CacheDir: '/cache'}, exists: jest.fn(), unlink: jest.fn(), writeFile: jest.fn()},
}));

const {fs} = ReactNativeBlobUtil;
const PDF = {fileName: 'codex.pdf', mimeType: 'application/pdf', content: 'JVBERg==', encoding: 'base64'};
const ARCHIVE = {fileName: 'a.zip', mimeType: 'application/zip', url: 'https://api.test/a', headers: {Accept: '*/*'}};
const exportFiles = createExportFiles();

/** `settleDownload(resolve, reject)` decides the outcome of the download. Without it, the download stays pending. */
function mockFetch(settleDownload) {
  const task = {progress: jest.fn()};
  const fetch = jest.fn(() => {
    const promise = new Promise((resolve, reject) => {
      task.cancel = jest.fn(() => reject(new Error('canceled')));
      settleDownload?.(resolve, reject);
    });
    return Object.assign(promise, task);
  });
  ReactNativeBlobUtil.config.mockReturnValue({fetch});
  return {fetch, task};
}

function mockResponse({status, headers = {}, body = ''}) {
  return mockFetch((resolve) => resolve({info: () => ({status, headers}), json: async () => JSON.parse(body)}));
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
  const {fetch} = mockResponse({status: 200});

  const file = await exportFiles.downloadFile(ARCHIVE);

  expect(ReactNativeBlobUtil.config).toHaveBeenCalledWith(expect.objectContaining({path: `${file.directory}/a.zip`}));
  expect(fetch).toHaveBeenCalledWith('GET', ARCHIVE.url, ARCHIVE.headers);
});

test('an error response rejects with its status and leaves no file', async () => {
  mockResponse({status: 404});

  await expect(exportFiles.downloadFile(ARCHIVE)).rejects.toMatchObject({status: 404});

  expect(fs.unlink).toHaveBeenCalledTimes(1);
});

test('a download without a response rejects with the code network', async () => {
  mockFetch((resolve, reject) => reject(new Error('Download interrupted.')));

  await expect(exportFiles.downloadFile(ARCHIVE)).rejects.toMatchObject({code: 'network'});
});

test.each(['Retry-After', 'retry-after'])('a rate-limited download rejects with its code and %s', async (name) => {
  mockResponse({status: 429, headers: {[name]: '120'}, body: '{"code": "rate_limited"}'});

  await expect(exportFiles.downloadFile(ARCHIVE)).rejects.toMatchObject({code: 'rate_limited', retryAfterSeconds: 120});
});

test('a stalled download rejects with the code network', async () => {
  mockFetch();

  const result = exportFiles.downloadFile(ARCHIVE).catch((error) => error);
  await jest.advanceTimersByTimeAsync(DOWNLOAD_IDLE_TIMEOUT_MS);

  expect(await result).toMatchObject({code: 'network'});
});

test('a slow download continues while it makes progress', async () => {
  const {task} = mockFetch();
  exportFiles.downloadFile(ARCHIVE);
  const [[reportProgress]] = task.progress.mock.calls;

  await jest.advanceTimersByTimeAsync(DOWNLOAD_IDLE_TIMEOUT_MS - 1);
  reportProgress();
  await jest.advanceTimersByTimeAsync(DOWNLOAD_IDLE_TIMEOUT_MS - 1);

  expect(task.cancel).not.toHaveBeenCalled();
});

test('removing all files succeeds when none was written', async () => {
  fs.exists.mockResolvedValue(false);

  await exportFiles.removeAllFiles();

  expect(fs.unlink).not.toHaveBeenCalled();
});
