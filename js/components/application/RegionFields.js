import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatAmountNumber} from '../../domain/amounts';
import {resolveUnit, sumRegionAmounts} from '../../domain/applicationForm';
import {spacing} from '../../theme/tokens';
import {CheckRow} from '../CheckRow';
import {RegionPicker} from '../face/RegionPicker';
import {FormTextField} from '../form/FormTextField';
import {FieldError} from '../form/TextField';
import {useFormField} from '../form/useFormField';
import {Column} from '../layout';
import {Text} from '../Text';
import {useFocusOrder} from './useFocusOrder';

function RegionAmountFields() {
  const {t, i18n} = useTranslation();
  const {values} = useFormikContext();
  const {ref, value: isEnabled, error, setValue} = useFormField('hasRegionAmounts');
  const sum = formatAmountNumber(sumRegionAmounts(values, i18n.language), i18n.language);
  const {getFocusProps} = useFocusOrder(values.regionIds);
  const unit = resolveUnit(values);
  const unitText = unit && (
    <Text variant="label" color="secondaryText" style={styles.unit}>
      {t(`units.short.${unit}`)}
    </Text>
  );
  return (
    <Column ref={ref} collapsable={false} gap="small">
      <CheckRow title={t('application.splitByRegion')} isChecked={isEnabled} onPress={() => setValue(!isEnabled)} />
      {isEnabled ? (
        <>
          {values.regionIds.map((id) => (
            <FormTextField
              key={id}
              name={`regionAmounts.${id}`}
              label={t(`regions.${id}`)}
              inputMode="decimal"
              trailing={unitText}
              {...getFocusProps(id)}
            />
          ))}
          <Text variant="label" color="secondaryText">
            {t('application.regionSum', {sum})}
          </Text>
          <FieldError message={error} />
        </>
      ) : null}
    </Column>
  );
}

/** The region picker and, with several regions, the optional amount of each. */
export function RegionFields({isUnknownAllowed}) {
  const {values} = useFormikContext();
  const {ref, value: regionIds, error, setValue} = useFormField('regionIds');
  const minRegionCount = values.hasRegionAmounts ? 1 : 2;
  return (
    <Column ref={ref} collapsable={false} gap="small">
      <FieldError message={error} />
      <RegionPicker regionIds={regionIds} isUnknownAllowed={isUnknownAllowed} onChange={setValue} />
      {regionIds.length >= minRegionCount ? <RegionAmountFields /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  unit: {paddingRight: spacing.card},
});
