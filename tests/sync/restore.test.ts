import { selectSyncState, SYNC_STATE_KEY } from '../../sync/syncState';
import { buildRecordWrite } from '../../utils/recordMaps';
import { createAccount } from '../support/accounts';
import { buildLead } from '../support/builders';
import { isOperationRequest, startServerProxy } from '../support/faultServers';
import { createAccountWithDevice } from '../support/testDevice';

/** Leaves `device` as a database restore does: with a record and a cursor that the server lacks. */
async function simulateRestore(device, lostLead) {
  const { api: unrelatedApi } = await createAccount({ leads: [buildLead()] });
  const { nextCursor: cursor } = (await unrelatedApi.pullChanges()).data;
  await device.account.cache.commit((state) => ({
    recordWrites: [buildRecordWrite('lead', lostLead)],
    values: { [SYNC_STATE_KEY]: { ...selectSyncState(state), cursor } },
  }));
}

it('reloads the cache after a database restore', async () => {
  const { device } = await createAccountWithDevice({ leads: [buildLead({ name: 'Restored' })] });
  await simulateRestore(device, buildLead({ name: 'Lost' }));

  await device.sync();
  await device.restart();

  expect(device.listRecords('lead')).toMatchObject([{ name: 'Restored' }]);
});

it('keeps the outbox after a database restore', async () => {
  const proxy = await startServerProxy();
  const { device } = await createAccountWithDevice({ services: { apiBaseUrl: proxy.url } });
  await simulateRestore(device, buildLead({ name: 'Lost' }));
  proxy.switches = { isOffline: true, matches: isOperationRequest };

  await device.actions.createRecord('lead', { name: 'Pending', email: 'lead@example.com' });
  await device.sync();

  expect(device.listRecords('lead')).toMatchObject([{ name: 'Pending' }]);
});

it('lists an edit of a record that the restore lost under "Not synced"', async () => {
  const { device } = await createAccountWithDevice();
  const lostLead = buildLead({ name: 'Lost' });
  await simulateRestore(device, lostLead);

  await device.actions.updateRecord('lead', lostLead.id, { notes: 'Has a dog' });
  await device.sync();

  expect(device.operations).toMatchObject([{ recordName: 'Lost', refusal: { status: 404 } }]);
});
