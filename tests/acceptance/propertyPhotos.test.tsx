import { act, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { buildPhoto, buildProperty } from '../support/builders';
import { fillField, pressButton, pressDialogButton } from '../support/interactions';
import {
  addPhotos,
  expectServerProperty,
  getPhotoCount,
  renderEditPropertyForm,
  renderNewPropertyForm,
  submitForm,
} from '../support/propertyForm';

function buildPropertyWithPhotos(photoCount) {
  return buildProperty({ photos: times(photoCount, () => buildPhoto()) });
}

describe('permissions', () => {
  it('asks only for the permission of the chosen source', async () => {
    const app = await renderNewPropertyForm();

    await addPhotos('Gallery');

    expect(app.services.photoPicker.requestedPermissions).toEqual(['gallery']);
  });

  it('acceptance check 10: a denied camera shows the explanation with Open settings', async () => {
    const app = await renderNewPropertyForm();
    app.services.photoPicker.isGranted.camera = false;

    await pressButton('Camera');

    expect(await screen.findByText(/Doorfolio needs the camera/)).toBeOnTheScreen();
    await pressDialogButton('Open settings');
    expect(app.services.linking.settingsOpenCount).toBe(1);
  });

  it('acceptance check 10: the gallery still works when the camera is denied', async () => {
    const app = await renderNewPropertyForm();
    app.services.photoPicker.isGranted.camera = false;
    await pressButton('Camera');
    await pressDialogButton('Not now');

    await addPhotos('Gallery');

    expect(getPhotoCount()).toBe(2);
  });
});

describe('the photo limit', () => {
  it('offers Upgrade instead of opening the camera', async () => {
    const app = await renderEditPropertyForm(buildPropertyWithPhotos(10));

    await pressButton('Camera');

    expect(await screen.findByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
    expect(app.services.photoPicker.requestedPermissions).toEqual([]);
  });

  it('limits a gallery selection to the free slots', async () => {
    await renderEditPropertyForm(buildPropertyWithPhotos(9));

    await addPhotos('Gallery');

    expect(screen.getByText('10 of 10')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it.each([
    ['Photo 3', 'Use as cover', [2, 0, 1]],
    ['Photo 3', 'Move earlier', [0, 2, 1]],
    ['Photo 1', 'Move later', [1, 0, 2]],
  ])('saves the order after %s, %s', async (photoName, optionName, expectedIndexes) => {
    const property = buildPropertyWithPhotos(3);
    const app = await renderEditPropertyForm(property);

    await pressButton(photoName);
    await pressButton(optionName);
    await submitForm('Save');

    const photos = expectedIndexes.map((index) => ({ id: property.photos[index].id }));
    await expectServerProperty(app, { photos });
  });

  it('adds the readable photos of a selection, and reports the other file', async () => {
    const app = await renderNewPropertyForm();
    app.services.photoPicker.photoUris.gallery.unshift('data:text/plain,notes');

    await addPhotos('Gallery');

    expect(await screen.findByText(/^1 file couldn't be added/)).toBeOnTheScreen();
    expect(getPhotoCount()).toBe(2);
  });

  it('deletes the files of a discarded form', async () => {
    const app = await renderNewPropertyForm();
    await addPhotos('Gallery');

    await pressButton('Back');
    await pressDialogButton('Discard');

    expect(app.services.photoFiles.storedPhotos.size).toBe(0);
  });
});

describe('after the app is restarted', () => {
  it('restores the form and all its photos if Android ended the app behind the camera', async () => {
    const app = await renderNewPropertyForm();
    await addPhotos('Gallery');
    await fillField('Title', 'Garden flat');
    app.services.photoPicker.isNextPickInterrupted = true;
    await pressButton('Camera');
    await screen.findByText('Preparing photos…');

    await app.restart();

    expect(await screen.findByText('3 of 10')).toBeOnTheScreen();
    await submitForm('Save as draft');
    await expectServerProperty(app, {
      title: 'Garden flat',
      photos: times(3, (order) => ({ order })),
    });
  });

  it('restores a form that the Plan screen was covering', async () => {
    const app = await renderEditPropertyForm(buildPropertyWithPhotos(10));
    await fillField('Title', 'Garden house');
    await pressButton('Camera');
    await pressDialogButton('Upgrade');

    await act(() => app.services.appActivity.setForeground(false));
    await app.restart();

    expect(await screen.findByDisplayValue('Garden house')).toBeOnTheScreen();
  });

  it('does not restore a discarded form', async () => {
    const app = await renderNewPropertyForm();
    await addPhotos('Camera');
    await pressButton('Back');
    await pressDialogButton('Discard');

    await app.restart();

    expect(screen.queryByText('New property')).toBeNull();
  });

  it('asks before a restored form is left', async () => {
    const app = await renderNewPropertyForm();
    await addPhotos('Camera');
    await app.restart();

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
