import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {useIsOffline} from '../../session/SessionContext';

/** Explains why the screen's actions are disabled. It renders nothing while the device is online. */
export function OfflineNotice() {
  const {t} = useTranslation();
  const message = useIsOffline() && `${t('common.offline')}. ${t('common.needsConnection')}`;
  return <Notice icon="cloud-off-outline" message={message} />;
}
