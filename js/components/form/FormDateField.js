import dayjs from 'dayjs';
import {useField} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {formatNumericDate, toCalendarDate} from '../../domain/calendarDates';
import {useServices} from '../../services/ServicesContext';
import {IconButton} from '../IconButton';
import {FormTextField} from './FormTextField';

/** A date that is typed or picked. The field's value is text, which `parseText` from `domain/parseDate` reads. */
export function FormDateField({name, label, parseText, isFutureAllowed = false, ...props}) {
  const {t} = useTranslation();
  const {DatePicker} = useServices();
  const [{value}, , {setValue, setTouched}] = useField(name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {date, precision} = parseText(value);

  // Rewriting the text shows the user how it was understood.
  function handleBlur() {
    setTouched(true);
    if (date) {
      setValue(formatNumericDate(date, precision));
    }
  }

  function selectDate(selectedDate) {
    setIsPickerOpen(false);
    setValue(formatNumericDate(toCalendarDate(selectedDate)));
  }

  return (
    <>
      <FormTextField
        name={name}
        label={label}
        placeholder={t('common.datePlaceholder')}
        keyboardType={Platform.select({ios: 'numbers-and-punctuation', default: 'numeric'})}
        selectTextOnFocus
        onBlur={handleBlur}
        trailing={
          <IconButton
            icon="calendar-blank-outline"
            label={t('common.openCalendar', {label})}
            color="secondaryText"
            onPress={() => setIsPickerOpen(true)}
          />
        }
        {...props}
      />
      {isPickerOpen ? (
        <DatePicker
          title={label}
          mode="date"
          value={dayjs(date).toDate()}
          maximumDate={isFutureAllowed ? undefined : new Date()}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      ) : null}
    </>
  );
}
