import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';
import {ErrorState, LoadingState} from '../../components/states';
import {useRefreshControl} from '../../components/useRefreshControl';
import {spacing} from '../../theme/tokens';

/** The visits of `query`, which is the result of `useVisitPages`. It loads the next page near the end. */
export function VisitList({query, renderVisit, header, emptyState}) {
  const refreshControl = useRefreshControl();
  const {data: visits = [], error, isFetching, isLoading, isFetchNextPageError, hasNextPage, fetchNextPage} = query;

  let footer = null;
  if (isFetchNextPageError && !isFetching) {
    footer = <ErrorState error={error} onRetry={fetchNextPage} />;
  } else if (isLoading || hasNextPage) {
    footer = <LoadingState />;
  } else if (visits.length === 0) {
    footer = error ? <ErrorState error={error} onRetry={query.refetch} /> : emptyState;
  }

  return (
    <FlashList
      data={visits}
      keyExtractor={(visit) => visit.id}
      renderItem={({item: visit}) => renderVisit(visit)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      onEndReached={() => hasNextPage && !isFetchNextPageError && fetchNextPage({cancelRefetch: false})}
      refreshControl={refreshControl}
      // The default would keep a visit that another device has just started hidden above the first visible row.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.screen},
  footer: {paddingVertical: spacing.card},
});
