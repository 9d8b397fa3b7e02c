import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatAmountNumber} from '../../domain/amounts';
import {resolveUnit, sumRegionAmounts} from '../../domain/applicationForm';
import {UNITS} from '../../domain/applications';
import {sizes, spacing} from '../../theme/tokens';
import {FormTextField} from '../form/FormTextField';
import {Icon} from '../Icon';
import {OptionSheet} from '../OptionSheet';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

/** The total amount and its unit. While it is empty, its placeholder is the sum of the amounts by region. */
export function AmountField(fieldProps) {
  const {t, i18n} = useTranslation();
  const {values, setFieldValue} = useFormikContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unit = resolveUnit(values);
  const unitName = unit ? t(`units.short.${unit}`) : '';
  const regionSum = values.hasRegionAmounts ? sumRegionAmounts(values, i18n.language) : 0;

  const unitButton = (
    <Touchable
      aria-label={`${t('application.unit')} ${unitName}`}
      onPress={() => setIsSheetOpen(true)}
      style={styles.unit}
    >
      <Text variant="label" color="primary">
        {unitName}
      </Text>
      <Icon name="chevron-down" size={20} color="secondaryText" />
    </Touchable>
  );
  return (
    <>
      <FormTextField
        name="amount"
        label={t('application.amount')}
        inputMode="decimal"
        placeholder={regionSum > 0 ? formatAmountNumber(regionSum, i18n.language) : undefined}
        trailing={unitButton}
        {...fieldProps}
      />
      {isSheetOpen ? (
        <OptionSheet
          title={t('application.unit')}
          options={UNITS.map((value) => ({value, label: t(`units.long.${value}`)}))}
          value={unit}
          onSelect={(value) => setFieldValue('unit', value)}
          onDismiss={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  unit: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingRight: spacing.small,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
