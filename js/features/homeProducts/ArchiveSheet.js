import {useTranslation} from 'react-i18next';
import {Form, SubmitButton} from '../../components/form/Form';
import {FormDateField} from '../../components/form/FormDateField';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {formatNumericDate, getToday} from '../../domain/calendarDates';
import {validateArchiveDate} from '../../domain/homeProductForm';
import {parseExactDate} from '../../domain/parseDate';
import {omitEmptyErrors} from '../../domain/text';

/** Asks for the first day without `product`, and passes it to `onArchive`. */
export function ArchiveSheet({product, onArchive, onDismiss}) {
  const {t} = useTranslation();
  return (
    <Sheet title={t('homeProducts.archive')} onDismiss={onDismiss}>
      <Text color="secondaryText">{t('homeProducts.archiveMessage')}</Text>
      <Form
        initialValues={{date: formatNumericDate(getToday())}}
        validate={({date}) => omitEmptyErrors({date: validateArchiveDate(date, product, getToday())})}
        onSubmit={({date}) => onArchive(parseExactDate(date).date)}
      >
        <>
          <FormDateField name="date" label={t('homeProducts.archiveDate')} parseText={parseExactDate} />
          <SubmitButton label={t('homeProducts.confirmArchive')} />
        </>
      </Form>
    </Sheet>
  );
}
