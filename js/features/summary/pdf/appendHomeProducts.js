import {selectActiveProducts, selectArchivedProducts} from '../../../domain/homeProducts';
import {createRoutineFormatter} from '../../../locales/createRoutineFormatter';
import {createTable} from './createTable';

const COLUMN_WIDTHS = {product: 190, category: 97, schedule: 118, period: 118};

function appendTable({canvas, t}, title, products) {
  const {formatCategory, formatSlots, formatWeekdays, listPeriodLabels} = createRoutineFormatter(t);
  const table = createTable(canvas, {
    title,
    columns: Object.entries(COLUMN_WIDTHS).map(([name, width]) => ({label: t(`summary.pdf.columns.${name}`), width})),
  });
  for (const product of products) {
    table.appendRow({
      cells: [
        [
          [product.name, 'strong'],
          [product.brand, 'secondary'],
        ],
        [[formatCategory(product.category), 'body']],
        [
          [formatSlots(product.slots), 'body'],
          [formatWeekdays(product.weekdays), 'secondary'],
        ],
        listPeriodLabels(product).map((label) => [label, 'body']),
      ],
    });
  }
}

/** Appends the current routine and the product history. A table without rows draws nothing. */
export function appendHomeProducts(context, homeProducts) {
  appendTable(context, context.t('summary.homeRoutine'), selectActiveProducts(homeProducts));
  appendTable(context, context.t('summary.pdf.homeProductHistory'), selectArchivedProducts(homeProducts));
}
