import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {useIsOffline} from '../../session/SessionContext';

export function OfflineNotice() {
  const {t} = useTranslation();
  return <Notice icon="cloud-off-outline" message={useIsOffline() && t('clinic.offline')} />;
}
