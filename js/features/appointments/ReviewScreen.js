import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Footnote, Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states';
import {useRefreshControl} from '../../components/useRefreshControl';
import {selectPendingItems, selectRejectedItems} from '../../domain/applications';
import {findDuplicates} from '../../domain/review';
import {useIsOffline} from '../../session/SessionContext';
import {useHistory, useRecords} from '../../session/storeHooks';
import {CorrectionCard} from './CorrectionCard';
import {PendingItemCard} from './PendingItemCard';
import {VisitGroups} from './VisitGroups';

export function ReviewScreen({navigation}) {
  const {t} = useTranslation();
  const refreshControl = useRefreshControl();
  const isOffline = useIsOffline();
  const history = useHistory();
  const applications = useRecords('applications');
  const items = selectPendingItems(applications);
  const rejectedCount = selectRejectedItems(applications).length;

  function renderItem(item) {
    return item.status === 'pending' ? (
      <PendingItemCard item={item} duplicates={findDuplicates(item, history)} />
    ) : (
      <CorrectionCard item={item} />
    );
  }

  return (
    <Screen title={t('review.title')} refreshControl={refreshControl}>
      {items.length > 0 ? (
        <>
          <Notice icon="cloud-off-outline" message={isOffline && t('review.offline')} />
          <Footnote icon="shield-check-outline" message={t('review.promise')} />
          <VisitGroups items={items} renderItem={renderItem} />
        </>
      ) : (
        <EmptyState icon="check-all" title={t('review.emptyTitle')} message={t('review.emptyMessage')}>
          <Button label={t('review.openTimeline')} onPress={() => navigation.popTo('Tabs', {screen: 'Timeline'})} />
        </EmptyState>
      )}
      {rejectedCount > 0 ? (
        <Button
          label={t('review.rejected.open', {count: rejectedCount})}
          variant="text"
          onPress={() => navigation.navigate('RejectedItems')}
        />
      ) : null}
    </Screen>
  );
}
