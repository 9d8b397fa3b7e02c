import {createRoutineFormatter} from '../../../locales/createRoutineFormatter';
import {createTable} from './createTable';

const COLUMN_WIDTHS = {product: 180, category: 97, schedule: 118, period: 128};

/** Appends a table of home `products`, or nothing when there is none. */
export function appendHomeProducts(context, title, products) {
  const {formatCategory, formatSlots, formatWeekdays, listPeriodLabels} = createRoutineFormatter(context.t);
  const table = createTable(context, {title, columnWidths: COLUMN_WIDTHS});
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
