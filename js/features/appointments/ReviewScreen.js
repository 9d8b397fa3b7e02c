import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Footnote, Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states';
import {selectPendingItems, selectRejectedItems} from '../../domain/applications';
import {selectUnreadGuidelines} from '../../domain/guidelines';
import {findDuplicates, groupByVisit} from '../../domain/review';
import {useIsOffline} from '../../session/SessionContext';
import {useHistory, useRecords} from '../../session/storeHooks';
import {CorrectionCard} from './CorrectionCard';
import {ItemList} from './ItemList';
import {PendingItemCard} from './PendingItemCard';

/** Leads to the unread guidelines, which usually arrive with the items, or else to the timeline. */
function ReviewedState({navigation}) {
  const {t} = useTranslation();
  const unreadGuidelines = selectUnreadGuidelines(useRecords('guidelines'));
  const hasUnread = unreadGuidelines.length > 0;

  function openTimeline() {
    navigation.popTo('Tabs', {screen: 'Timeline'});
  }

  function openGuidelines() {
    if (groupByVisit(unreadGuidelines).length === 1) {
      navigation.navigate('VisitGuidelines', {visitId: unreadGuidelines[0].visitId});
    } else {
      navigation.navigate('Guidelines');
    }
  }

  return (
    <EmptyState icon="check-all" title={t('review.emptyTitle')} message={t('review.emptyMessage')}>
      {hasUnread ? (
        <Button
          label={t('review.openGuidelines', {count: unreadGuidelines.length})}
          icon="message-text-outline"
          onPress={openGuidelines}
        />
      ) : null}
      <Button label={t('review.openTimeline')} variant={hasUnread ? 'outlined' : 'filled'} onPress={openTimeline} />
    </EmptyState>
  );
}

export function ReviewScreen({navigation}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const history = useHistory();
  const applications = useRecords('applications');
  const items = selectPendingItems(applications);
  const rejectedCount = selectRejectedItems(applications).length;

  function renderItem(item) {
    const ReviewCard = item.status === 'pending' ? PendingItemCard : CorrectionCard;
    return <ReviewCard item={item} duplicates={findDuplicates(item, history)} />;
  }

  const header = (
    <>
      <Notice icon="cloud-off-outline" message={isOffline && t('review.offline')} />
      <Footnote icon="shield-check-outline" message={t('review.promise')} />
    </>
  );
  const rejectedButton = (
    <Button
      label={t('review.rejected.open', {count: rejectedCount})}
      variant="text"
      onPress={() => navigation.navigate('RejectedItems')}
    />
  );
  return (
    <Screen title={t('review.title')} isScrollable={false}>
      <ItemList
        items={items}
        renderItem={renderItem}
        header={items.length > 0 ? header : null}
        footer={rejectedCount > 0 ? rejectedButton : null}
        emptyState={<ReviewedState navigation={navigation} />}
      />
    </Screen>
  );
}
