import {useEffect} from 'react';
import {isItemDelivered} from '../../domain/visitDraft';
import {useSession} from '../../session/SessionContext';
import {useDrafts} from '../../session/storeHooks';

/**
 * Returns the draft items of `visit` that the server does not have. When the response to a submission was lost, the
 * next copy of `visit` shows which items arrived, and those leave the draft. So does the name of an anonymized patient.
 */
export function useUnsentItems(visit) {
  const {draftStore} = useSession();
  const draft = useDrafts()[visit.id];
  const items = (draft?.items ?? []).filter((item) => !isItemDelivered(item, visit.items ?? []));
  const hasErasedName = visit.patientName === null && Boolean(draft?.visit.patientName);
  const isDraftStale = hasErasedName || items.length < (draft?.items.length ?? 0);

  useEffect(() => {
    if (isDraftStale) {
      draftStore
        .updateItems(visit, (draftItems) => draftItems.filter((item) => !isItemDelivered(item, visit.items ?? [])))
        // After a failed write the delivered items stay hidden, and the next copy of `visit` repeats the update.
        .catch(() => {});
    }
  }, [draftStore, isDraftStale, visit]);

  return items;
}
