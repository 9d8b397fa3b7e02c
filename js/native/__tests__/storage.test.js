// The library's JavaScript runs unmocked, over a mock of its native module.
function createStorageWithModule(nativeModule) {
  jest.resetModules();
  require('react-native').NativeModules.RNAsyncStorage = nativeModule;
  return require('../storage').createStorage();
}

test('several values are written to the semblante database in one native call', async () => {
  const setValues = jest.fn(async () => []);

  await createStorageWithModule({setValues}).setMany({first: '1', second: '2'});

  expect(setValues.mock.calls).toEqual([
    [
      'semblante',
      [
        {key: 'first', value: '1'},
        {key: 'second', value: '2'},
      ],
    ],
  ]);
});

test('values are read by key', async () => {
  const storage = createStorageWithModule({
    getValues: async () => [
      {key: 'first', value: '1'},
      {key: 'second', value: null},
    ],
  });

  expect(await storage.getMany(['first', 'second'])).toEqual({first: '1', second: null});
});
