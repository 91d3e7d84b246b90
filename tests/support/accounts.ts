import { randomUUID } from 'node:crypto';

import { createFakeDeviceServices } from '../../dev/fakes/fakeDeviceServices';
import { createApiClientFactory } from '../../services/api/apiClient';
import { DoorfolioApi } from '../../services/api/generated';
import { seedRecords } from './seeding';
import { getServerUrl, serverHttp } from './testServer';

const PASSWORD = 'correct-horse-9';

/** An SDK that belongs to no device, so it also works while the app under test is offline. */
export function createDirectApi(token, serverUrl = getServerUrl()) {
  const createApiClient = createApiClientFactory({
    baseUrl: serverUrl,
    crashReporter: createFakeDeviceServices().crashReporter,
    getConnection: () => ({ isConnected: true, isServerReachable: true }),
    onReachabilityChange: () => undefined,
    onTokenRejected: () => undefined,
  });
  return new DoorfolioApi({ client: createApiClient(token) });
}

/** Signs up a new agent. `agent` is a PATCH /agent body, and the records come from builders.ts. */
export async function createAccount({ serverUrl = getServerUrl(), agent, plan, ...records } = {}) {
  const slug = `agent-${randomUUID().slice(0, 13)}`;
  const credentials = { email: `${slug}@example.com`, password: PASSWORD };
  const region = createFakeDeviceServices().getDeviceRegion();
  const { data: session } = await createDirectApi(undefined, serverUrl).signUp({
    body: { name: 'Ana Souza', slug, ...credentials, ...region },
  });
  const { token } = session;
  const api = createDirectApi(token, serverUrl);

  if (agent) {
    await api.updateAgent({ body: agent });
  }
  if (plan === 'premium') {
    await purchasePremium({ api, token });
  }
  await seedRecords(api, records);

  const { data: currentAgent } = await api.getAgent();
  return { ...credentials, agent: currentAgent, token, api, serverUrl };
}

export async function purchasePremium({ api, token }) {
  const { data: offers } = await api.listOffers();
  const response = await serverHttp.post(
    '/dev/purchases',
    { offerId: offers.items[0].id },
    { headers: { Authorization: `Bearer ${token}` } }
  );
  expect(response.data.plan).toBe('premium');
}
