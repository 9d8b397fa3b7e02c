import {useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {List} from '../../components/List';
import {SectionTitle} from '../../components/Section';
import {useFormatter} from '../../components/useFormatter';
import {useSyncQueue} from '../../session/storeHooks';
import {spacing} from '../../theme/tokens';
import {ApplicationCard} from './ApplicationCard';
import {groupByMonth} from './groupByMonth';

// `scrollToIndex` stops before the list's footer and padding, which leaves this many rows under the floating button
// and the toast.
const END_ROW_COUNT = 2;

function GroupTitle({groupDate, isYear}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const title = isYear
    ? t('timeline.yearGroup', {year: formatDate(groupDate, 'year')})
    : formatDate(groupDate, 'month');
  return <SectionTitle style={styles.groupTitle}>{title[0].toUpperCase() + title.slice(1)}</SectionTitle>;
}

/** `applications` in month groups. The list scrolls to the one with `highlightedId`. The other props go to List. */
export function ApplicationList({applications, highlightedId, ...listProps}) {
  const queue = useSyncQueue();
  const rows = useMemo(() => groupByMonth(applications), [applications]);
  const failedIds = useMemo(() => new Set(queue.filter(({error}) => error).map(({record}) => record.id)), [queue]);
  const listRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const highlightedIndex = highlightedId ? rows.findIndex(({key}) => key === highlightedId) : -1;
  const isHighlightNearEnd = highlightedIndex >= rows.length - END_ROW_COUNT;

  useEffect(() => {
    if (!isLoaded || highlightedIndex < 0) {
      return;
    }
    if (isHighlightNearEnd) {
      listRef.current.scrollToEnd({animated: false});
    } else {
      listRef.current.scrollToIndex({index: highlightedIndex, viewPosition: 0.5});
    }
  }, [isLoaded, highlightedIndex, isHighlightNearEnd]);

  return (
    <List
      ref={listRef}
      onLoad={() => setIsLoaded(true)}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.application ? 'application' : 'group')}
      renderItem={({item: row}) =>
        row.application ? (
          <ApplicationCard
            application={row.application}
            hasSyncFailure={failedIds.has(row.key)}
            isHighlighted={row.key === highlightedId}
          />
        ) : (
          <GroupTitle groupDate={row.groupDate} isYear={row.isYear} />
        )
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  groupTitle: {marginTop: spacing.card},
});
