import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useRecords} from '../../session/storeHooks';

export function ClinicsSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const activeLinkCount = useRecords('clinicLinks').filter((link) => !link.revokedAt).length;
  return (
    <Section title={t('clinicLinks.section')}>
      <ListCard>
        <ListRow
          icon="hospital-building"
          title={t('clinicLinks.title')}
          description={t('clinicLinks.activeCount', {count: activeLinkCount})}
          onPress={() => navigation.navigate('ClinicLinks')}
        />
        <ListRow
          icon="close-circle-outline"
          title={t('review.rejected.title')}
          onPress={() => navigation.navigate('RejectedItems')}
        />
      </ListCard>
    </Section>
  );
}
