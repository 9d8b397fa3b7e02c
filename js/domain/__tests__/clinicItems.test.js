import {buildItemContent} from '../../../dev/testing/createVisitDriver';
import {isSameContent, selectRecallRecipients} from '../clinicItems';
import {isItemDelivered} from '../visitDraft';
import {getVisitState} from '../visitState';

function buildVisit(itemFields, overrides = {}) {
  return {isLinkActive: true, items: [{...buildItemContent(), ...itemFields}], ...overrides};
}

describe('isSameContent', () => {
  const content = buildItemContent({regionIds: ['forehead', 'glabella'], regionAmounts: {forehead: 1, glabella: 2}});

  test('ignores the order of the regions', () => {
    const reordered = {...content, regionIds: ['glabella', 'forehead'], regionAmounts: {glabella: 2, forehead: 1}};

    expect(isSameContent(content, reordered)).toBe(true);
  });

  test('notices a changed amount by region', () => {
    expect(isSameContent(content, {...content, regionAmounts: {forehead: 2, glabella: 1}})).toBe(false);
  });
});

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
  ['the batch with a hyphen', buildVisit({batch: 'l-2291'}), 1],
  [
    'the batch in a waiting correction',
    buildVisit({batch: null, correctionStatus: 'pending', correction: buildItemContent()}),
    1,
  ],
  [
    'the batch in a declined correction',
    buildVisit({batch: null, correctionStatus: 'declined', correction: buildItemContent()}),
    1,
  ],
  ['a longer batch', buildVisit({batch: 'L22910'}), 0],
  ['a revoked link', buildVisit({batch: 'L2291'}, {isLinkActive: false}), 0],
])('recall recipients of L2291 in a visit with %s', (_, visit, recipientCount) => {
  expect(selectRecallRecipients([visit], 'L 2291')).toHaveLength(recipientCount);
});

test.each([
  [{patientName: 'Marina E.'}, 'open'],
  [{patientName: 'Marina E.', isOpen: false, isLinkActive: true}, 'closed'],
  [{patientName: 'Marina E.', isOpen: true, isLinkActive: false}, 'revoked'],
  [{patientName: null, isOpen: false, isLinkActive: false}, 'anonymized'],
])('the visit %j is %s', (visit, state) => {
  expect(getVisitState(visit)).toBe(state);
});
