import { createAppData, startAppData } from '../../sync/appData';
import { createAccount } from './accounts';
import { createSignedInServices } from './testServices';

/** The app's data layer without its screens and timers. Only a save or `sync` starts a cycle. */
export class TestDevice {
  constructor(services) {
    this.services = services;
  }

  get session() {
    return this.appData.session;
  }

  get sessionState() {
    return this.session.store.getState();
  }

  get account() {
    return this.sessionState.account;
  }

  get actions() {
    return this.account.recordActions;
  }

  get operations() {
    return this.account.cache.getState().operations;
  }

  listRecords(recordType) {
    return [...this.account.cache.getState().records[recordType].values()];
  }

  /** Resolves to the cycle's error, or to null. */
  sync() {
    return this.account.syncEngine.sync();
  }

  goOffline() {
    this.services.connectivity.setConnected(false);
  }

  /** Also runs one cycle. */
  async goOnline() {
    // Lets the cycles that earlier saves started fail first, so that exactly one runs online.
    await this.sync();
    this.services.connectivity.setConnected(true);
    return this.sync();
  }

  signIn({ email, password }) {
    return this.session.signIn({ email, password });
  }

  /** Discards everything in memory and loads the stored session. */
  async restart() {
    this.stopAppData?.();
    await this.appData?.session.close();
    this.appData = createAppData(this.services);
    const restoration = new Promise((resolve) => this.session.store.subscribe(resolve));
    this.stopAppData = startAppData(this.appData);
    await restoration;
  }
}

/** Starts a device on which `account` is signed in and synced. */
export async function startDevice(account, serviceOverrides = {}) {
  const device = new TestDevice(await createSignedInServices(account, serviceOverrides));
  await device.restart();
  await device.sync();
  return device;
}

/** Takes the options of createAccount, and `services` to override. */
export async function createAccountWithDevice({ services, ...seed } = {}) {
  const account = await createAccount(seed);
  return { account, api: account.api, device: await startDevice(account, services) };
}
