import {createFakeStorage} from '../../../dev/fakes/storage';
import {createAccountStorage} from '../createAccountStorage';
import {createStore} from '../createStore';

/** Stores one page for each of `hasMoreValues`, and resolves with the store after a restart. */
async function pullAndRestart(hasMoreValues) {
  const accountStorage = createAccountStorage(createFakeStorage(), 'user');
  const store = await createStore({accountStorage});
  for (const [index, hasMore] of hasMoreValues.entries()) {
    await store.applyPulledPage({changes: {}, cursor: `page-${index}`, hasMore});
  }
  return createStore({accountStorage});
}

test('the first pull is incomplete while pages remain', async () => {
  expect((await pullAndRestart([true, true])).hasPulled()).toBe(false);
});

test('the last page completes the first pull', async () => {
  expect((await pullAndRestart([true, false])).hasPulled()).toBe(true);
});

test('a later pull of several pages leaves the first pull complete', async () => {
  expect((await pullAndRestart([false, true])).hasPulled()).toBe(true);
});
