import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {ErrorState, LoadingState} from '../../components/states';
import {Text} from '../../components/Text';
import {useFormatter} from '../../components/useFormatter';
import {useSession} from '../../session/SessionContext';
import {moveDraft} from './draftActions';
import {useVisitPages} from './queries';
import {useVisitText} from './useVisitText';

/** Moves the draft of `visit` to another open one. The server matches the patient, because names can be equal. */
export function MoveDraftSheet({visit, onMoved, onDismiss}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatError} = useFormatter();
  const {formatVisitCaption} = useVisitText();
  const {draftStore} = useSession();
  const query = useVisitPages({isOpen: true, samePatientVisitId: visit.id});
  const {mutate, error, isPending} = useMutation({
    mutationFn: (targetVisit) => moveDraft(draftStore, visit, targetVisit),
    onSuccess: (_, targetVisit) => onMoved(targetVisit),
  });

  if (!query.data) {
    return (
      <Sheet title={t('clinic.draft.move')} onDismiss={onDismiss}>
        {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />}
      </Sheet>
    );
  }

  const targetVisits = query.data.filter(({id}) => id !== visit.id);
  const messageKey = targetVisits.length > 0 ? 'clinic.draft.moveMessage' : 'clinic.draft.moveUnavailable';
  const startButton = (
    <Button label={t('clinic.visits.start')} onPress={() => navigation.popTo('Tabs', {screen: 'Reception'})} />
  );

  return (
    <Sheet title={t('clinic.draft.move')} footer={targetVisits.length > 0 ? null : startButton} onDismiss={onDismiss}>
      <Text color="secondaryText">{t(messageKey)}</Text>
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
