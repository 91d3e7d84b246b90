import { screen } from '@testing-library/react-native';

import {
  fillField,
  openTab,
  pressButton,
  pressDialogButton,
  selectOption,
} from '../support/interactions';
import {
  addPhotos,
  expectServerProperty,
  fillRequiredFields,
  listServerProperties,
  openPropertyForm,
  renderNewPropertyForm,
  renderPublishableForm,
  submitForm,
} from '../support/propertyForm';
import { visitPublicPage } from '../support/publicPages';

function getLoadedImageUrls(page) {
  return page
    .locator('img')
    .evaluateAll((images) =>
      images.filter((image) => image.naturalWidth > 0).map((image) => image.currentSrc)
    );
}

it('acceptance check 2: Publish without a photo shows the error and activates nothing', async () => {
  const app = await renderNewPropertyForm();
  await fillRequiredFields();

  await pressButton('Publish');

  expect(await screen.findByText('Add at least one photo to publish.')).toBeOnTheScreen();
  await app.sync();
  expect(await listServerProperties(app)).toEqual([]);
});

it('acceptance check 2: Save as draft puts the property under the Draft chip', async () => {
  await renderNewPropertyForm();
  await fillRequiredFields();
  await pressButton('Publish');

  await submitForm('Save as draft');

  await openTab('Explore');
  await selectOption(/^Draft/);
  expect(await screen.findByText('Garden flat')).toBeOnTheScreen();
});

it('acceptance check 3: a published draft is on Home, and its page has both photos', async () => {
  const app = await renderPublishableForm();
  await addPhotos('Camera');
  await submitForm('Save as draft');
  await openPropertyForm('Garden flat');

  await submitForm('Publish');

  await pressButton('Back');
  await openTab('Home');
  expect(await screen.findByText('Garden flat')).toBeOnTheScreen();
  const [{ publicUrl, photos }] = await listServerProperties(app);
  const imageUrls = await visitPublicPage(publicUrl, getLoadedImageUrls);
  expect(photos).toHaveLength(2);
  for (const { storageKey } of photos) {
    expect(imageUrls).toContainEqual(expect.stringContaining(storageKey.replace('.jpg', '')));
  }
});

it('clears a publishing error as soon as its field is corrected', async () => {
  await renderNewPropertyForm();
  await pressButton('Publish');
  await screen.findByText('Enter the city.');

  await fillField('City', 'Recife');

  expect(screen.queryByText('Enter the city.')).toBeNull();
});

it('says that publishing needs a connection when offline', async () => {
  const app = await renderPublishableForm();
  await app.goOffline();

  await pressButton('Publish');

  expect(
    await screen.findByText(/^Saved as a draft, but not published.*offline/)
  ).toBeOnTheScreen();
});

it('makes one property with one photo when Publish is repeated after a failure', async () => {
  const app = await renderPublishableForm();
  await app.goOffline();
  await pressButton('Publish');
  await screen.findByText(/^Saved as a draft/);
  await app.goOnline();

  await submitForm('Publish');

  await expectServerProperty(app, { status: 'active', photos: [{ order: 0 }] });
});

it('leaves a draft when the server refuses a photo', async () => {
  const app = await renderPublishableForm();
  app.services.photoPicker.photoUris.camera = [`data:image/jpeg;base64,${btoa('plain text')}`];
  await addPhotos('Camera');

  await pressButton('Publish');

  expect(await screen.findByText(/once every photo is uploaded/)).toBeOnTheScreen();
  await expectServerProperty(app, { status: 'draft', photos: [{ order: 0 }] });
});

it('leads an agent with no contact phone to the phone field of the profile form', async () => {
  await renderPublishableForm({ agent: { phone: null } });

  await pressButton('Publish');
  await pressDialogButton('Add phone');

  expect(await screen.findByLabelText('Contact phone')).toHaveProp('autoFocus', true);
});
