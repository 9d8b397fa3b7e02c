import {createPublicClient} from '../createApiClient';
import {uploadPhotoImage} from '../photos';

test('an upload gives the transport the file reference and a content type', async () => {
  const adapter = jest.fn(async () => ({status: 200, data: {}}));

  await uploadPhotoImage(createPublicClient({apiUrl: 'http://127.0.0.1:9', adapter}), 'id', {
    uri: 'file:///a.original',
  });

  const [[{data, headers}]] = adapter.mock.calls;
  expect([data, headers.getContentType()]).toEqual([{uri: 'file:///a.original'}, 'application/octet-stream']);
});
