import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../components/Chip';
import {OptionSheet} from '../../components/OptionSheet';
import {MAP_PERIODS} from '../../domain/faceMap';

export function PeriodChip({value, onChange}) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`faceMap.periods.${value}`);
  return (
    <>
      <Chip
        label={label}
        aria-label={`${t('faceMap.period')}: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <OptionSheet
          title={t('faceMap.period')}
          options={MAP_PERIODS.map((period) => ({value: period, label: t(`faceMap.periods.${period}`)}))}
          value={value}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
