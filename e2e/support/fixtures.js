import {test as baseTest, expect} from '@playwright/test';
import {createServerDriver} from '../../dev/testing/createServerDriver';
import {API_URL} from './environment';

export {expect};

/** Returns the preview's stored values for a device on which `account` is signed in. */
function createSignedInStorage({user, accessToken, refreshToken}) {
  return [
    {name: 'storage:signedInUser', value: JSON.stringify(user)},
    {name: 'keychain:tokens', value: JSON.stringify({userId: user.id, accessToken, refreshToken})},
  ];
}

export const test = baseTest.extend({
  apiUrl: [API_URL, {option: true}],

  /** See `createServerDriver`. */
  server: async ({apiUrl}, provide) => {
    const server = createServerDriver(apiUrl);
    await provide(server);
    await server.resetClock();
  },

  /** `openDevice(account?, contextOptions?)` opens the app in a new browser context, and resolves with its page. */
  openDevice: async ({browser, baseURL}, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async (account, contextOptions) => {
      const origins = account ? [{origin: baseURL, localStorage: createSignedInStorage(account)}] : [];
      const context = await browser.newContext({storageState: {cookies: [], origins}, ...contextOptions});
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.goto('/');
      await page.getByRole('heading').first().waitFor();
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
