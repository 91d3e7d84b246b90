import { act, screen } from '@testing-library/react-native';

import { showToast } from '../../services/toast';
import { renderApp } from '../support/renderApp';

const BANNER_TEXT = 'Offline – changes will sync';

it('keeps the offline banner while a confirmation shows', async () => {
  const app = await renderApp();
  await app.goOffline();

  await act(() => showToast('Lead saved'));

  expect(screen.getByText(BANNER_TEXT)).toBeVisible();
});

it('removes the offline banner on reconnect', async () => {
  const app = await renderApp();
  await app.goOffline();

  await app.goOnline();

  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});
