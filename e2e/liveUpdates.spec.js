import {PASSWORD} from '../dev/testing/createServerDriver';
import {buildApplication} from '../dev/testing/factories';
import {getButton, getVisibleText, openTab} from './support/actions';
import {expect, test} from './support/fixtures';

/** Opens a device whose socket is connected, so that only a live event can update it. */
async function openConnectedDevice(openDevice, account) {
  const page = await openDevice(account);
  await new Promise((resolve) => {
    // "40" is the packet with which Socket.IO accepts a connection.
    page.on('websocket', (socket) => socket.on('framereceived', ({payload}) => payload.startsWith('40') && resolve()));
    page.reload();
  });
  await page.waitForLoadState('networkidle');
  return page;
}

test("another device's edit costs one pull", async ({server, openDevice}) => {
  const account = await server.createAccount();
  const page = await openConnectedDevice(openDevice, account);
  const requestedPaths = [];
  page.on(
    'request',
    (request) => request.resourceType() === 'xhr' && requestedPaths.push(new URL(request.url()).pathname),
  );

  await server.pushRecords(await server.signIn(account.email), {applications: [buildApplication()]});

  await expect(getVisibleText(page, 'Example Filler')).toBeVisible();
  expect(requestedPaths).toEqual(['/sync']);
});

test('a new name reaches the other device at once', async ({server, openDevice}) => {
  const account = await server.createAccount();
  const page = await openConnectedDevice(openDevice, account);
  await openTab(page, 'Perfil');

  await server.sendRequest('PATCH', '/me', {
    account: await server.signIn(account.email),
    body: {displayName: 'Bia Reis'},
  });

  await expect(getButton(page, 'Nome Bia Reis')).toBeVisible();
});

test("a new password signs a clinic's other device out at once", async ({server, openDevice}) => {
  const clinic = await server.createClinic();
  const page = await openConnectedDevice(openDevice, clinic);
  const body = {password: 'a different password', currentPassword: PASSWORD};

  await server.sendRequest('PUT', '/me/password', {account: await server.signIn(clinic.email), body});

  await expect(page.getByText('Sua sessão terminou')).toBeVisible();
});
