import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FLOATING_BUTTON_CLEARANCE} from '../../components/FloatingButton';
import {SectionTitle} from '../../components/Section';
import {useFormatter} from '../../components/useFormatter';
import {useSyncQueue} from '../../session/storeHooks';
import {spacing} from '../../theme/tokens';
import {ApplicationCard} from './ApplicationCard';
import {groupByMonth} from './groupByMonth';

function GroupTitle({groupDate, isYear}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const title = isYear
    ? t('timeline.yearGroup', {year: formatDate(groupDate, 'year')})
    : formatDate(groupDate, 'month');
  return <SectionTitle style={styles.groupTitle}>{title[0].toUpperCase() + title.slice(1)}</SectionTitle>;
}

/** `applications` in month groups. The other props go to FlashList. */
export function ApplicationList({applications, ...listProps}) {
  const queue = useSyncQueue();
  const rows = useMemo(() => groupByMonth(applications), [applications]);
  const failedIds = useMemo(() => new Set(queue.filter(({error}) => error).map(({record}) => record.id)), [queue]);

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.application ? 'application' : 'group')}
      renderItem={({item: row}) =>
        row.application ? (
          <ApplicationCard application={row.application} hasSyncFailure={failedIds.has(row.key)} />
        ) : (
          <GroupTitle groupDate={row.groupDate} isYear={row.isYear} />
        )
      }
      // The default would keep a newly saved application hidden above the first visible row.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.screen, paddingBottom: FLOATING_BUTTON_CLEARANCE},
  groupTitle: {marginTop: spacing.card},
});
