import {createStore as createObservableState} from 'zustand/vanilla';

const KEY_PREFIX = 'visitDraft/';

/**
 * Loads a clinic's drafts. `state` maps each visit id to `{visit, items}`; see `domain/visitDraft`.
 * A draft keeps a summary of its `visit`, so that it can be shown without a connection.
 */
export async function createDraftStore({accountStorage}) {
  const storedDrafts = Object.values(await accountStorage.readValues(KEY_PREFIX));
  const state = createObservableState(() => Object.fromEntries(storedDrafts.map((draft) => [draft.visit.id, draft])));
  let lastWrite = Promise.resolve();

  async function writeDraft(visit, transformItems) {
    const {[visit.id]: draft, ...otherDrafts} = state.getState();
    const items = transformItems(draft?.items ?? []);
    const key = KEY_PREFIX + visit.id;
    if (items.length === 0) {
      await accountStorage.removeValues([key]);
      state.setState(otherDrafts, true);
      return;
    }
    const {id, patientName, reference, createdAt} = visit;
    const newDraft = {visit: {id, patientName, reference, createdAt}, items};
    await accountStorage.writeValues({[key]: newDraft});
    state.setState({[id]: newDraft});
  }

  /** Replaces the items of the draft of `visit`. Updates run in order, and `state` changes only after a write. */
  function updateItems(visit, transformItems) {
    const write = lastWrite.then(() => writeDraft(visit, transformItems));
    // The caller receives the failure. It must not block later updates.
    lastWrite = write.catch(() => {});
    return write;
  }

  return {state, updateItems, listItems: (visitId) => state.getState()[visitId]?.items ?? []};
}
