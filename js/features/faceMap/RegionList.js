import {useTranslation} from 'react-i18next';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useFormatter} from '../../components/useFormatter';
import {getShadingLevel} from '../../domain/faceMap';
import {ShadingSwatch} from './ShadingSwatch';

/** `regions` are entries of `groupByRegion`. The list also gives screen readers what the face shows. */
export function RegionList({title, regions, onSelect}) {
  const {t} = useTranslation();
  const {formatApplicationDate, formatRegion} = useFormatter();
  if (regions.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ListCard>
        {regions.map(({id, applications}) => (
          <ListRow
            key={id}
            leading={<ShadingSwatch level={getShadingLevel(applications.length)} />}
            title={formatRegion(id)}
            description={t('faceMap.countAndLatestDate', {
              count: applications.length,
              date: formatApplicationDate(applications[0], 'short').replace(/ /g, '\u00a0'),
            })}
            onPress={() => onSelect(id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
