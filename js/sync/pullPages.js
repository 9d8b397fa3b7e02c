import {pullChanges} from '../api/sync';

/** Pulls and stores every page after the store's cursor. */
export async function pullPages(client, store) {
  let page;
  do {
    page = await pullChanges(client, store.getCursor());
    await store.applyPulledPage(page);
  } while (page.hasMore);
}
