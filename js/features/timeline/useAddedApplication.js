import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';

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
 * of the last application that was added to `history` in between.
 */
export function useAddedApplication(history) {
  const isFocused = useIsFocused();
  const [earlierHistory, setEarlierHistory] = useState(null);

  useEffect(() => {
    if (isFocused && earlierHistory) {
      const timer = setTimeout(() => setEarlierHistory(null), HIGHLIGHT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isFocused, earlierHistory]);

  const addedId = useMemo(
    () => (isFocused && earlierHistory ? findLastAddedId(earlierHistory, history) : undefined),
    [isFocused, earlierHistory, history],
  );
  return {addedId, watchAdditions: () => setEarlierHistory(history)};
}
