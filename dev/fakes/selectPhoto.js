import {createPhotoError} from '../../js/domain/photos';
import {drawSamplePhoto} from './drawSamplePhoto';

/**
 * Returns a fake `selectPhoto`. Each call takes the first of its `nextResults`: `{dataUri}`, `{sample}`, `{errorCode}`
 * or `{isCancelled}`. Without one, it draws the samples in turn, which needs a browser. `sources` lists the calls.
 */
export function createFakeSelectPhoto() {
  const nextResults = [];
  const sources = [];

  async function selectPhoto(source, savePhoto) {
    const defaultResult = {sample: ['before', 'after', 'label'][sources.length % 3]};
    const {dataUri, sample, errorCode, isCancelled} = nextResults.shift() ?? defaultResult;
    sources.push(source);
    if (errorCode) {
      throw createPhotoError(errorCode, `The fake picker failed with ${errorCode}.`);
    }
    if (isCancelled) {
      return false;
    }
    await savePhoto(dataUri ?? drawSamplePhoto(sample));
    return true;
  }

  return Object.assign(selectPhoto, {nextResults, sources});
}
