import {buildApplication} from '../../../dev/testing/factories';
import {buildPhoto} from '../../../dev/testing/photos';
import {groupPhotosByApplication, selectApplicationPhotos, selectComparisonPair} from '../photos';

const newer = buildApplication();
const older = buildApplication();

function selectPair(photo, otherPhotos) {
  return selectComparisonPair(groupPhotosByApplication([newer, older], [photo, ...otherPhotos]), photo);
}

test("an application's photos are ordered before, after, label", () => {
  const photos = ['label', 'after', 'before'].map((kind) => buildPhoto(newer, {kind}));

  expect(selectApplicationPhotos([...photos, buildPhoto(older)], newer.id)).toEqual([...photos].reverse());
});

test('groups omit applications without photos and photos outside the history', () => {
  const photo = buildPhoto(older);

  expect(groupPhotosByApplication([newer, older], [photo, buildPhoto({id: 'other'})])).toEqual([
    {application: older, photos: [photo]},
  ]);
});

test("a photo is compared with its application's other kind, the before on the left", () => {
  const [before, after] = [buildPhoto(newer), buildPhoto(newer, {kind: 'after'})];

  expect(selectPair(before, [buildPhoto(older), after])).toEqual({leftId: before.id, rightId: after.id});
});

test('a face is compared with an older face rather than a label', () => {
  const [face, olderFace] = [buildPhoto(newer), buildPhoto(older)];

  expect(selectPair(face, [buildPhoto(newer, {kind: 'label'}), olderFace])).toEqual({
    leftId: olderFace.id,
    rightId: face.id,
  });
});

test('the only photo has no comparison', () => {
  expect(selectPair(buildPhoto(newer), [])).toBeNull();
});
