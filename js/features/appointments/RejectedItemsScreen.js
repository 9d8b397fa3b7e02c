import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {reviewItem} from '../../api/appointments';
import {ApplicationFacts, Fact} from '../../components/application/ApplicationFacts';
import {Button} from '../../components/Button';
import {Footnote} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states';
import {selectRejectedItems} from '../../domain/applications';
import {useRecords} from '../../session/storeHooks';
import {ItemCard} from './ItemCard';
import {ItemList} from './ItemList';
import {useSyncedRequest} from './useSyncedRequest';

function RejectedItemCard({item, onUndone}) {
  const {t} = useTranslation();
  const sendSyncedRequest = useSyncedRequest();
  const undoMutation = useMutation({
    mutationFn: () =>
      sendSyncedRequest((client) => reviewItem(client, item, {status: 'pending'}), t('review.rejected.undone')),
    onSuccess: onUndone,
  });
  const undoButton = (
    <Button
      label={t('review.rejected.undo')}
      icon="undo"
      variant="outlined"
      isCompact
      isLoading={undoMutation.isPending}
      onPress={undoMutation.mutate}
    />
  );
  return (
    <ItemCard item={item} error={undoMutation.error} actions={undoButton}>
      <ApplicationFacts application={item} />
      {item.rejectReason ? <Fact label={t('review.rejected.reason')} value={item.rejectReason} isWide /> : null}
    </ItemCard>
  );
}

export function RejectedItemsScreen({navigation}) {
  const {t} = useTranslation();
  const items = selectRejectedItems(useRecords('applications'));

  function openReview() {
    if (navigation.isFocused()) {
      navigation.popTo('Review');
    }
  }

  return (
    <Screen title={t('review.rejected.title')} isScrollable={false}>
      <ItemList
        items={items}
        renderItem={(item) => <RejectedItemCard item={item} onUndone={openReview} />}
        header={items.length > 0 ? <Footnote message={t('review.rejected.explanation')} /> : null}
        emptyState={
          <EmptyState
            icon="close-circle-outline"
            title={t('review.rejected.emptyTitle')}
            message={t('review.rejected.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
