import { act } from '@testing-library/react-native';

import { renderAccountHook } from '../../tests/support/renderAccountHook';
import { useRecordActions } from '../useRecords';
import { usePlanChecks, useUpgradePrompt } from './usePlan';

async function renderWithPendingProperties(propertyCount) {
  const { result, services } = await renderAccountHook(() => ({
    ...usePlanChecks(),
    ...useRecordActions(),
    upgradeMessage: useUpgradePrompt().message,
  }));
  services.connectivity.setConnected(false);
  for (let index = 0; index < propertyCount; index += 1) {
    await act(() => result.current.createRecord('property', { title: 'Garden flat' }));
  }
  return result;
}

it('allows a tenth property on the free plan', async () => {
  const result = await renderWithPendingProperties(9);

  expect(result.current.checkPropertyLimit()).toBe(true);
});

it('counts pending creates against the property limit', async () => {
  const result = await renderWithPendingProperties(10);

  const isAllowed = await act(() => result.current.checkPropertyLimit());

  expect(isAllowed).toBe(false);
  expect(result.current.upgradeMessage).toBe('Your plan allows 10 properties.');
});

it.each([
  [10, true],
  [11, false],
])('checks an activation with %i properties as %s', async (propertyCount, expected) => {
  const result = await renderWithPendingProperties(propertyCount);

  expect(await act(() => result.current.checkActivationLimit())).toBe(expected);
});
