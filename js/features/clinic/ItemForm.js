import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {ApplicationFields} from '../../components/application/ApplicationFields';
import {SuggestionRow} from '../../components/application/SuggestionRow';
import {Form} from '../../components/form/Form';
import {buildApplicationContent, validateApplication} from '../../domain/applicationForm';
import {formatNumericDate, getToday} from '../../domain/calendarDates';
import {pickItemContent} from '../../domain/clinicItems';
import {applyBatch, applyProduct, findSelectedProduct, listUnexpiredBatches} from '../../domain/clinicSuggestions';
import {listProductOptions} from '../../domain/productChoices';
import {useSuggestions} from '../../session/useSuggestions';
import {TodaysBatchRow} from './TodaysBatchRow';

/** A Form with the rules of a clinic's item. `onSubmit` receives the item's content. */
export function ItemForm({onSubmit, ...props}) {
  const {language} = useTranslation().i18n;
  return (
    <Form
      validate={(values) => validateApplication(values, {today: getToday(), language, isClinic: true})}
      onSubmit={(values) => onSubmit(pickItemContent(buildApplicationContent(values, language)))}
      {...props}
    />
  );
}

/** The application fields, with the clinic's recent products, batches and professionals. */
export function ItemFields() {
  const {t} = useTranslation();
  const {values, setValues, setFieldValue} = useFormikContext();
  const {products, professionals} = useSuggestions();
  const selectedProduct = findSelectedProduct(products, values);
  const batches = selectedProduct ? listUnexpiredBatches(selectedProduct, getToday()) : [];

  function formatBatch({batch, expiryDate}) {
    return expiryDate ? t('clinic.form.batchWithExpiry', {batch, date: formatNumericDate(expiryDate)}) : batch;
  }

  const suggestions = {
    product: (
      <>
        <TodaysBatchRow />
        <SuggestionRow
          label={t('clinic.form.recentProducts')}
          options={listProductOptions(products)}
          value={selectedProduct}
          onChange={(product) => setValues(applyProduct(values, product))}
        />
      </>
    ),
    batch: (
      <SuggestionRow
        label={t('clinic.form.recentBatches')}
        options={batches.map((batch) => ({value: batch, label: formatBatch(batch)}))}
        value={batches.find(({batch}) => batch === values.batch)}
        isMono
        onChange={(batch) => setValues(applyBatch(values, batch))}
      />
    ),
    professional: (
      <SuggestionRow
        label={t('clinic.form.recentProfessionals')}
        options={professionals.map((name) => ({value: name, label: name}))}
        value={values.professional}
        onChange={(name) => setFieldValue('professional', name)}
      />
    ),
  };
  return <ApplicationFields isClinic suggestions={suggestions} />;
}
