import { randomUUID } from 'node:crypto';

import { uploadPropertyPhoto } from '../../services/api/uploads';
import { createAccount, createDirectApi } from '../support/accounts';
import { buildAgent, buildLead } from '../support/builders';
import { startMemoryServer } from '../support/faultServers';
import { buildPhotoFile } from '../support/seeding';
import { getServerUrl } from '../support/testServer';

const NEW_LEAD = { name: 'João Conceição', phone: '+5531988887777' };

describe.each([
  ['real server', getServerUrl],
  ['in-memory server', async () => (await startMemoryServer()).url],
])('the %s', (_, provideServerUrl) => {
  let account, api;

  beforeEach(async () => {
    account = await createAccount({ serverUrl: await provideServerUrl() });
    api = account.api;
  });

  async function createLead() {
    const { data } = await api.createLead({ body: NEW_LEAD });
    return { id: data.id };
  }

  async function fetchCursor(accountApi = api) {
    return { cursor: (await accountApi.pullChanges()).data.nextCursor };
  }

  it('returns every agent field', () => {
    expect(Object.keys(account.agent).sort()).toEqual(Object.keys(buildAgent()).sort());
  });

  it('refuses a wrong password', async () => {
    const body = { email: account.email, password: 'wrong-password' };

    const request = createDirectApi(undefined, account.serverUrl).signIn({ body });

    await expect(request).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
  });

  it('refuses a revoked token', async () => {
    await api.signOut();

    await expect(api.getAgent()).rejects.toMatchObject({ status: 401, code: 'unauthenticated' });
  });

  it('reports a taken slug', async () => {
    const { slug } = account.agent;

    const { data } = await createDirectApi(undefined, account.serverUrl).checkSlug({
      path: { slug },
    });

    expect(data).toEqual({ slug, available: false });
  });

  it('lists the plan limits', async () => {
    expect((await api.listPlanLimits()).data).toMatchObject([
      { tier: 'free', maxProperties: 10, maxPhotosPerProperty: 10 },
      { tier: 'premium', maxProperties: 200, maxPhotosPerProperty: 30 },
    ]);
  });

  it("creates a record with the client's id and the default values", async () => {
    const { agentId, createdAt, updatedAt, ...expectedLead } = buildLead(NEW_LEAD);

    const response = await api.createLead({ body: { ...NEW_LEAD, id: expectedLead.id } });

    expect(response).toMatchObject({ status: 201, data: expectedLead });
  });

  it('answers a replay with the current record', async () => {
    const path = await createLead();
    const edit = { path, body: { notes: 'First' }, headers: { 'Idempotency-Key': randomUUID() } };
    await api.updateLead(edit);
    await api.updateLead({ path, body: { notes: 'Second' } });

    const { data } = await api.updateLead(edit);

    expect(data.notes).toBe('Second');
  });

  it('answers record_deleted to an edit of a deleted record', async () => {
    const path = await createLead();
    await api.deleteLead({ path });

    const request = api.updateLead({ path, body: { notes: 'Too late' } });

    await expect(request).rejects.toMatchObject({ status: 404, code: 'record_deleted' });
  });

  it('pulls only the changes and deletions after the cursor', async () => {
    await createLead();
    const deletedLead = await createLead();
    const query = await fetchCursor();
    const newLead = await createLead();
    await api.deleteLead({ path: deletedLead });

    const { data } = await api.pullChanges({ query });

    expect(data).toMatchObject({
      agent: null,
      leads: [newLead],
      deletions: [{ recordType: 'lead', id: deletedLead.id }],
    });
  });

  it('answers a pull with no changes in under 500 bytes', async () => {
    await createLead();

    const { data } = await api.pullChanges({ query: await fetchCursor() });

    expect(JSON.stringify(data).length).toBeLessThan(500);
  });

  it('starts over for an unknown cursor', async () => {
    const lead = await createLead();
    const otherAccount = await createAccount({
      serverUrl: account.serverUrl,
      leads: [buildLead()],
    });

    const { data } = await api.pullChanges({ query: await fetchCursor(otherAccount.api) });

    expect(data).toMatchObject({ reset: true, leads: [lead] });
  });

  it('stores one photo when its upload is repeated', async () => {
    const { id } = (await api.createProperty({ body: { title: 'Garden flat' } })).data;
    const upload = { propertyId: id, photoId: randomUUID(), file: buildPhotoFile() };
    await uploadPropertyPhoto(api, upload);

    const photo = await uploadPropertyPhoto(api, upload);

    expect((await api.getProperty({ path: { id } })).data.photos).toEqual([photo]);
  });
});
