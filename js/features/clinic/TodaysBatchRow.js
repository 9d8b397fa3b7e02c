import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {SuggestionRow} from '../../components/application/SuggestionRow';
import {getToday} from '../../domain/calendarDates';
import {applyBatch, applyProduct, findSelectedBatch, listTodaysBatches} from '../../domain/clinicSuggestions';
import {selectFinishedItems} from '../../domain/visitDraft';
import {useDrafts} from '../../session/storeHooks';
import {useVisitPages} from './queries';

/** Fills product, batch and expiry at once from today's sent or unsent items, because one vial serves several patients. */
export function TodaysBatchRow() {
  const {t} = useTranslation();
  const {values, setValues} = useFormikContext();
  const {data: openVisits = []} = useVisitPages({isOpen: true});
  const draftItems = Object.values(useDrafts()).flatMap(({items}) => selectFinishedItems(items));
  const sentItems = openVisits.flatMap(({items}) => items);
  const batches = listTodaysBatches(
    [...draftItems.map(({content}) => content), ...sentItems.map((item) => item.correction ?? item)],
    getToday(),
  );
  return (
    <SuggestionRow
      label={t('clinic.form.todaysBatches')}
      options={batches.map((content) => ({value: content, label: `${content.productName} · ${content.batch}`}))}
      value={findSelectedBatch(batches, values)}
      isMono
      onChange={(content) => setValues(applyBatch(applyProduct(values, content), content))}
    />
  );
}
