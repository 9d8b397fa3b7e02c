import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../IconButton';
import {Fill, Row} from '../layout';
import {Notice} from '../Notice';

/** States the date that a form has kept from the previous one. On a small screen, its field starts out of view. */
export function KeptDateRow({onEdit}) {
  const {t} = useTranslation();
  const {values, initialValues} = useFormikContext();
  // The row stays after an edit, because removing it would move the focused field.
  const messageKey = values.date === initialValues.date ? 'application.keptDate' : 'application.currentDate';
  return (
    <Row gap="tiny">
      <Fill>
        <Notice tone="primary" icon="calendar-blank-outline" message={t(messageKey, {date: values.date})} />
      </Fill>
      <IconButton icon="pencil-outline" label={t('application.editDate')} onPress={onEdit} />
    </Row>
  );
}
