import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useFormatter} from '../../components/useFormatter';
import {useSession} from '../../session/SessionContext';
import {moveDraft} from './draftActions';
import {useVisitPages} from './queries';
import {useVisitText} from './useVisitText';

/** Moves the draft of a closed visit to an open one. It offers only visits with the same patient name. */
export function MoveDraftSheet({visit, onMoved, onDismiss}) {
  const {t} = useTranslation();
  const {formatError} = useFormatter();
  const {formatVisitCaption} = useVisitText();
  const {draftStore} = useSession();
  const {data: openVisits = []} = useVisitPages({isOpen: true});
  const targetVisits = openVisits.filter(({id, patientName}) => id !== visit.id && patientName === visit.patientName);
  const {mutate, error, isPending} = useMutation({
    mutationFn: (targetVisit) => moveDraft(draftStore, visit, targetVisit),
    onSuccess: (_, targetVisit) => onMoved(targetVisit),
  });
  const messageKey = targetVisits.length > 0 ? 'clinic.draft.moveMessage' : 'clinic.draft.moveUnavailable';

  return (
    <Sheet title={t('clinic.draft.move')} onDismiss={onDismiss}>
      <Text color="secondaryText">{t(messageKey, {name: visit.patientName})}</Text>
      {targetVisits.map((targetVisit) => (
        <ListRow
          key={targetVisit.id}
          icon="account-outline"
          title={targetVisit.patientName}
          description={formatVisitCaption(targetVisit)}
          disabled={isPending}
          onPress={() => mutate(targetVisit)}
        />
      ))}
      <Notice tone="error" message={error && formatError(error)} />
    </Sheet>
  );
}
