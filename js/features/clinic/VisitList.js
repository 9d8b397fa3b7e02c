import {CardList} from '../../components/clinics/CardList';
import {ErrorState, LoadingState} from '../../components/states';

/** All or the given `visits` of `query`, which is the result of `useVisitPages`. It loads the next page near the end. */
export function VisitList({query, visits = query.data ?? [], renderVisit, header, emptyState}) {
  const {error, isFetching, isLoading, isFetchNextPageError, hasNextPage, fetchNextPage} = query;

  let firstPageState = emptyState;
  if (isLoading) {
    firstPageState = <LoadingState />;
  } else if (error) {
    firstPageState = <ErrorState error={error} onRetry={query.refetch} />;
  }

  let nextPageState = null;
  if (isFetchNextPageError && !isFetching) {
    nextPageState = <ErrorState error={error} onRetry={fetchNextPage} />;
  } else if (hasNextPage) {
    nextPageState = <LoadingState />;
  }

  return (
    <CardList
      items={visits}
      renderCard={renderVisit}
      header={header}
      footer={nextPageState}
      emptyState={firstPageState}
      onEndReached={() => hasNextPage && !isFetchNextPageError && fetchNextPage({cancelRefetch: false})}
    />
  );
}
