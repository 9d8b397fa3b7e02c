import {useMemo, useState} from 'react';
import {countPendingReviews, hasPrivateNotes, omitPrivateNotes} from '../../domain/summary';
import {useSession} from '../../session/SessionContext';
import {useHistory, useRecords} from '../../session/storeHooks';

/** Returns the `content` of one export. It lacks the private notes until `toggleNotes` includes them. */
export function useSummaryContent() {
  const patientName = useSession().user.displayName;
  const history = useHistory();
  const {itemCount, correctionCount} = countPendingReviews(useRecords('applications'));
  const homeProducts = useRecords('homeProducts');
  const [includesPrivateNotes, setIncludesPrivateNotes] = useState(false);
  const content = useMemo(
    () => ({
      patientName,
      history: includesPrivateNotes ? history : history.map(omitPrivateNotes),
      pendingReviews: {itemCount, correctionCount},
      homeProducts,
      includesPrivateNotes,
    }),
    [patientName, history, itemCount, correctionCount, homeProducts, includesPrivateNotes],
  );
  return {
    content,
    hasNotes: history.some(hasPrivateNotes),
    toggleNotes: () => setIncludesPrivateNotes(!includesPrivateNotes),
  };
}
