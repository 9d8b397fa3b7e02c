import {useTranslation} from 'react-i18next';
import {useHasPulled, useIsFirstPullPending} from '../../session/storeHooks';
import {EmptyState, LoadingState} from '../states';
import {HOME_PRODUCT_ICON} from './icons';

/** Tells an account without products from one whose products have not arrived yet. The children are the actions. */
export function NoProductsState({children}) {
  const {t} = useTranslation();
  const hasPulled = useHasPulled();
  const isFirstPullPending = useIsFirstPullPending();

  if (isFirstPullPending) {
    return <LoadingState message={t('routine.loading')} />;
  }
  return (
    <EmptyState
      icon={hasPulled ? HOME_PRODUCT_ICON : 'cloud-download-outline'}
      title={t(hasPulled ? 'routine.emptyTitle' : 'routine.notLoadedTitle')}
      message={t(hasPulled ? 'routine.emptyMessage' : 'routine.notLoadedMessage')}
    >
      {children}
    </EmptyState>
  );
}
