import {describeProduct} from '../describeProduct';
import {createTable} from './createTable';

const COLUMN_WIDTHS = {product: 132, treatedRegions: 136, period: 122, batches: 133};

/** Appends one row for each of the `products` of `summarizeHistory`: what was applied, where, when, and its batches. */
export async function appendProducts(context, products) {
  const table = createTable(context, {title: context.t('summary.products'), columnWidths: COLUMN_WIDTHS});
  for (const product of products) {
    const texts = describeProduct(product, context);
    table.appendRow({
      cells: [
        [
          [texts.name, 'strong'],
          [texts.typeAndBrand, 'secondary'],
        ],
        [[texts.regions, 'body']],
        [
          [texts.period, 'body'],
          [texts.applicationCount, 'secondary'],
        ],
        [
          [texts.batches.join(', '), 'mono'],
          [texts.earlierBatches, 'secondary'],
          [texts.withoutBatch, 'secondary'],
          [texts.afterExpiry, 'warning'],
        ],
      ],
    });
    await context.completeStep();
  }
}
