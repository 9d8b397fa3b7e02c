import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsOffline} from '../session/SessionContext';
import {useSyncQueue, useSyncStatus} from '../session/storeHooks';
import {sizes} from '../theme/tokens';
import {Notice} from './Notice';
import {Touchable} from './Touchable';

/** Shows failed changes, waiting changes or the offline state. While sync succeeds it shows nothing. */
export function SyncIndicator() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const {error} = useSyncStatus();
  const queue = useSyncQueue();
  const failedCount = queue.filter((change) => change.error).length;

  let notice;
  if (failedCount > 0) {
    notice = {tone: 'error', message: t('sync.failedCount', {count: failedCount})};
  } else if (isOffline) {
    notice = {icon: 'cloud-off-outline', message: t('sync.offline', {count: queue.length})};
  } else if (error && queue.length > 0) {
    notice = {icon: 'cloud-clock-outline', message: t('sync.waitingCount', {count: queue.length})};
  } else {
    return null;
  }
  return (
    <Touchable aria-label={notice.message} onPress={() => navigation.navigate('SyncStatus')} style={styles.touchArea}>
      <Notice {...notice} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});
