import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TypeFilter} from '../../components/application/TypeFilter';
import {Button} from '../../components/Button';
import {ClinicActions} from '../../components/clinics/ClinicActions';
import {ReviewBanner} from '../../components/clinics/ReviewBanner';
import {FloatingButton} from '../../components/FloatingButton';
import {IconButton} from '../../components/IconButton';
import {Column} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states';
import {SyncIndicator} from '../../components/SyncIndicator';
import {useRefreshControl} from '../../components/useRefreshControl';
import {filterByType} from '../../domain/applications';
import {useHistory} from '../../session/storeHooks';
import {sizes} from '../../theme/tokens';
import {ApplicationList} from './ApplicationList';
import {EmptyTimeline} from './EmptyTimeline';
import {useAddedApplication} from './useAddedApplication';

export function TimelineScreen({navigation}) {
  const {t} = useTranslation();
  const history = useHistory();
  const refreshControl = useRefreshControl();
  const [type, setType] = useState(null);
  const applications = useMemo(() => filterByType(history, type), [history, type]);
  const {addedId, watchAdditions} = useAddedApplication();
  const isEmpty = history.length === 0;

  // An active filter could hide the application that the user is about to save.
  function addApplication() {
    setType(null);
    watchAdditions();
    navigation.navigate('ApplicationForm');
  }

  const actions = (
    <>
      {isEmpty ? null : (
        <IconButton
          icon="magnify"
          label={t('timeline.search')}
          isOutlined
          onPress={() => navigation.navigate('TimelineSearch')}
        />
      )}
      <ClinicActions />
    </>
  );
  const notices = (
    <>
      <SyncIndicator />
      <ReviewBanner />
    </>
  );

  if (isEmpty) {
    return (
      <Screen variant="tab" title={t('tabs.Timeline')} actions={actions} refreshControl={refreshControl}>
        {notices}
        <EmptyTimeline onAdd={addApplication} />
      </Screen>
    );
  }
  return (
    <Screen
      variant="tab"
      title={t('tabs.Timeline')}
      actions={actions}
      isScrollable={false}
      floatingButton={<FloatingButton label={t('common.add')} onPress={addApplication} />}
    >
      <ApplicationList
        applications={applications}
        highlightedId={addedId}
        hasFloatingButton
        refreshControl={refreshControl}
        ListHeaderComponent={
          <Column gap="small">
            {notices}
            <TypeFilter value={type} onChange={setType} />
          </Column>
        }
        ListFooterComponent={applications.length > 0 ? <View style={styles.toastClearance} /> : null}
        ListEmptyComponent={
          <EmptyState
            icon="filter-outline"
            title={t('timeline.noTypeTitle')}
            message={t('timeline.noTypeMessage', {type: t(`types.${type}`)})}
          >
            <Button label={t('timeline.showAll')} variant="text" onPress={() => setType(null)} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Lets a new application at the end of the list scroll above the toast that confirms it.
  toastClearance: {height: sizes.button},
});
