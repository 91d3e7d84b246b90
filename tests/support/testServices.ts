import { createFakeDeviceServices } from '../../dev/fakes/fakeDeviceServices';
import { createMemoryDatabase } from '../../dev/fakes/memoryDatabase';
import { createInvoiceBillingService } from '../../services/billing/invoiceBillingService';
import { LocalDatabase } from '../../services/database/localDatabase';
import { getServerUrl } from './testServer';

/** The services of a phone with a new install. */
export function createTestServices(overrides = {}) {
  const device = createFakeDeviceServices();
  return {
    ...device,
    apiBaseUrl: getServerUrl(),
    database: createMemoryDatabase(),
    createBillingService: (api) => createInvoiceBillingService(api, device.linking),
    ...overrides,
  };
}

/** The services of a phone on which `account` has signed in and not yet synced. */
export async function createSignedInServices(account, overrides = {}) {
  const services = createTestServices({ apiBaseUrl: account.serverUrl, ...overrides });
  const localDatabase = new LocalDatabase(services.database);
  await localDatabase.migrate();
  await localDatabase.saveSessionAgent(account.agent);
  await services.tokenStorage.saveToken(account.token);
  return services;
}
