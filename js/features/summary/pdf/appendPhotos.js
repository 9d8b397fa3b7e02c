import {appendSectionTitle} from './createTable';
import {CONTENT_WIDTH, LINE_HEIGHT, PAGE, TEXT_STYLES} from './layout';

const COLUMN_COUNT = 3;
const GAP = 8;
const PHOTO_WIDTH = (CONTENT_WIDTH - (COLUMN_COUNT - 1) * GAP) / COLUMN_COUNT;
const PHOTO_HEIGHT = 190;
const ROW_HEIGHT = LINE_HEIGHT + PHOTO_HEIGHT + GAP;
const CAPTION_HEIGHT = 2 * LINE_HEIGHT;

/** Resolves with the embedded image, or with null when the photo cannot be read. */
async function embedPhoto(pdf, readPhoto, photo) {
  try {
    return await pdf.embedJpg(await readPhoto(photo));
  } catch {
    return null;
  }
}

function drawPhoto({canvas, t}, {photo, image, x}) {
  const box = {x, y: canvas.y + LINE_HEIGHT, width: PHOTO_WIDTH, height: PHOTO_HEIGHT};
  canvas.drawText(t(`photos.kinds.${photo.kind}`), TEXT_STYLES.secondary, {x, y: canvas.y});
  if (image) {
    canvas.drawImage(image, box);
  } else {
    canvas.drawText(t('summary.pdf.missingPhoto'), TEXT_STYLES.warning, box);
  }
}

async function appendPhotoRow(context, {photos, readPhoto}) {
  const {pdf, canvas, completeStep} = context;
  const images = await Promise.all(photos.map((photo) => embedPhoto(pdf, readPhoto, photo)));
  canvas.reserveSpace(ROW_HEIGHT);
  photos.forEach((photo, index) =>
    drawPhoto(context, {photo, image: images[index], x: PAGE.left + index * (PHOTO_WIDTH + GAP)}),
  );
  const heights = images.map((image) => image?.scaleToFit(PHOTO_WIDTH, PHOTO_HEIGHT).height ?? LINE_HEIGHT);
  canvas.y += LINE_HEIGHT + Math.max(...heights) + GAP;
  await completeStep(photos.length);
  return images.filter((image) => !image).length;
}

/** Appends `photoGroups`, which are `{application, photos}`. Resolves with the number of unreadable photos. */
export async function appendPhotos(context, {photoGroups, readPhoto}) {
  const {canvas, t, formatter} = context;
  let missingPhotoCount = 0;
  if (photoGroups.length > 0) {
    appendSectionTitle(canvas, t('summary.pdf.photos'), CAPTION_HEIGHT + ROW_HEIGHT);
  }
  for (const {application, photos} of photoGroups) {
    const caption = `${formatter.formatApplicationDate(application)} · ${formatter.formatProductName(application)}`;
    canvas.reserveSpace(CAPTION_HEIGHT + ROW_HEIGHT);
    canvas.appendText(caption, TEXT_STYLES.strong);
    for (let index = 0; index < photos.length; index += COLUMN_COUNT) {
      missingPhotoCount += await appendPhotoRow(context, {
        photos: photos.slice(index, index + COLUMN_COUNT),
        readPhoto,
      });
    }
  }
  return missingPhotoCount;
}
