import { buildProperty } from '../support/builders';
import { startServerProxy } from '../support/faultServers';
import { createAccountWithDevice } from '../support/testDevice';

let api, device, proxy, propertyId;

beforeEach(async () => {
  const property = buildProperty();
  propertyId = property.id;
  proxy = await startServerProxy();
  const services = { apiBaseUrl: proxy.url };
  ({ api, device } = await createAccountWithDevice({ properties: [property], services }));
});

function recordShare(id = propertyId) {
  return device.account.shareQueue.recordShare(id);
}

async function fetchShareCount() {
  const { data } = await api.getPropertyStats({ path: { id: propertyId } });
  return data.totals.shares;
}

it('counts both of two simultaneous shares', async () => {
  proxy.switches = { isOffline: true };
  await Promise.all([recordShare(), recordShare()]);
  proxy.switches = {};

  await recordShare();

  expect(await fetchShareCount()).toBe(3);
});

it('counts a share once when its response was lost', async () => {
  proxy.switches = { isResponseLost: true };
  await recordShare();
  proxy.switches = {};

  await recordShare();

  expect(await fetchShareCount()).toBe(2);
});

it('does not let the share of a deleted property block later shares', async () => {
  await recordShare(buildProperty().id);

  await recordShare();

  expect(await fetchShareCount()).toBe(1);
});
