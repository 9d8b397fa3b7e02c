import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {reviewItem} from '../../api/appointments';
import {ApplicationFacts, Fact} from '../../components/application/ApplicationFacts';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {AnswerCard} from './AnswerCard';
import {RejectSheet} from './RejectSheet';
import {useSyncedRequest} from './useSyncedRequest';

export function PendingItemCard({item, duplicates}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sendSyncedRequest = useSyncedRequest();
  const [isRejecting, setIsRejecting] = useState(false);

  function confirmItem() {
    return sendSyncedRequest((client) => reviewItem(client, item, {status: 'confirmed'}), t('review.confirmed'));
  }

  const noteButton = (
    <Button
      label={t('patientNote.action')}
      variant="text"
      isCompact
      style={styles.noteButton}
      onPress={() => navigation.navigate('PatientNote', {id: item.id})}
    />
  );
  return (
    <AnswerCard
      item={item}
      duplicates={duplicates}
      acceptLabel={t('review.confirm')}
      onAccept={confirmItem}
      onReject={() => setIsRejecting(true)}
      extraAction={noteButton}
    >
      <Notice icon="pencil-outline" message={item.version > 1 && t('review.changedByClinic')} />
      <ApplicationFacts application={item} />
      {item.patientNote ? <Fact label={t('patientNote.title')} value={item.patientNote} isWide /> : null}
      {isRejecting ? <RejectSheet item={item} onDismiss={() => setIsRejecting(false)} /> : null}
    </AnswerCard>
  );
}

const styles = StyleSheet.create({
  noteButton: {flexGrow: 1, justifyContent: 'flex-start', paddingHorizontal: 0},
});
