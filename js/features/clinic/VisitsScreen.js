import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FilterChips} from '../../components/FilterChips';
import {IconButton} from '../../components/IconButton';
import {Column} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/states';
import {ConnectionNotice} from './ConnectionNotice';
import {useVisitPages} from './queries';
import {VisitCard} from './VisitCard';
import {VisitList} from './VisitList';

const STATUS_FILTERS = ['pending', 'rejected', 'confirmed'];

/** Every visit of this clinic, newest first. With a status chosen, it shows only the items that have it. */
export function VisitsScreen({navigation}) {
  const {t} = useTranslation();
  const [status, setStatus] = useState(undefined);
  const query = useVisitPages({status});
  const options = [undefined, ...STATUS_FILTERS].map((value) => ({value, label: t(`clinic.filter.${value ?? 'all'}`)}));

  const searchButton = (
    <IconButton
      icon="magnify"
      label={t('clinic.search.title')}
      isOutlined
      onPress={() => navigation.navigate('BatchSearch')}
    />
  );
  const emptyState = status ? (
    <EmptyState
      icon="filter-outline"
      title={t(`clinic.filter.empty.${status}`)}
      message={t('clinic.filter.emptyMessage')}
    >
      <Button label={t('clinic.filter.showAll')} variant="text" onPress={() => setStatus(undefined)} />
    </EmptyState>
  ) : (
    <EmptyState icon="clipboard-text-outline" title={t('clinic.visits.emptyTitle')} message={t('clinic.visits.empty')}>
      <Button label={t('clinic.visits.start')} onPress={() => navigation.navigate('Reception')} />
    </EmptyState>
  );

  return (
    <Screen variant="tab" title={t('tabs.ClinicVisits')} actions={searchButton} isScrollable={false}>
      <VisitList
        query={query}
        header={
          <Column gap="small">
            {query.data ? <ConnectionNotice isStale={query.isRefetchError} /> : null}
            <FilterChips label={t('clinic.filter.label')} options={options} value={status} onChange={setStatus} />
          </Column>
        }
        renderVisit={(visit) => <VisitCard visit={visit} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
