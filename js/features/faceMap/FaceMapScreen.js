import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TypeFilter} from '../../components/application/TypeFilter';
import {Button} from '../../components/Button';
import {HistoryNotLoadedNotice} from '../../components/HistoryNotLoadedNotice';
import {Column} from '../../components/layout';
import {Footnote, Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useRefreshControl} from '../../components/useRefreshControl';
import {useToday} from '../../components/useToday';
import {filterByType} from '../../domain/applications';
import {calculateShadingLevels, groupByRegion, selectPeriod} from '../../domain/faceMap';
import {FACE_REGION_IDS} from '../../domain/regions';
import {useHistory} from '../../session/storeHooks';
import {FaceCard} from './FaceCard';
import {PeriodChip} from './PeriodChip';
import {RegionApplications} from './RegionApplications';
import {RegionList} from './RegionList';
import {ViewSwitch} from './ViewSwitch';

function calculateMap({history, type, period, today}) {
  const {applications, uncertainCount} = selectPeriod(filterByType(history, type), period, today);
  return {
    applicationCount: applications.length,
    uncertainCount,
    withoutRegionCount: applications.filter(({regionIds}) => regionIds.length === 0).length,
    regions: groupByRegion(applications),
  };
}

export function FaceMapScreen({navigation}) {
  const {t} = useTranslation();
  const history = useHistory();
  const refreshControl = useRefreshControl();
  const [view, setView] = useState('front');
  const [period, setPeriod] = useState('allTime');
  const [type, setType] = useState(null);
  const [selection, setSelection] = useState(null);
  const today = useToday();
  const {applicationCount, uncertainCount, withoutRegionCount, regions} = useMemo(
    () => calculateMap({history, type, period, today}),
    [history, type, period, today],
  );
  const isEmpty = history.length === 0;
  const selectFromList = (regionId) => setSelection({regionId, shouldReveal: true});

  return (
    <Screen
      variant="tab"
      title={t('tabs.FaceMap')}
      actions={isEmpty ? null : <PeriodChip value={period} onChange={setPeriod} />}
      refreshControl={refreshControl}
    >
      <HistoryNotLoadedNotice />
      <Column gap="tiny">
        {isEmpty ? null : <TypeFilter value={type} onChange={setType} />}
        <ViewSwitch value={view} onChange={setView} />
      </Column>
      <FaceCard
        view={view}
        levels={calculateShadingLevels(regions)}
        selectedRegionId={selection?.regionId}
        onRegionPress={(regionId) => setSelection(regionId === selection?.regionId ? null : {regionId})}
      />
      {selection ? (
        <RegionApplications
          selection={selection}
          applications={regions.find(({id}) => id === selection.regionId)?.applications ?? []}
          today={today}
        />
      ) : null}
      {isEmpty ? (
        <>
          <Text color="secondaryText" isCentered>
            {t('faceMap.emptyMessage')}
          </Text>
          <Button label={t('timeline.addFirst')} icon="plus" onPress={() => navigation.navigate('ApplicationForm')} />
        </>
      ) : (
        <Notice icon="filter-outline" message={applicationCount === 0 && t('faceMap.noMatch')} />
      )}
      {uncertainCount > 0 ? <Footnote message={t('faceMap.uncertainDates', {count: uncertainCount})} /> : null}
      <RegionList
        title={t('face.faceSection')}
        regions={regions.filter(({id}) => FACE_REGION_IDS.includes(id))}
        onSelect={selectFromList}
      />
      <RegionList
        title={t('face.offMapSection')}
        regions={regions.filter(({id}) => !FACE_REGION_IDS.includes(id))}
        onSelect={selectFromList}
      />
      {withoutRegionCount > 0 ? <Footnote message={t('faceMap.withoutRegion', {count: withoutRegionCount})} /> : null}
    </Screen>
  );
}
