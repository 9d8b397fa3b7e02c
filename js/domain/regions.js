import face from './face.json';

export const FACE_VIEWS = ['right', 'front', 'left'];
export const FACE_REGION_IDS = face.regions.map((region) => region.id);
export const UNKNOWN_REGION_ID = 'unknown';
export const OFF_MAP_REGION_IDS = [
  'masseter',
  'submental',
  'eyebrows',
  'perioral_lines',
  'chest',
  'hands',
  'arms',
  'underarms',
  'abdomen',
  'buttocks',
  'thighs',
  'scalp',
  'other',
  UNKNOWN_REGION_ID,
];
export const REGION_IDS = [...FACE_REGION_IDS, ...OFF_MAP_REGION_IDS];
export const WHOLE_FACE_REGION_IDS = FACE_REGION_IDS.filter((id) => id !== 'neck');

/** Each name has the regions `<name>_left` and `<name>_right`. Left and right are the patient's. */
export const PAIRED_REGION_NAMES = ['temple', 'crows_feet', 'cheek', 'jaw'];

export function listPairRegionIds(pairName) {
  return [`${pairName}_right`, `${pairName}_left`];
}

/** Returns the regions that would complete every pair of which `regionIds` has one side. */
export function listMissingSides(regionIds) {
  return PAIRED_REGION_NAMES.map(listPairRegionIds)
    .filter((pair) => pair.some((id) => regionIds.includes(id)))
    .flat()
    .filter((id) => !regionIds.includes(id));
}

/** Removes `toggledIds` when `regionIds` has them all, and adds them otherwise. */
export function toggleRegions(regionIds, toggledIds) {
  if (toggledIds.every((id) => regionIds.includes(id))) {
    return regionIds.filter((id) => !toggledIds.includes(id));
  }
  return [...new Set([...regionIds, ...toggledIds])];
}
