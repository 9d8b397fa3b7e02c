import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {useIsOffline} from '../../session/SessionContext';

/** Says that the device is offline or, with `isStale`, that what is on screen could not be refreshed. */
export function ConnectionNotice({isStale}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  return <Notice icon="cloud-off-outline" message={isOffline ? t('clinic.offline') : isStale && t('clinic.stale')} />;
}
