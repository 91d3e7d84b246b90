import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ShareQueue } from '../../sync/shareQueue';
import { buildProperty } from '../support/builders';
import { pressButton, pressDialogButton } from '../support/interactions';
import { fetchServerProperty, openPropertyDetails } from '../support/portfolioScreens';
import { visitPublicPage } from '../support/publicPages';
import { renderApp } from '../support/renderApp';

async function renderPropertyDetails(fields = {}) {
  const property = buildProperty(fields);
  const app = await renderApp({ agent: { phone: '+5531988887777' }, properties: [property] });
  await openPropertyDetails(property);
  await screen.findByLabelText('Views in total: 0');
  return { app, property: await fetchServerProperty(app, property) };
}

async function tapContactAndReload(page) {
  await Promise.all([
    page.waitForResponse('**/stats/events'),
    page
      .getByRole('link', { name: /WhatsApp/ })
      .first()
      .click(),
  ]);
  await page.reload({ waitUntil: 'networkidle' });
}

it('acceptance check 7: a visitor counts one view and one click, and a reload no more', async () => {
  const { app, property } = await renderPropertyDetails();

  await visitPublicPage(property.publicUrl, tapContactAndReload);
  await app.sync();

  expect(await screen.findByLabelText('Clicks in total: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Views in total: 1')).toBeOnTheScreen();
});

it('shows the fields that the card leaves out', async () => {
  await renderPropertyDetails({ description: 'Morning sun.', parking: 3 });

  expect(
    screen.getByText('Rua das Flores, 120, Savassi, Belo Horizonte, MG, 30140-000')
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Parking: 3')).toBeOnTheScreen();
  expect(screen.getByText('Morning sun.')).toBeOnTheScreen();
});

it('shows cached statistics after an offline restart', async () => {
  const { app, property } = await renderPropertyDetails();
  await app.goOffline();

  await app.restart();
  await openPropertyDetails(property);

  expect(await screen.findByText('These figures may be out of date.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Views in total: 0')).toBeOnTheScreen();
});

it('shares the public URL', async () => {
  const { app, property } = await renderPropertyDetails();

  await pressButton('Share');

  expect(app.services.sharing.sharedLinks).toEqual([
    { url: property.publicUrl, message: 'Garden flat' },
  ]);
});

it('counts a share made offline after reconnecting', async () => {
  const { app } = await renderPropertyDetails();
  await app.goOffline();
  await pressButton('Share');

  await app.goOnline();

  await waitFor(async () => {
    await app.sync();
    expect(screen.getByLabelText('Shares in total: 1')).toBeOnTheScreen();
  });
});

it('counts nothing for a dismissed share sheet', async () => {
  const { app } = await renderPropertyDetails();
  const recordShareSpy = jest.spyOn(ShareQueue.prototype, 'recordShare');
  app.services.sharing.isDismissed = true;

  await pressButton('Share');
  await app.sync();

  expect(recordShareSpy).not.toHaveBeenCalled();
});

it('does not share an inactive property', async () => {
  const { app } = await renderPropertyDetails({ status: 'inactive' });

  await pressButton('Share');

  expect(await screen.findByText('Activate this property to share it.')).toBeOnTheScreen();
  expect(app.services.sharing.sharedLinks).toEqual([]);
});

it('activates an inactive property from its notice', async () => {
  const { app, property } = await renderPropertyDetails({ status: 'inactive' });

  await pressButton('Activate');

  await screen.findByText('Property activated');
  await app.sync();
  expect(await fetchServerProperty(app, property)).toMatchObject({ status: 'active' });
});

it('opens the public page as a preview', async () => {
  const { app, property } = await renderPropertyDetails();

  await fireEvent.press(screen.getByRole('link', { name: 'Listing link' }));

  expect(app.services.linking.openedUrls).toEqual([`${property.publicUrl}?preview=1`]);
});

it.each(['Flyer', 'Owner report'])('shares the %s as a PDF', async (buttonName) => {
  const { app } = await renderPropertyDetails();
  const { sharing, fileDownloads } = app.services;

  await pressButton(buttonName);

  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  const bytes = fileDownloads.downloadedFiles.get(sharing.sharedFiles[0].uri);
  expect(Buffer.from(bytes).toString('latin1')).toMatch(/^%PDF/);
});

it('deletes the property after confirmation', async () => {
  const { app, property } = await renderPropertyDetails();

  await pressButton('Delete property');
  await pressDialogButton('Delete');

  expect(await screen.findByText('Your portfolio is empty')).toBeOnTheScreen();
  await app.sync();
  expect(await fetchServerProperty(app, property)).toBeUndefined();
});
