import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {Form, SubmitButton} from '../../components/form/Form';
import {FormDateField} from '../../components/form/FormDateField';
import {FormTextField} from '../../components/form/FormTextField';
import {Footnote} from '../../components/Notice';
import {DayRow} from '../../components/routine/DayRow';
import {SLOT_ICONS} from '../../components/routine/icons';
import {useRoutineFormatter} from '../../components/routine/useRoutineFormatter';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/Toast';
import {getToday} from '../../domain/calendarDates';
import {
  buildNewProduct,
  buildProductEdit,
  createProductFormValues,
  validateHomeProduct,
} from '../../domain/homeProductForm';
import {HOME_PRODUCT_CATEGORIES, SLOTS, WEEKDAYS} from '../../domain/homeProducts';
import {parseExactDate} from '../../domain/parseDate';
import {useSession} from '../../session/SessionContext';
import {BarcodeField} from './BarcodeField';
import {ChipsField} from './ChipsField';
import {WeekdayChip} from './WeekdayChip';

function ProductFields({storedCategory}) {
  const {t} = useTranslation();
  const {formatCategory} = useRoutineFormatter();
  const categories = [...new Set([...HOME_PRODUCT_CATEGORIES, storedCategory].filter(Boolean))];
  return (
    <>
      <BarcodeField />
      <FormTextField name="name" label={t('homeProducts.name')} autoCapitalize="sentences" autoCorrect={false} />
      <FormTextField name="brand" label={t('homeProducts.brand')} autoCapitalize="words" autoCorrect={false} />
      <ChipsField
        name="category"
        label={t('homeProducts.category')}
        options={categories.map((value) => ({value, label: formatCategory(value)}))}
      />
      <ChipsField
        name="slots"
        label={t('homeProducts.schedule')}
        isMultiple
        options={SLOTS.map((value) => ({value, label: t(`routine.slots.${value}`), icon: SLOT_ICONS[value]}))}
      />
      <ChipsField
        name="weekdays"
        label={t('homeProducts.weekdays')}
        isMultiple
        Group={DayRow}
        Option={WeekdayChip}
        options={WEEKDAYS.map((value) => ({
          value,
          label: t(`routine.shortWeekdays.${value}`),
          'aria-label': t(`routine.weekdays.${value}`),
        }))}
      />
      <FormDateField name="startDate" label={t('homeProducts.startDate')} parseText={parseExactDate} isFutureAllowed />
    </>
  );
}

/** Adds a home product or, with the parameter `id`, edits one. */
export function HomeProductFormScreen({navigation, route}) {
  const {t} = useTranslation();
  const {store} = useSession();
  const showToast = useToast();
  const getProduct = () => store.getRecord('homeProducts', route.params?.id);
  const [initialProduct] = useState(getProduct);
  const [initialValues] = useState(() => createProductFormValues(initialProduct, getToday()));

  async function handleSubmit(values) {
    const product = getProduct();
    const today = getToday();
    // When another device has deleted the edited product, what was typed is saved as a new one.
    const record = product
      ? buildProductEdit(values, {product, checks: store.listRecords('routineChecks'), today})
      : {id: createUuid(), ...buildNewProduct(values, today)};
    await store.saveRecord('homeProducts', record);
    showToast(t('homeProducts.saved'));
    navigation.goBack();
  }

  return (
    <Form
      initialValues={initialValues}
      validate={(values) => validateHomeProduct(values, getProduct())}
      onSubmit={handleSubmit}
    >
      <Screen
        variant="form"
        title={t(initialProduct ? 'homeProducts.editTitle' : 'homeProducts.addTitle')}
        footer={<SubmitButton label={t('homeProducts.save')} />}
      >
        <ProductFields storedCategory={initialProduct?.category} />
        <Footnote message={t(initialProduct ? 'homeProducts.editExplanation' : 'homeProducts.addExplanation')} />
        <DiscardGuard />
      </Screen>
    </Form>
  );
}
