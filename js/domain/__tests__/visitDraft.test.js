import {buildItemContent} from '../../../dev/testing/createVisitDriver';
import {getBlockReason, isItemDelivered, listCheckedBodies, toggleGuideline} from '../visitDraft';

describe('isItemDelivered', () => {
  const content = buildItemContent();
  const correctedItem = {...content, id: 'a', batch: 'OTHER'};

  test.each([
    ['the server lacks it', {id: 'b', content}, false],
    ['it is being edited', {id: 'a', values: {}, isEdited: true}, false],
    ['its edit has not arrived', {id: 'a', content, isEdited: true}, false],
    ['its edit has arrived', {id: 'a', content: {...content, batch: 'OTHER'}, isEdited: true}, true],
    ['another device has corrected it', {id: 'a', content}, true],
  ])('when %s', (_, item, isDelivered) => {
    expect(isItemDelivered(item, [correctedItem])).toBe(isDelivered);
  });
});

test.each([
  [49, 1, null],
  [49, 2, 'full'],
  [0, 51, null],
])('a visit with %i items and %i in its draft has the block reason %s', (storedCount, draftCount, expectedReason) => {
  const buildItems = (length, prefix) => Array.from({length}, (_, index) => ({id: prefix + index, content: {}}));
  const visit = {patientName: 'Marina E.', items: buildItems(storedCount, 'stored')};

  expect(getBlockReason(visit, buildItems(draftCount, 'draft'))).toBe(expectedReason);
});

test('toggling a checked guideline unchecks it for every item', () => {
  const items = [{id: 'a', guidelineBodies: ['A', 'B']}, {id: 'b', guidelineBodies: ['A']}, {id: 'c'}];

  expect(listCheckedBodies(toggleGuideline(items, 'A'))).toEqual(['B']);
});
