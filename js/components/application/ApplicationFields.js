import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {resolveUnit} from '../../domain/applicationForm';
import {isAppliedAfterExpiry} from '../../domain/applications';
import {parseApproximateDate, parseExactDate, parseExpiryDate} from '../../domain/parseDate';
import {FieldRow} from '../form/FieldRow';
import {FormDateField} from '../form/FormDateField';
import {FormTextField} from '../form/FormTextField';
import {Notice} from '../Notice';
import {Section} from '../Section';
import {AmountField} from './AmountField';
import {KeptDateRow} from './KeptDateRow';
import {ProductField} from './ProductField';
import {RegionFields} from './RegionFields';
import {TypeField} from './TypeField';
import {useFocusOrder} from './useFocusOrder';

const FOCUS_ORDER = ['productName', 'brand', 'batch', 'expiryDate', 'date', 'amount'];

/**
 * The fields of an application, for a Form with the values of `createFormValues`.
 * `suggestions` has optional elements to show with the fields `product`, `batch`, `date`, `regions` and
 * `professional`. `ownProductIndex` goes to ProductField. With `isDateKept`, the form starts by stating its date.
 */
export function ApplicationFields({isClinic = false, isDateKept = false, suggestions = {}, ownProductIndex}) {
  const {t} = useTranslation();
  const {values} = useFormikContext();
  const {focusField, getFocusProps} = useFocusOrder(FOCUS_ORDER);
  const dates = {date: parseApproximateDate(values.date).date, expiryDate: parseExpiryDate(values.expiryDate).date};

  return (
    <>
      {isDateKept ? <KeptDateRow onEdit={() => focusField('date')} /> : null}
      <TypeField />
      <Section title={t('application.productSection')}>
        {suggestions.product}
        <ProductField
          isUnknownAllowed={!isClinic}
          ownProductIndex={ownProductIndex}
          {...getFocusProps('productName')}
        />
        <FormTextField name="brand" label={t('application.brand')} autoCorrect={false} {...getFocusProps('brand')} />
        <FieldRow>
          <FormTextField
            name="batch"
            label={t('application.batch')}
            autoCapitalize="characters"
            autoCorrect={false}
            isMono
            {...getFocusProps('batch')}
          />
          <FormDateField
            name="expiryDate"
            label={t('application.expiryDate')}
            focusHint={t('application.expiryHint')}
            parseText={parseExpiryDate}
            isFutureAllowed
            autoCorrect={false}
            {...getFocusProps('expiryDate')}
          />
        </FieldRow>
        {suggestions.batch}
        <Notice tone="warning" message={isAppliedAfterExpiry(dates) && t('application.expiryWarning')} />
      </Section>
      <Section title={t('application.applicationSection')}>
        <FieldRow>
          <FormDateField
            name="date"
            label={t('application.date')}
            focusHint={isClinic ? undefined : t('application.approximateDateHint')}
            parseText={isClinic ? parseExactDate : parseApproximateDate}
            autoCorrect={false}
            {...getFocusProps('date')}
          />
          <AmountField {...getFocusProps('amount')} />
        </FieldRow>
        {suggestions.date}
        {resolveUnit(values) === 'other' ? (
          <FormTextField
            name="unitLabel"
            label={t('application.unitLabel')}
            hint={t('application.unitLabelHint')}
            autoCapitalize="none"
          />
        ) : null}
        {/* A new form can keep the date and the professional of the previous one, so they are checked together. */}
        <FormTextField
          name="professional"
          label={t('application.professional')}
          placeholder={isClinic ? undefined : t('application.professionalPlaceholder')}
          autoCorrect={false}
          autoCapitalize="words"
        />
        {suggestions.professional}
      </Section>
      <Section title={t('application.regions')}>
        {suggestions.regions}
        <RegionFields isUnknownAllowed={!isClinic} />
      </Section>
      <Section title={t('application.detailsSection')}>
        <FormTextField
          name="notes"
          label={t('application.notes')}
          hint={isClinic ? t('application.visibleToPatient') : undefined}
          multiline
        />
      </Section>
    </>
  );
}
