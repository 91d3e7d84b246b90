import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProperty } from '../support/builders';
import { openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openExportScreen() {
  const app = await renderApp({ properties: [buildProperty()] });
  await openTab('Profile');
  await pressButton('Settings');
  await pressButton(/^Export/);
  return app;
}

/** Returns the shared ZIP as text, in which entry names are not compressed. */
async function exportArchive({ services }) {
  await pressButton('Export');
  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  const bytes = services.fileDownloads.downloadedFiles.get(services.sharing.sharedFiles[0].uri);
  return Buffer.from(bytes).toString('latin1');
}

it('shares an archive without photos by default', async () => {
  const archive = await exportArchive(await openExportScreen());

  expect(archive).toMatch(/leads\.xlsx/i);
  expect(archive).not.toContain('photos/');
});

it('adds the photos when the agent chooses them', async () => {
  const app = await openExportScreen();
  await fireEvent(await screen.findByLabelText('Include photos'), 'valueChange', true);

  expect(await exportArchive(app)).toContain('photos/');
});

it('says that exporting needs a connection', async () => {
  const app = await openExportScreen();
  await app.goOffline();

  await pressButton('Export');

  expect(await screen.findByText(/Connect to the internet/)).toBeOnTheScreen();
});
