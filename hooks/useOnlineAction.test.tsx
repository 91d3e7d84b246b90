import { act } from '@testing-library/react-native';

import { RequestError } from '../services/api/requestError';
import { renderAccountHook } from '../tests/support/renderAccountHook';
import { useUpgradePrompt } from './account/usePlan';
import { useOnlineAction } from './useOnlineAction';

function renderAction(action) {
  return renderAccountHook(() => ({
    ...useOnlineAction(action),
    upgradeMessage: useUpgradePrompt().message,
  }));
}

it('fails without running the action while offline', async () => {
  const action = jest.fn();
  const { result, services } = await renderAction(action);
  services.connectivity.setConnected(false);

  await act(() => result.current.run());

  expect(result.current.error.message).toBe(
    "You're offline. Connect to the internet and try again."
  );
  expect(action).not.toHaveBeenCalled();
});

it('ignores a second call while the action runs', async () => {
  const action = jest.fn();
  const { result } = await renderAction(action);

  await act(() => Promise.all([result.current.run(), result.current.run()]));

  expect(action).toHaveBeenCalledTimes(1);
});

it('opens the Upgrade prompt instead of an error on a 402', async () => {
  const error = new RequestError({
    status: 402,
    code: 'photo_limit',
    message: 'Limit.',
    fieldErrors: {},
  });
  const { result } = await renderAction(() => Promise.reject(error));

  await act(() => result.current.run());

  expect(result.current).toMatchObject({ upgradeMessage: 'Limit.', error: null });
});

it('reports an unexpected exception', async () => {
  const error = new TypeError('offer is undefined');
  const { result, services } = await renderAction(() => Promise.reject(error));

  await act(() => result.current.run());

  expect(services.crashReporter.reportedErrors).toEqual([error]);
});
