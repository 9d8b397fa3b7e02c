import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useSession} from '../../session/SessionContext';

const HIGHLIGHT_DURATION_MS = 4000;

function findLastAddedId(earlierHistory, history) {
  const earlierIds = new Set(earlierHistory.map(({id}) => id));
  const [lastAdded] = history
    .filter(({id, source}) => source === 'self' && !earlierIds.has(id))
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  return lastAdded?.id;
}

/**
 * Call `watchAdditions()` before opening the form. For a moment after the screen regains the focus, `addedId` is the id
 * of the last application that was added in between.
 */
export function useAddedApplication() {
  const {store} = useSession();
  const earlierHistoryRef = useRef(null);
  const [addedId, setAddedId] = useState();

  useFocusEffect(
    useCallback(() => {
      const id = earlierHistoryRef.current
        ? findLastAddedId(earlierHistoryRef.current, store.listHistory())
        : undefined;
      earlierHistoryRef.current = null;
      setAddedId(id);
      if (id) {
        const timer = setTimeout(() => setAddedId(undefined), HIGHLIGHT_DURATION_MS);
        return () => clearTimeout(timer);
      }
    }, [store]),
  );

  function watchAdditions() {
    earlierHistoryRef.current = store.listHistory();
  }

  return {addedId, watchAdditions};
}
