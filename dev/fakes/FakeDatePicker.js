import dayjs from 'dayjs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../js/components/Button';
import {TextField} from '../../js/components/form/TextField';
import {Sheet} from '../../js/components/Sheet';

/** Takes the date or time as text, in a field whose label is the format: `YYYY-MM-DD` or `HH:mm`. */
export function FakeDatePicker({title, mode, value, onSelect, onDismiss}) {
  const {t} = useTranslation();
  const format = mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm';
  const [text, setText] = useState(dayjs(value).format(format));
  const selection = dayjs(mode === 'date' ? text : `${dayjs(value).format('YYYY-MM-DD')} ${text}`);
  const footer = (
    <Button label={t('common.done')} disabled={!selection.isValid()} onPress={() => onSelect(selection.toDate())} />
  );
  return (
    <Sheet title={title} footer={footer} onDismiss={onDismiss}>
      <TextField label={format} defaultValue={text} onChangeText={setText} />
    </Sheet>
  );
}
