import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useSession} from '../../session/SessionContext';

export function PrivacySection() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {user} = useSession();
  return (
    <Section title={t('privacy.section')}>
      <ListCard>
        <ListRow
          icon="shield-lock-outline"
          title={t('privacy.notice.title')}
          onPress={() => navigate('PrivacyNotice')}
        />
        <ListRow icon="tray-arrow-up" title={t('privacy.export.title')} onPress={() => navigate('DataExport')} />
        {user.role === 'patient' ? (
          <ListRow icon="tray-arrow-down" title={t('privacy.import.title')} onPress={() => navigate('DataImport')} />
        ) : null}
        <ListRow
          icon="account-remove-outline"
          title={t('privacy.deletion.title')}
          isDestructive
          onPress={() => navigate('AccountDeletion')}
        />
      </ListCard>
    </Section>
  );
}
