import ReactNativeBlobUtil from 'react-native-blob-util';
import {openPhotoDirectory} from '../openPhotoDirectory';
import {removePickerCopies} from '../selectPhoto';

jest.mock('../selectPhoto', () => ({removePickerCopies: jest.fn()}));
jest.mock('react-native-blob-util', () => ({
  ios: {excludeFromBackupKey: jest.fn()},
  fs: {
    dirs: {DocumentDir: '/My App'},
    exists: jest.fn(),
    mkdir: jest.fn(),
    mv: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const {fs, ios} = ReactNativeBlobUtil;
const directory = openPhotoDirectory('user');

class FakeFileReader {
  readAsDataURL() {
    this.result = 'data:image/jpeg;base64,/9j/';
    this.onload();
  }
}

beforeEach(() => {
  jest.resetAllMocks();
  global.FileReader = FakeFileReader;
});

test('an account without a directory has no files', async () => {
  expect(await directory.listNames()).toEqual([]);
});

test("a picked file moves into the account's document directory", async () => {
  await directory.moveFile('/tmp/a.jpg', 'id.original');

  expect(fs.mkdir).toHaveBeenCalledWith('/My App/photos/user');
  expect(fs.mv).toHaveBeenCalledWith('/tmp/a.jpg', '/My App/photos/user/id.original');
});

test('the directory is excluded from iOS backups by its encoded path', async () => {
  await directory.moveFile('/tmp/a.jpg', 'id.original');

  expect(ios.excludeFromBackupKey).toHaveBeenCalledWith('/My%20App/photos/user');
});

test('a request body refers to the file by URI', async () => {
  expect(await directory.createRequestBody('id.original')).toEqual({uri: 'file:///My%20App/photos/user/id.original'});
});

test('a download gets its name only after it is written', async () => {
  await directory.writeBlob('id.image', {});

  expect(fs.writeFile).toHaveBeenCalledWith('/My App/photos/user/partial.id.image', '/9j/', 'base64');
  expect(fs.mv).toHaveBeenCalledWith('/My App/photos/user/partial.id.image', '/My App/photos/user/id.image');
});

test("erasing removes the directory and the picker's copies", async () => {
  fs.exists.mockResolvedValue(true);

  await directory.eraseFiles();

  expect(fs.unlink).toHaveBeenCalledWith('/My App/photos/user');
  expect(removePickerCopies).toHaveBeenCalled();
});
