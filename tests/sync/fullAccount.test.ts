import times from 'lodash/times';

import { MemoryApi } from '../../dev/memoryServer/memoryApi';
import { createAccount } from '../support/accounts';
import { buildLead, buildVisit } from '../support/builders';
import { isPullRequest, startMemoryServer } from '../support/faultServers';
import { startDevice } from '../support/testDevice';

const leads = times(5000, () => buildLead());
const visits = times(5000, () => buildVisit());

let server, account;

beforeEach(async () => {
  const memoryApi = new MemoryApi();
  server = await startMemoryServer(memoryApi);
  account = await createAccount({ serverUrl: server.url });
  const [memoryAccount] = memoryApi.accounts;
  leads.forEach((lead) => memoryAccount.writeRow('lead', lead.id, lead));
  visits.forEach((visit) => memoryAccount.writeRow('visit', visit.id, visit));
});

async function countWrittenRows({ services }, action) {
  const sql = 'SELECT total_changes() AS rowCount';
  const [before] = await services.database.getAllAsync(sql, []);
  await action();
  const [after] = await services.database.getAllAsync(sql, []);
  return after.rowCount - before.rowCount;
}

function countPulls() {
  return server.exchanges.filter(({ request }) => isPullRequest(request)).length;
}

describe('with 5,000 leads and 5,000 visits', () => {
  it('stores every page of the first sync', async () => {
    const device = await startDevice(account);

    await device.restart();

    expect(device.listRecords('lead')).toHaveLength(5000);
    expect(device.listRecords('visit')).toHaveLength(5000);
  });

  it('resumes an interrupted first sync without fetching a page twice', async () => {
    server.switches = { isOffline: true, matches: () => countPulls() === 3 };
    const device = await startDevice(account);

    server.switches = {};
    await device.sync();

    expect(device.listRecords('visit')).toHaveLength(5000);
    expect(countPulls()).toBe(11);
  });

  it('writes one row for a save', async () => {
    const device = await startDevice(account);
    device.goOffline();

    const rowCount = await countWrittenRows(device, () =>
      device.actions.updateRecord('lead', leads[0].id, { notes: 'Has a dog' })
    );

    expect(rowCount).toBe(1);
  });

  it('writes only the record, its operation and the cursor when the save syncs', async () => {
    const device = await startDevice(account);
    device.goOffline();
    await device.actions.updateRecord('lead', leads[0].id, { notes: 'Has a dog' });

    const rowCount = await countWrittenRows(device, () => device.goOnline());

    expect(rowCount).toBe(3);
  });

  it('replaces only the saved record in memory', async () => {
    const device = await startDevice(account);
    const previousLeads = new Set(device.listRecords('lead'));

    await device.actions.updateRecord('lead', leads[0].id, { notes: 'Has a dog' });
    await device.sync();

    const replacedLeads = device.listRecords('lead').filter((lead) => !previousLeads.has(lead));
    expect(replacedLeads).toMatchObject([{ id: leads[0].id }]);
  });

  it('makes one request of under 2 kB for a sync with no changes', async () => {
    const device = await startDevice(account);
    server.exchanges = [];

    await device.sync();

    expect(server.exchanges).toMatchObject([{ reply: { status: 200 } }]);
    expect(JSON.stringify(server.exchanges[0]).length).toBeLessThan(2000);
  });
});
