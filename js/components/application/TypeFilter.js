import {useTranslation} from 'react-i18next';
import {APPLICATION_TYPES} from '../../domain/applications';
import {FilterChips} from '../FilterChips';

/** `value` is an application type, or null for all types. */
export function TypeFilter({value, onChange}) {
  const {t} = useTranslation();
  const options = [
    {value: null, label: t('application.allTypes')},
    ...APPLICATION_TYPES.map((type) => ({value: type, label: t(`types.${type}`)})),
  ];
  return <FilterChips label={t('application.typeFilter')} options={options} value={value} onChange={onChange} />;
}
