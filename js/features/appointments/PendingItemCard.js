import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {reviewItem} from '../../api/appointments';
import {ApplicationFacts, Fact} from '../../components/application/ApplicationFacts';
import {Button} from '../../components/Button';
import {Row} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {DuplicateSheet} from './DuplicateSheet';
import {ItemCard} from './ItemCard';
import {RejectSheet} from './RejectSheet';
import {useSyncedRequest} from './useSyncedRequest';

export function PendingItemCard({item, duplicates}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const send = useSyncedRequest();
  const [isRejecting, setIsRejecting] = useState(false);
  // The duplicate sheet covers the item, so it closes when the clinic sends another version.
  const [offeredVersion, setOfferedVersion] = useState(null);
  const confirm = () => send((client) => reviewItem(client, item, {status: 'confirmed'}), t('review.confirmed'));
  const confirmation = useMutation({mutationFn: confirm});
  const hasDuplicates = duplicates.length > 0;

  const actions = (
    <>
      <Button
        label={t('patientNote.action')}
        variant="text"
        isCompact
        style={styles.noteButton}
        onPress={() => navigation.navigate('PatientNote', {id: item.id})}
      />
      <Row gap="small" isWrapping style={styles.answers}>
        <Button
          label={t('review.reject')}
          variant="outlined"
          isCompact
          disabled={confirmation.isPending}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          label={t('review.confirm')}
          isCompact
          isLoading={confirmation.isPending}
          onPress={hasDuplicates ? () => setOfferedVersion(item.version) : confirmation.mutate}
        />
      </Row>
    </>
  );
  return (
    <ItemCard item={item} error={confirmation.error} actions={actions}>
      <Notice icon="pencil-outline" message={item.version > 1 && t('review.changedByClinic')} />
      <ApplicationFacts application={item} />
      {item.patientNote ? <Fact label={t('patientNote.title')} value={item.patientNote} isWide /> : null}
      <Notice icon="content-duplicate" message={hasDuplicates && t('review.duplicate.notice')} />
      {isRejecting ? <RejectSheet item={item} onDismiss={() => setIsRejecting(false)} /> : null}
      {hasDuplicates && offeredVersion === item.version ? (
        <DuplicateSheet
          item={item}
          duplicates={duplicates}
          onKeepBoth={confirm}
          onDismiss={() => setOfferedVersion(null)}
        />
      ) : null}
    </ItemCard>
  );
}

const styles = StyleSheet.create({
  noteButton: {marginRight: 'auto', paddingHorizontal: 0},
  answers: {maxWidth: '100%', justifyContent: 'flex-end'},
});
