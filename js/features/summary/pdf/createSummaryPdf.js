import fontkit from '@pdf-lib/fontkit';
import {PDFDocument} from 'pdf-lib';
import {getToday} from '../../../domain/calendarDates';
import {groupByRegion} from '../../../domain/faceMap';
import {selectActiveProducts, selectArchivedProducts} from '../../../domain/homeProducts';
import {summarizeHistory} from '../../../domain/summary';
import {createFormatter} from '../../../locales/createFormatter';
import {appendApplications} from './appendApplications';
import {appendHomeProducts} from './appendHomeProducts';
import {appendOverview} from './appendOverview';
import {appendPhotos} from './appendPhotos';
import {appendProducts} from './appendProducts';
import {appendRegionCounts} from './appendRegionCounts';
import {createCanvas} from './createCanvas';
import {createTypeface, MISSING_CHARACTER_MARK} from './createTypeface';
import {drawPageMargins} from './drawPageMargins';
import {FONT_FAMILIES, LINE_HEIGHT, TEXT_STYLES} from './layout';

// The longest time for which drawing keeps the JavaScript thread from handling input.
const MAX_BLOCKING_TIME_MS = 80;
// The share of the progress that drawing takes. Compressing and encoding the file take the rest.
const DRAWING_SHARE = 0.8;
// pdf-lib yields after compressing this many objects. A page has two.
const SAVED_OBJECTS_PER_TICK = 8;

async function embedTypefaces(pdf, readFont) {
  pdf.registerFontkit(fontkit);
  const embedTypeface = async (family) => [
    family,
    createTypeface(await pdf.embedFont(await readFont(family), {subset: true})),
  ];
  return Object.fromEntries(await Promise.all(FONT_FAMILIES.map(embedTypeface)));
}

/** Returns `completeStep(count)`, which reports progress and yields to the event loop from time to time. */
function createStepCounter({stepCount, onProgress, signal}) {
  let completedCount = 0;
  let lastYieldTime = Date.now();
  return async function completeStep(count = 1) {
    completedCount += count;
    if (Date.now() - lastYieldTime >= MAX_BLOCKING_TIME_MS || completedCount === stepCount) {
      onProgress?.((DRAWING_SHARE * completedCount) / stepCount);
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    if (signal?.aborted) {
      throw new Error('The signal aborted the creation of the PDF.');
    }
  };
}

/**
 * Resolves with `{base64, pageCount, missingPhotoCount}`. It prints every note that `history` has.
 * `pendingReviews` is the result of `countPendingReviews`.
 * `readFont(family)` and `readPhoto(photo)` resolve with base64. `onProgress` receives a fraction from 0 to 1.
 */
export async function createSummaryPdf(
  {patientName, history, pendingReviews = {}, homeProducts, photoGroups = []},
  {t, language, readFont, readPhoto, onProgress, signal},
) {
  const pdf = await PDFDocument.create();
  pdf.setTitle(t('summary.pdf.title'));
  pdf.setCreator('Semblante');
  pdf.setLanguage(language);
  const typefaces = await embedTypefaces(pdf, readFont);
  const canvas = createCanvas(pdf, typefaces);
  const {types, products} = summarizeHistory(history);
  const regions = groupByRegion(history);
  const stepCount = products.length + history.length + photoGroups.flatMap(({photos}) => photos).length;
  const completeStep = createStepCounter({stepCount, onProgress, signal});
  const context = {pdf, canvas, t, formatter: createFormatter(t, language), completeStep};

  canvas.addPage();
  appendOverview(context, {patientName, history, pendingReviews, types, regions});
  await appendProducts(context, products);
  appendRegionCounts(context, regions);
  appendHomeProducts(context, t('summary.homeRoutine'), selectActiveProducts(homeProducts));
  await appendApplications(context, history);
  appendHomeProducts(context, t('summary.pdf.homeProductHistory'), selectArchivedProducts(homeProducts));
  const missingPhotoCount = await appendPhotos(context, {photoGroups, readPhoto});
  if (Object.values(typefaces).some((typeface) => typeface.hasMissingCharacters())) {
    canvas.y += LINE_HEIGHT;
    canvas.appendText(t('summary.pdf.missingCharacters', {mark: MISSING_CHARACTER_MARK}), TEXT_STYLES.caption);
  }
  drawPageMargins(context, {patientName, today: getToday()});

  return {
    base64: await pdf.saveAsBase64({objectsPerTick: SAVED_OBJECTS_PER_TICK}),
    pageCount: pdf.getPageCount(),
    missingPhotoCount,
  };
}
