import samplePhotos from '../../dev/fakes/samplePhotos.json';
import { createAccount } from '../support/accounts';
import { buildLead, buildPhoto, buildProperty } from '../support/builders';
import {
  holdResponses,
  isOperationRequest,
  isPullRequest,
  startServerProxy,
} from '../support/faultServers';
import { createAccountWithDevice, TestDevice } from '../support/testDevice';
import { createTestServices } from '../support/testServices';

const NEW_LEAD = { name: 'Márcia Araújo', email: 'marcia@example.com' };

async function listStoredAgentIds({ services }) {
  const tables = ['session', 'records', 'operations', 'stored_values'];
  const sql = tables.map((table) => `SELECT agent_id FROM ${table}`).join(' UNION ');
  const rows = await services.database.getAllAsync(sql, []);
  return rows.map((row) => row.agent_id);
}

it('drops a token that survived a reinstall', async () => {
  const device = new TestDevice(createTestServices());
  await device.services.tokenStorage.saveToken('token-of-the-old-install');

  await device.restart();

  expect(device.sessionState.status).toBe('signedOut');
  expect(await device.services.tokenStorage.readToken()).toBeNull();
});

it('gives the crash reporter the agent id', async () => {
  const { account, device } = await createAccountWithDevice();

  expect(device.services.crashReporter.agentId).toBe(account.agent.id);
});

describe('after a 401 with one queued edit', () => {
  let account, device;

  beforeEach(async () => {
    ({ account, device } = await createAccountWithDevice());
    await account.api.signOut();
    device.goOffline();
    await device.actions.createRecord('lead', NEW_LEAD);
    await device.goOnline();
  });

  it('asks for sign-in and counts the edit, also after a restart', async () => {
    await device.restart();

    expect(device.sessionState).toMatchObject({
      status: 'signedOut',
      expiredAccount: { email: account.email, unsyncedCount: 1 },
    });
  });

  it('sends the edit when the same agent signs in', async () => {
    await device.signIn(account);
    await device.sync();

    expect((await device.account.api.listLeads()).data.items).toMatchObject([NEW_LEAD]);
  });

  it('neither shows nor sends the edit when another agent signs in', async () => {
    const otherAccount = await createAccount();

    await device.signIn(otherAccount);
    await device.sync();

    expect(device.listRecords('lead')).toEqual([]);
    expect((await otherAccount.api.listLeads()).data.items).toEqual([]);
  });

  it("keeps the edit through another agent's sign-in and sign-out", async () => {
    await device.signIn(await createAccount());
    await device.session.signOut();

    await device.signIn(account);

    expect(device.listRecords('lead')).toMatchObject([NEW_LEAD]);
  });

  it("erases the agent's data on sign-out", async () => {
    await device.session.signOut();

    expect(await listStoredAgentIds(device)).toEqual([]);
  });
});

it('counts a queued photo among the changes that wait for sign-in', async () => {
  const property = buildProperty({ status: 'draft', photos: [] });
  const { account, device } = await createAccountWithDevice({ properties: [property] });
  await account.api.signOut();
  device.goOffline();
  await device.account.photoQueue.saveEdit(property.id, [], [buildPhoto().id]);

  await device.goOnline();

  expect(device.sessionState.expiredAccount.unsyncedCount).toBe(1);
});

describe('sign-out', () => {
  it("erases the agent's rows, token and photos, also offline", async () => {
    const { account, device } = await createAccountWithDevice({ leads: [buildLead()] });
    const { photoFiles, tokenStorage } = device.services;
    device.goOffline();
    await device.actions.createRecord('lead', NEW_LEAD);
    await photoFiles.storePhoto({ agentId: account.agent.id, photoId: '1' }, samplePhotos.facade);

    await device.session.signOut();

    expect(await listStoredAgentIds(device)).toEqual([]);
    expect(await tokenStorage.readToken()).toBeNull();
    expect(photoFiles.storedPhotos.size).toBe(0);
  });

  it('revokes the token without waiting for the answer', async () => {
    const proxy = await startServerProxy();
    const { api, device } = await createAccountWithDevice({ services: { apiBaseUrl: proxy.url } });
    holdResponses(proxy);

    await Promise.all([device.session.signOut(), proxy.waitForDelayedRequest()]);

    await expect(api.getAgent()).rejects.toMatchObject({ status: 401 });
  });

  it('stores nothing from a pull that was still in flight', async () => {
    const proxy = await startServerProxy();
    const { api, device } = await createAccountWithDevice({ services: { apiBaseUrl: proxy.url } });
    await api.createLead({ body: NEW_LEAD });
    const releaseResponses = holdResponses(proxy, isPullRequest);
    const cycle = device.sync();
    await proxy.waitForDelayedRequest();

    await device.session.signOut();
    releaseResponses();
    await cycle;

    expect(await listStoredAgentIds(device)).toEqual([]);
  });

  it("sends nothing from a push that was still in flight under the next agent's token", async () => {
    const proxy = await startServerProxy();
    const { device } = await createAccountWithDevice({ services: { apiBaseUrl: proxy.url } });
    const nextAccount = await createAccount();
    const releaseResponses = holdResponses(proxy, isOperationRequest);
    device.goOffline();
    await device.actions.createRecord('lead', NEW_LEAD);
    await device.actions.createRecord('lead', NEW_LEAD);
    const cycle = device.goOnline();
    await proxy.waitForDelayedRequest();

    await device.session.signOut();
    await device.signIn(nextAccount);
    releaseResponses();
    await cycle;

    expect((await nextAccount.api.listLeads()).data.items).toEqual([]);
    expect(device.listRecords('lead')).toEqual([]);
  });
});
