import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from './interactions';
import { openPropertyDetails } from './portfolioScreens';
import { renderApp } from './renderApp';

const AGENT_WITH_PHONE = { phone: '+5531988887777' };

export async function renderNewPropertyForm(options = {}) {
  const app = await renderApp({ agent: AGENT_WITH_PHONE, ...options });
  await pressButton(/^Add( property)?$/);
  await screen.findByText('New property');
  return app;
}

export async function openPropertyForm(title) {
  await openPropertyDetails({ title });
  await pressButton('Edit');
  await screen.findByText('Edit property');
}

export async function renderEditPropertyForm(property) {
  const app = await renderApp({ agent: AGENT_WITH_PHONE, properties: [property] });
  await openPropertyForm(property.title);
  return app;
}

/** Fills every text field that publishing requires. */
export async function fillRequiredFields() {
  await fillField('Title', 'Garden flat');
  await fillField('Sale price', '500.000');
  await fillField('Area', '80');
  await fillField('City', 'Belo Horizonte');
}

/** `source` is the label of the button: Camera or Gallery. */
export async function addPhotos(source) {
  await pressButton(source);
  await waitFor(() => expect(screen.queryByText('Preparing photos…')).toBeNull());
}

export async function renderPublishableForm(options = {}) {
  const app = await renderNewPropertyForm(options);
  await fillRequiredFields();
  await addPhotos('Camera');
  return app;
}

export function getPhotoCount() {
  return screen.queryAllByRole('button', { name: /^Remove photo/ }).length;
}

export async function submitForm(buttonName) {
  await pressButton(buttonName);
  await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
}

export async function listServerProperties(app) {
  return (await app.account.api.listProperties()).data.items;
}

/** Waits until the server holds exactly one property, and it has `expectedFields`. */
export async function expectServerProperty(app, expectedFields) {
  await waitFor(async () =>
    expect(await listServerProperties(app)).toMatchObject([expectedFields])
  );
}
