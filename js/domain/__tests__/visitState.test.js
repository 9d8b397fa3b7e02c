import {getVisitState} from '../visitState';

test.each([
  [{patientName: 'Marina E.'}, 'open'],
  [{patientName: 'Marina E.', isOpen: false, isLinkActive: true}, 'closed'],
  [{patientName: 'Marina E.', isOpen: true, isLinkActive: false}, 'revoked'],
  [{patientName: null, isOpen: false, isLinkActive: false}, 'anonymized'],
])('the visit %j is %s', (visit, state) => {
  expect(getVisitState(visit)).toBe(state);
});
