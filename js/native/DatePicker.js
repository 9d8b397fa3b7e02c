import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {Button} from '../components/Button';
import {Sheet} from '../components/Sheet';
import {useTheme} from '../theme/useTheme';

function AndroidDatePicker({mode, value, maximumDate, onSelect, onDismiss}) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: true,
      onValueChange: (event, date) => onSelect(date),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosDatePicker({title, mode, value, maximumDate, onSelect, onDismiss}) {
  const {t, i18n} = useTranslation();
  const {colors, dark} = useTheme();
  const [selection, setSelection] = useState(value);
  const footer = <Button label={t('common.done')} onPress={() => onSelect(selection)} />;
  return (
    <Sheet title={title} onDismiss={onDismiss} footer={footer}>
      <DateTimePicker
        mode={mode}
        value={selection}
        maximumDate={maximumDate}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={i18n.language}
        accentColor={colors.primary}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(event, date) => setSelection(date)}
      />
    </Sheet>
  );
}

/**
 * The platform's picker, open while it is mounted. `mode` is `date` or `time`. `value`, `maximumDate` and the argument
 * of `onSelect` are Date objects in the device's time zone.
 */
export function DatePicker(props) {
  return Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;
}
