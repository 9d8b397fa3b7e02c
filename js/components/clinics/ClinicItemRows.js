import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {selectGuidelines, selectUnreadGuidelines} from '../../domain/guidelines';
import {useRecords} from '../../session/storeHooks';
import {ListCard} from '../Card';
import {ListRow} from '../ListRow';

/** What a clinic's item adds to the detail screen. An imported application keeps only the private note. */
export function ClinicItemRows({application: {id, source, visitId, patientNote, correctionStatus}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const allGuidelines = useRecords('guidelines');
  if (source !== 'clinic' && !patientNote) {
    return null;
  }

  const guidelines = visitId ? selectGuidelines(allGuidelines, visitId) : [];
  return (
    <ListCard>
      {correctionStatus === 'pending' ? (
        <ListRow
          icon="file-compare"
          title={t('review.correction.title')}
          description={t('review.correction.waiting')}
          onPress={() => navigation.navigate('Review')}
        />
      ) : null}
      {guidelines.length > 0 ? (
        <ListRow
          icon="message-text-outline"
          title={t('guidelines.ofVisit')}
          description={t('guidelines.unreadCount', {count: selectUnreadGuidelines(guidelines).length})}
          onPress={() => navigation.navigate('VisitGuidelines', {visitId})}
        />
      ) : null}
      <ListRow
        icon="lock-outline"
        title={t('patientNote.title')}
        description={patientNote || t('patientNote.hint')}
        onPress={() => navigation.navigate('PatientNote', {id})}
      />
    </ListCard>
  );
}
