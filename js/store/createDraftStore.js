import {createStore as createObservableState} from 'zustand/vanilla';
import {createSerialQueue} from '../domain/createSerialQueue';

const KEY_PREFIX = 'visitDraft/';

/**
 * Loads a clinic's drafts. `state` maps each visit id to `{visit, items}`; see `domain/visitDraft`.
 * A draft keeps a summary of its `visit`, so that it can be shown without a connection.
 */
export async function createDraftStore({accountStorage}) {
  const storedDrafts = Object.values(await accountStorage.readValues(KEY_PREFIX));
  const state = createObservableState(() => Object.fromEntries(storedDrafts.map((draft) => [draft.visit.id, draft])));
  const enqueueWrite = createSerialQueue();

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
    return enqueueWrite(() => writeDraft(visit, transformItems));
  }

  return {state, updateItems, listItems: (visitId) => state.getState()[visitId]?.items ?? []};
}
