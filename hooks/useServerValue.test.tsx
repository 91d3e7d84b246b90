import { act, waitFor } from '@testing-library/react-native';

import { renderAccountHook } from '../tests/support/renderAccountHook';
import { useServerValue } from './useServerValue';

async function renderLoadedBio() {
  const hook = await renderAccountHook(
    () => useServerValue('bio', async (api) => (await api.getAgent()).data.bio),
    { agent: { bio: 'First' } }
  );
  await waitFor(() => expect(hook.result.current.value).toBe('First'));
  return hook;
}

it('reloads the value after a sync cycle', async () => {
  const { result, account, services } = await renderLoadedBio();
  await account.api.updateAgent({ body: { bio: 'Second' } });

  services.appActivity.setForeground(true);

  await waitFor(() => expect(result.current.value).toBe('Second'));
});

it('keeps the cached value when a refresh fails', async () => {
  const { result, services } = await renderLoadedBio();
  services.connectivity.setConnected(false);

  await act(() => result.current.refresh());

  expect(result.current).toMatchObject({
    value: 'First',
    errorMessage: expect.stringContaining('offline'),
  });
});
