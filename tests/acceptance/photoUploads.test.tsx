import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorReply } from '../../dev/memoryServer/faultServer';
import { buildProperty } from '../support/builders';
import { holdResponses, startServerProxy } from '../support/faultServers';
import { pressButton } from '../support/interactions';
import {
  addPhotos,
  expectServerProperty,
  fillRequiredFields,
  renderEditPropertyForm,
  renderNewPropertyForm,
  renderPublishableForm,
  submitForm,
} from '../support/propertyForm';

function isUploadRequest({ url }) {
  return url.pathname.endsWith('/photos');
}

/** Renders a form that is ready to publish, with a fault proxy in front of the server. */
async function renderProxiedForm() {
  const proxy = await startServerProxy();
  const app = await renderPublishableForm({ services: { apiBaseUrl: proxy.url } });
  return { app, proxy };
}

async function publishWithUploadFault(proxy, switches) {
  proxy.switches = { ...switches, matches: isUploadRequest };
  await pressButton('Publish');
  await screen.findByText(/^Saved as a draft/);
  proxy.switches = {};
}

function expectNoStoredPhotos(app) {
  return waitFor(() => expect(app.services.photoFiles.storedPhotos.size).toBe(0));
}

it('shows the progress of an upload', async () => {
  const { proxy } = await renderProxiedForm();
  holdResponses(proxy, isUploadRequest);

  await pressButton('Publish');

  expect(await screen.findByRole('progressbar', { value: { now: 100 } })).toBeOnTheScreen();
});

it("keeps an upload failed, with the server's message, through later sync cycles", async () => {
  const { app, proxy } = await renderProxiedForm();
  const reply = buildErrorReply(503, 'unavailable', 'Storage is down.');
  await publishWithUploadFault(proxy, { reply });

  await app.sync();

  expect(screen.getByText("1 photo wasn't uploaded. Storage is down.")).toBeOnTheScreen();
});

it.each([
  ['the connection dropped', { isOffline: true }],
  ['only the response was lost', { isResponseLost: true }],
])('stores exactly one copy on Retry after %s', async (_description, switches) => {
  const { app, proxy } = await renderProxiedForm();
  await publishWithUploadFault(proxy, switches);

  await pressButton('Retry photo 1');

  await expectNoStoredPhotos(app);
  await expectServerProperty(app, { photos: [{ order: 0 }] });
});

it('offers Upgrade when the server refuses an upload at the photo limit', async () => {
  const { proxy } = await renderProxiedForm();
  proxy.switches = { reply: buildErrorReply(402, 'photo_limit'), matches: isUploadRequest };

  await pressButton('Publish');

  expect(await screen.findByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
});

it('keeps a photo taken offline across a restart, and uploads it on reconnect', async () => {
  const app = await renderNewPropertyForm();
  await app.goOffline();
  await fillRequiredFields();
  await addPhotos('Camera');
  await submitForm('Save as draft');
  await app.restart();

  await app.goOnline();

  await expectServerProperty(app, { photos: [{ width: 320, height: 240 }] });
});

it('makes a new photo the cover once it is uploaded', async () => {
  const property = buildProperty();
  const app = await renderEditPropertyForm(property);
  await addPhotos('Camera');
  await pressButton('Photo 2');
  await pressButton('Use as cover');

  await submitForm('Save');

  await expectServerProperty(app, { photos: [{ order: 0 }, { id: property.photos[0].id }] });
});

it('replaces the only photo of an active property', async () => {
  const property = buildProperty();
  const app = await renderEditPropertyForm(property);
  await pressButton('Remove photo 1');
  await addPhotos('Camera');

  await submitForm('Save');

  const newPhoto = { id: expect.not.stringContaining(property.photos[0].id) };
  await expectServerProperty(app, { status: 'active', photos: [newPhoto] });
});

it('deletes the queued photos of a property that another device deleted', async () => {
  const property = buildProperty();
  const app = await renderEditPropertyForm(property);
  await app.goOffline();
  await addPhotos('Camera');
  await submitForm('Save');
  await app.account.api.deleteProperty({ path: { id: property.id } });

  await app.goOnline();

  await expectNoStoredPhotos(app);
});
