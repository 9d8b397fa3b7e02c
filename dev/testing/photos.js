import {randomUUID} from 'node:crypto';

/** A PNG file of one pixel, in the form that the photo fakes take as a path. */
export const PIXEL_DATA_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

export const NOT_AN_IMAGE_DATA_URI = `data:image/jpeg;base64,${btoa('not an image')}`;

export function buildPhoto(application, overrides = {}) {
  const timestamp = new Date().toISOString();
  return {
    id: randomUUID(),
    applicationId: application.id,
    kind: 'before',
    createdAt: timestamp,
    updatedAt: timestamp,
    uploadedAt: timestamp,
    ...overrides,
  };
}
