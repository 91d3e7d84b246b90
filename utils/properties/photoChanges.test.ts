import { buildPhoto, buildProperty } from '../../tests/support/builders';
import {
  getNextPhotoRequest,
  getPhotoIds,
  markUploadFailed,
  mergePhotoEdit,
  NO_PHOTO_CHANGES,
} from './photoChanges';

function buildPropertyWithPhotos(photoIds: string[], status = 'active') {
  return buildProperty({ status, photos: photoIds.map((id) => buildPhoto({ id })) });
}

function buildChanges(previousIds: string[], nextIds: string[]) {
  return mergePhotoEdit(NO_PHOTO_CHANGES, previousIds, nextIds);
}

describe('mergePhotoEdit', () => {
  it('keeps the uploads of an earlier edit', () => {
    const changes = mergePhotoEdit(buildChanges([], ['a']), ['a'], ['a', 'b']);

    expect(changes.addedPhotos.map(({ id }) => id)).toEqual(['a', 'b']);
  });

  it('turns the upload of a removed photo into a deletion', () => {
    const changes = mergePhotoEdit(buildChanges([], ['a']), ['a'], []);

    expect(changes).toMatchObject({ addedPhotos: [], removedIds: ['a'] });
  });
});

describe('getPhotoIds', () => {
  it('applies additions, removals and the order', () => {
    const changes = buildChanges(['a', 'b'], ['new', 'b']);

    expect(getPhotoIds(buildPropertyWithPhotos(['a', 'b']), changes)).toEqual(['new', 'b']);
  });

  it('appends a photo that another device added', () => {
    const property = buildPropertyWithPhotos(['other', 'a']);

    expect(getPhotoIds(property, buildChanges(['a'], ['a', 'new']))).toEqual(['a', 'new', 'other']);
  });

  it('lists a photo once when it is both uploaded and queued', () => {
    expect(getPhotoIds(buildPropertyWithPhotos(['a']), buildChanges([], ['a']))).toEqual(['a']);
  });
});

describe('getNextPhotoRequest', () => {
  it('deletes before it uploads', () => {
    const changes = buildChanges(['a', 'b'], ['b', 'new']);

    const request = getNextPhotoRequest(buildPropertyWithPhotos(['a', 'b']), changes);

    expect(request).toEqual({ action: 'delete', photoId: 'a' });
  });

  it("uploads the replacement before it deletes an active property's last photo", () => {
    const request = getNextPhotoRequest(
      buildPropertyWithPhotos(['a']),
      buildChanges(['a'], ['new'])
    );

    expect(request).toEqual({ action: 'upload', photoId: 'new' });
  });

  it("keeps an active property's last photo while its replacement has failed", () => {
    const changes = markUploadFailed(buildChanges(['a'], ['new']), 'new', 'No response');

    expect(getNextPhotoRequest(buildPropertyWithPhotos(['a']), changes)).toBeNull();
  });

  it('skips a failed upload', () => {
    const changes = markUploadFailed(buildChanges([], ['a', 'b']), 'a', 'No response');

    const request = getNextPhotoRequest(buildPropertyWithPhotos([], 'draft'), changes);

    expect(request).toEqual({ action: 'upload', photoId: 'b' });
  });
});
