import {fillFields, pressButton} from './actions';
import {showCode} from './scanner';

/** Overrides for `buildItemContent`. */
export const TOXIN = {
  type: 'toxin',
  productName: 'Toxina A 100',
  batch: 'C7731',
  expiryDate: '2099-11-30',
  amount: 36,
  unit: 'U',
  regionIds: ['forehead', 'glabella'],
  professional: 'Dra. Ana Exemplo',
};
export const FILLER = {productName: 'Hialurônico Lips', batch: 'L2291', expiryDate: '2099-03-01'};

export function getVisitCard(page, text = 'Marina E.') {
  return page.getByRole('button', {name: text});
}

/** Finds an item on the clinic's visit screen, or on the patient's review screen. */
export function getItemCard(page, productName) {
  return page.getByRole('group', {name: productName});
}

export function chooseChip(page, name) {
  return page.getByRole('radio', {name}).click();
}

export function selectRegion(page, regionId) {
  return page.getByTestId(`region-${regionId}`).filter({visible: true}).click();
}

export async function enterCode(page, code) {
  await fillFields(page, {'Código de atendimento': code});
  await pressButton(page, 'Iniciar');
}

/** Reports a QR to the open scanner. */
export function scanQrCode(page, value) {
  return showCode(page, {format: 'qr-code', value});
}

/** Opens the review on a patient's device. */
export function openReview(page) {
  return page.getByRole('button', {name: /para revisar/}).click();
}
