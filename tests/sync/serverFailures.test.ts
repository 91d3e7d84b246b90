import { buildErrorReply } from '../../dev/memoryServer/faultServer';
import { selectIsOnline } from '../../stores/connectionStore';
import {
  holdResponses,
  isOperationRequest,
  isPullRequest,
  startMemoryServer,
} from '../support/faultServers';
import { createAccountWithDevice } from '../support/testDevice';

const NEW_LEAD = { name: 'Márcia Araújo', email: 'marcia@example.com' };

let server, api, device;

beforeEach(async () => {
  server = await startMemoryServer();
  ({ api, device } = await createAccountWithDevice({ serverUrl: server.url }));
});

/** Queues one create and sends it `attemptCount` times. */
async function attemptCreate(attemptCount = 1) {
  device.goOffline();
  const lead = await device.actions.createRecord('lead', NEW_LEAD);
  await device.goOnline();
  for (let attempt = 1; attempt < attemptCount; attempt += 1) {
    await device.sync();
  }
  return lead;
}

function isDeviceOnline() {
  return selectIsOnline(device.appData.connectionStore.getState());
}

it.each([
  ['no answer', { isOffline: true }],
  ['a 429', { reply: buildErrorReply(429, 'rate_limited') }],
  ['a 503', { reply: buildErrorReply(503, 'service_unavailable') }],
  ["a captive portal's 200 page", { reply: { status: 200, body: '<h1>Hotel Wi-Fi</h1>' } }],
  ["a proxy's 200 JSON", { reply: { status: 200, body: { ok: true } } }],
  ["a proxy's 401 page", { reply: { status: 401, body: '<h1>Sign in</h1>' } }],
  ["a proxy's 404 JSON", { reply: { status: 404, body: { error: 'No route' } } }],
])('keeps retrying an operation after %s', async (_, switches) => {
  server.switches = switches;
  await attemptCreate(6);

  server.switches = {};
  await device.sync();

  expect((await api.listLeads()).data.items).toMatchObject([NEW_LEAD]);
});

it('keeps an operation pending after four 500s', async () => {
  server.switches = { reply: buildErrorReply(500, 'internal_error') };

  await attemptCreate(4);

  expect(device.operations).toMatchObject([{ refusal: null }]);
});

it('refuses an operation at the fifth 500', async () => {
  server.switches = { reply: buildErrorReply(500, 'internal_error') };

  await attemptCreate(5);

  expect(device.operations).toMatchObject([{ refusal: { status: 500 } }]);
});

it("keeps a 4xx with the server's message, and does not send it again", async () => {
  const reply = buildErrorReply(409, 'conflict', 'Create it again.');
  server.switches = { reply, matches: isOperationRequest };

  await attemptCreate(3);

  expect(device.operations).toMatchObject([{ refusal: { message: 'Create it again.' } }]);
  expect(server.exchanges.filter(({ request }) => isOperationRequest(request))).toHaveLength(1);
});

it('counts a 404 on a delete as done', async () => {
  const lead = await attemptCreate();
  server.switches = { reply: buildErrorReply(404, 'not_found'), matches: isOperationRequest };

  await device.actions.deleteRecord('lead', lead.id);
  await device.sync();

  expect(device.operations).toEqual([]);
  expect(device.listRecords('lead')).toEqual([]);
});

it('pulls even when the push fails', async () => {
  await api.createLead({ body: { name: 'From another device' } });
  server.switches = { isOffline: true, matches: isOperationRequest };

  await attemptCreate();

  expect(device.listRecords('lead')).toMatchObject([{ name: 'From another device' }, NEW_LEAD]);
});

it('rejects pushRecordEdits while the edits cannot be sent', async () => {
  server.switches = { isOffline: true };
  const lead = await attemptCreate();

  const push = device.account.syncEngine.pushRecordEdits(lead.id);

  await expect(push).rejects.toMatchObject({ code: 'no_response' });
});

it('runs one further cycle for all the requests made during a cycle', async () => {
  const releaseResponses = holdResponses(server, isPullRequest);
  void device.sync();
  await server.waitForDelayedRequest();
  server.exchanges = [];

  const cycles = [device.sync(), device.sync(), device.sync()];
  releaseResponses();
  await Promise.all(cycles);

  expect(server.exchanges).toHaveLength(1);
});

it('is offline after a request with no answer', async () => {
  server.switches = { isOffline: true };

  await device.sync();

  expect(isDeviceOnline()).toBe(false);
});

it('is online again after any answer', async () => {
  server.switches = { isOffline: true };
  await device.sync();

  server.switches = { reply: buildErrorReply(503, 'service_unavailable') };
  await device.sync();

  expect(isDeviceOnline()).toBe(true);
});

it('reports an outage once, with no URL or record data', async () => {
  server.switches = { isOffline: true };

  await attemptCreate(3);

  expect(device.services.crashReporter.reportedErrors).toEqual([
    new Error('API request failed: method=post status=null code=no_response'),
  ]);
});
