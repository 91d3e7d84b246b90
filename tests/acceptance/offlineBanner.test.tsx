import { act, screen } from '@testing-library/react-native';

import { showSuccessToast } from '../../services/toast';
import { startMemoryServer } from '../support/faultServers';
import { renderApp } from '../support/renderApp';

const BANNER_TEXT = 'Offline – changes will sync';

it('keeps the offline banner while a confirmation shows', async () => {
  const app = await renderApp();
  await app.goOffline();

  await act(() => showSuccessToast('Lead saved'));

  expect(screen.getByText(BANNER_TEXT)).toBeVisible();
});

it('shows the offline banner when the network is up but the server gives no answer', async () => {
  const server = await startMemoryServer();
  const app = await renderApp({ serverUrl: server.url });
  server.switches = { isOffline: true };

  await app.sync();

  expect(screen.getByText(BANNER_TEXT)).toBeVisible();
});

it('removes the offline banner on reconnect', async () => {
  const app = await renderApp();
  await app.goOffline();

  await app.goOnline();

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});
