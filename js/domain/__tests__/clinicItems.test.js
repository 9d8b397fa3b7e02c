import {buildItemContent} from '../../../dev/testing/createVisitDriver';
import {isSameContent, selectRecallRecipients} from '../clinicItems';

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
