import { act, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { SyncEngine } from '../../sync/syncEngine';
import { createAccount } from './accounts';
import { createSignedInServices, createTestServices } from './testServices';

// The app shows nothing when a cycle ends, so tests wait for the promises that this spy records.
const syncSpy = jest.spyOn(SyncEngine.prototype, 'sync');

/** Runs `trigger`, then waits until the sync cycles have finished and their results rendered. */
async function waitForSync(trigger = () => undefined) {
  await act(async () => {
    trigger();
    await Promise.all(syncSpy.mock.results.map((result) => result.value));
  });
}

async function launchApp(services) {
  syncSpy.mockClear();
  await render(<App services={services} />);
  await screen.findAllByText(/\w/);
  await waitForSync();
}

async function startDevice(services, account) {
  await launchApp(services);
  return {
    services,
    account,
    goOffline: async () => {
      await waitForSync();
      await act(() => services.connectivity.setConnected(false));
    },
    goOnline: () => waitForSync(() => services.connectivity.setConnected(true)),
    sync: () => waitForSync(() => services.appActivity.setForeground(true)),
    async restart() {
      await screen.unmount();
      await launchApp(services);
    },
    /** Closes this app, because `screen` can query only one. */
    async openSecondDevice() {
      await screen.unmount();
      return startDevice(await createSignedInServices(account), account);
    },
  };
}

/** Renders the app on Home, signed in as a new agent whose records are synced. */
export async function renderApp({ services, ...seed } = {}) {
  const account = await createAccount(seed);
  return startDevice(await createSignedInServices(account, services), account);
}

export function renderSignedOutApp({ services } = {}) {
  return startDevice(createTestServices(services));
}
