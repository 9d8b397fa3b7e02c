import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {replaceDuplicate} from '../../api/appointments';
import {ApplicationFacts} from '../../components/application/ApplicationFacts';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useFormatter} from '../../components/useFormatter';
import {useSession} from '../../session/SessionContext';
import {ItemCard} from './ItemCard';
import {useSyncedRequest} from './useSyncedRequest';

/** Offers to confirm `item` in place of one of the self-entered `duplicates`, or beside them. */
export function DuplicateSheet({item, duplicates, onKeepBoth, onDismiss}) {
  const {t} = useTranslation();
  const {syncEngine} = useSession();
  const {formatError} = useFormatter();
  const sendSyncedRequest = useSyncedRequest();

  async function replaceOwnRecord(duplicateId) {
    // The duplicate itself may still be queued.
    await syncEngine.requestSync();
    await sendSyncedRequest((client) => replaceDuplicate(client, item, duplicateId), t('review.duplicate.replaced'));
  }

  const choice = useMutation({
    mutationFn: (duplicateId) => (duplicateId ? replaceOwnRecord(duplicateId) : onKeepBoth()),
  });
  const renderChoice = (duplicateId, props) => (
    <Button
      disabled={choice.isPending}
      isLoading={choice.isPending && choice.variables === duplicateId}
      onPress={() => choice.mutate(duplicateId)}
      {...props}
    />
  );

  const count = duplicates.length;
  const replaceLabel = t('review.duplicate.replace');
  const footer = (
    <>
      <Notice tone="error" message={choice.error && formatError(choice.error)} />
      {count === 1 ? renderChoice(duplicates[0].id, {label: replaceLabel}) : null}
      {renderChoice(null, {label: t('review.duplicate.keep', {count}), variant: 'outlined'})}
    </>
  );
  return (
    <Sheet title={t('review.duplicate.title')} footer={footer} onDismiss={onDismiss}>
      <Text color="secondaryText">{t('review.duplicate.message')}</Text>
      {duplicates.map((duplicate) => (
        <ItemCard
          key={duplicate.id}
          item={duplicate}
          actions={count > 1 ? renderChoice(duplicate.id, {label: replaceLabel, isCompact: true}) : null}
        >
          <ApplicationFacts application={duplicate} />
        </ItemCard>
      ))}
    </Sheet>
  );
}
