import {useFormikContext} from 'formik';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ApplicationFields} from '../../components/application/ApplicationFields';
import {SuggestionRow} from '../../components/application/SuggestionRow';
import {Notice} from '../../components/Notice';
import {useFormatter} from '../../components/useFormatter';
import {
  filterByProductName,
  hasApplicationOnDate,
  hasSameRegions,
  listRecentProfessionals,
  listRecentRegionSets,
} from '../../domain/historySuggestions';
import {indexOwnProducts} from '../../domain/productChoices';

/** The application fields, with the products, regions and professionals of `history`. */
export function NewApplicationFields({history, isDateKept}) {
  const {t} = useTranslation();
  const {listRegionLabels} = useFormatter();
  const {values, setFieldValue} = useFormikContext();
  const ownProductIndex = useMemo(() => indexOwnProducts(history), [history]);
  const professionals = useMemo(() => listRecentProfessionals(history), [history]);
  const productHistory = useMemo(() => filterByProductName(history, values.productName), [history, values.productName]);
  const regionSets = useMemo(() => listRecentRegionSets(productHistory), [productHistory]);

  const suggestions = {
    date: (
      <Notice
        tone="warning"
        message={hasApplicationOnDate(productHistory, values.date) && t('application.sameDateWarning')}
      />
    ),
    regions: (
      <SuggestionRow
        label={t('application.recentRegions')}
        options={regionSets.map((regionIds) => ({value: regionIds, label: listRegionLabels(regionIds).join(', ')}))}
        value={regionSets.find((regionIds) => hasSameRegions(regionIds, values.regionIds))}
        onChange={(regionIds) => setFieldValue('regionIds', regionIds)}
      />
    ),
    professional: (
      <SuggestionRow
        label={t('application.recentProfessionals')}
        options={professionals.map((name) => ({value: name, label: name}))}
        value={values.professional}
        onChange={(name) => setFieldValue('professional', name)}
      />
    ),
  };
  return <ApplicationFields isDateKept={isDateKept} ownProductIndex={ownProductIndex} suggestions={suggestions} />;
}
