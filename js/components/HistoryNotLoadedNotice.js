import {useTranslation} from 'react-i18next';
import {useHasPulled} from '../session/storeHooks';
import {Notice} from './Notice';

/** Warns that what is derived from the history is incomplete, until this device has pulled it. */
export function HistoryNotLoadedNotice() {
  const {t} = useTranslation();
  const hasPulled = useHasPulled();
  return <Notice tone="warning" icon="cloud-download-outline" message={!hasPulled && t('sync.historyNotLoaded')} />;
}
