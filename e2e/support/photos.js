import {createI18n} from '../../js/locales/createI18n';
import {pressButton} from './actions';
import {expect} from './fixtures';

const SAMPLES_BY_KIND = {Antes: 'before', Depois: 'after', Rótulo: 'label'};

/** Sets what the fake picker returns next. See `createFakeSelectPhoto`. */
export function queuePickerResult(page, result) {
  return page.evaluate((nextResult) => window.services.selectPhoto.nextResults.push(nextResult), result);
}

/** Adds a photo to the open application. `kind` is the label of the chip, and `t` translates for the page. */
export async function addPhoto(page, kind, pickerResult = {sample: SAMPLES_BY_KIND[kind]}, t = createI18n('pt-BR').t) {
  await queuePickerResult(page, pickerResult);
  await page.getByRole('button', {name: t('photos.add')}).click();
  await page.getByRole('radio', {name: kind}).click();
  await pressButton(page, t('photos.chooseFromLibrary'));
  await page.getByRole('dialog').waitFor({state: 'detached'});
}

/** Resolves with the names of the account's photo files on the device. */
export function listPhotoFiles(page, account) {
  return page.evaluate((userId) => window.services.openPhotoDirectory(userId).listNames(), account.user.id);
}

function isOpaque(element) {
  for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
    if (window.getComputedStyle(ancestor).opacity !== '1') {
      return false;
    }
  }
  return true;
}

/** Resolves when the photo screen that contains `locator` has faded in. */
export function waitForFadeIn(locator) {
  return expect.poll(() => locator.evaluate(isOpaque)).toBe(true);
}
