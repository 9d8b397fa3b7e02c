import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {APPLICATION_TYPES} from '../../domain/applications';
import {APPLICATION_TYPE_ICONS} from '../../theme/tokens';
import {Chip, ChipGroup} from '../Chip';
import {FieldError} from '../form/TextField';
import {useFormField} from '../form/useFormField';

export function TypeField() {
  const {t} = useTranslation();
  const {ref, value, error, setValue} = useFormField('type');
  return (
    <View ref={ref} collapsable={false}>
      <ChipGroup role="radiogroup" aria-label={t('application.type')}>
        {APPLICATION_TYPES.map((type) => (
          <Chip
            key={type}
            role="radio"
            label={t(`types.${type}`)}
            icon={type === value ? APPLICATION_TYPE_ICONS[type] : undefined}
            isSelected={type === value}
            onPress={() => setValue(type)}
          />
        ))}
      </ChipGroup>
      <FieldError message={error} />
    </View>
  );
}
