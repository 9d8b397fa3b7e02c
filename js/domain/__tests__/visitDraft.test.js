import {buildItemContent} from '../../../dev/testing/createVisitDriver';
import {isItemDelivered} from '../visitDraft';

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
