import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useToast} from '../../components/Toast';
import {useFormatter} from '../../components/useFormatter';
import {useSession} from '../../session/SessionContext';
import {sendDraft} from './draftActions';
import {MoveDraftSheet} from './MoveDraftSheet';
import {getVisitKey, useClinicAction} from './queries';

/** Sends the draft with `guidelineBodies`, and leaves the screen unless something is left in the draft. */
export function SendDraftButton({visit, itemCount, guidelineBodies}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatError} = useFormatter();
  const {draftStore, queryClient} = useSession();
  const showToast = useToast();
  const submitDraft = useClinicAction(sendDraft);
  const onStored = (storedVisit) => queryClient.setQueryData(getVisitKey(visit.id), storedVisit);
  const {mutate, error, isPending} = useMutation({
    mutationFn: () => submitDraft({draftStore, visitId: visit.id, guidelineBodies, onStored}),
    onSuccess(count) {
      showToast(t('clinic.draft.sent', {count, name: visit.patientName}));
      if (navigation.isFocused() && draftStore.listItems(visit.id).length === 0) {
        navigation.goBack();
      }
    },
  });
  const hasGuidelines = guidelineBodies.length > 0;
  return (
    <>
      <Notice tone="error" message={error && `${formatError(error)} ${t('clinic.draft.kept')}`} />
      <Button
        label={t(hasGuidelines ? 'clinic.draft.sendWithGuidelines' : 'clinic.draft.send', {count: itemCount})}
        icon={hasGuidelines ? undefined : 'send-outline'}
        isLoading={isPending}
        onPress={mutate}
      />
    </>
  );
}

export function MoveDraftButton({visit}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button label={t('clinic.draft.move')} icon="file-move-outline" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen ? (
        <MoveDraftSheet
          visit={visit}
          onMoved={({id}) => navigation.replace('ClinicVisit', {visitId: id})}
          onDismiss={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
