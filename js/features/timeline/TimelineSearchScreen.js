import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TextField} from '../../components/form/TextField';
import {HistoryNotLoadedNotice} from '../../components/HistoryNotLoadedNotice';
import {IconButton} from '../../components/IconButton';
import {Column} from '../../components/layout';
import {Footnote, Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states';
import {Text} from '../../components/Text';
import {selectPendingItems} from '../../domain/applications';
import {createSearchIndex, searchApplications} from '../../domain/searchApplications';
import {useHistory, useRecords} from '../../session/storeHooks';
import {spacing} from '../../theme/tokens';
import {ApplicationList} from './ApplicationList';

function useSearchResults(applications, query) {
  const searchIndex = useMemo(() => createSearchIndex(applications), [applications]);
  return useMemo(() => searchApplications(searchIndex, query), [searchIndex, query]);
}

/** Says how many applications lack a batch, because "nothing found" must not read as "not affected by a recall". */
function NoResults({query, history}) {
  const {t} = useTranslation();
  const count = history.filter((application) => !application.batch).length;
  return (
    <EmptyState
      icon="magnify-close"
      title={t('timeline.noResultTitle')}
      message={t('timeline.noResultMessage', {query})}
    >
      {count > 0 ? <Footnote message={t('timeline.withoutBatch', {count})} /> : null}
    </EmptyState>
  );
}

export function TimelineSearchScreen() {
  const {t} = useTranslation();
  const history = useHistory();
  const applications = useRecords('applications');
  const pendingItems = useMemo(
    () => selectPendingItems(applications).map((item) => ({...item, ...item.correction})),
    [applications],
  );
  const [text, setText] = useState('');
  const query = text.trim();
  const results = useSearchResults(history, query);
  const pendingCount = useSearchResults(pendingItems, query).length;

  return (
    <Screen title={t('timeline.search')} isScrollable={false}>
      <Column gap="small" style={styles.header}>
        <TextField
          label={t('timeline.searchLabel')}
          value={text}
          onChangeText={setText}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            text ? (
              <IconButton
                icon="close"
                label={t('timeline.clearSearch')}
                color="secondaryText"
                onPress={() => setText('')}
              />
            ) : null
          }
        />
        <HistoryNotLoadedNotice />
        <Notice tone="warning" message={pendingCount > 0 && t('timeline.pendingMatches', {count: pendingCount})} />
        {results.length > 0 ? (
          <Text aria-live="polite" variant="caption" color="secondaryText">
            {t('timeline.resultCount', {count: results.length})}
          </Text>
        ) : null}
      </Column>
      <ApplicationList
        applications={results}
        ListEmptyComponent={
          query ? (
            <NoResults query={query} history={history} />
          ) : (
            <EmptyState icon="magnify" title={t('timeline.searchTitle')} message={t('timeline.searchMessage')} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.screen, paddingBottom: spacing.tiny},
});
