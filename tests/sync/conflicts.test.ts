import { addDays } from 'date-fns/addDays';

import { selectSyncState } from '../../sync/syncState';
import { createAccount } from '../support/accounts';
import { buildLead } from '../support/builders';
import { holdResponses, isPullRequest, startServerProxy } from '../support/faultServers';
import { createAccountWithDevice, startDevice } from '../support/testDevice';

it("keeps both devices' offline edits to different fields", async () => {
  const lead = buildLead();
  const account = await createAccount({ leads: [lead] });
  const [phone, tablet] = [await startDevice(account), await startDevice(account)];
  phone.goOffline();
  tablet.goOffline();
  await phone.actions.updateRecord('lead', lead.id, { notes: 'Has a dog' });
  await tablet.actions.updateRecord('lead', lead.id, { status: 'visiting' });

  await phone.goOnline();
  await tablet.goOnline();

  expect(tablet.listRecords('lead')).toMatchObject([{ notes: 'Has a dog', status: 'visiting' }]);
});

it.each([
  ['correct', 0],
  ['two days ahead', 2],
])('keeps a later edit over an offline one from a clock that is %s', async (_, skewDays) => {
  const lead = buildLead();
  const services = { getCurrentTime: () => addDays(new Date(), skewDays) };
  const { account, device: phone } = await createAccountWithDevice({ leads: [lead], services });
  phone.goOffline();
  await phone.actions.updateRecord('lead', lead.id, { notes: 'Earlier' });
  const tablet = await startDevice(account);
  await tablet.actions.updateRecord('lead', lead.id, { notes: 'Later' });
  await tablet.sync();

  await phone.goOnline();

  expect(phone.listRecords('lead')).toMatchObject([{ notes: 'Later' }]);
});

it('keeps the second offline edit when the clock moved back after the first', async () => {
  const lead = buildLead();
  const { device } = await createAccountWithDevice({ leads: [lead] });
  device.goOffline();
  await device.actions.updateRecord('lead', lead.id, { notes: 'First' });
  device.services.setCurrentTime(addDays(new Date(), -1));
  await device.actions.updateRecord('lead', lead.id, { notes: 'Second' });

  await device.goOnline();

  expect(device.listRecords('lead')).toMatchObject([{ notes: 'Second' }]);
});

it('takes no clock offset from a pull during which the app was suspended', async () => {
  const proxy = await startServerProxy();
  const { device } = await createAccountWithDevice({ services: { apiBaseUrl: proxy.url } });
  const { clockOffsetMs } = selectSyncState(device.account.cache.getState());
  const releaseResponses = holdResponses(proxy, isPullRequest);
  const cycle = device.sync();
  await proxy.waitForDelayedRequest();

  device.services.setCurrentTime(addDays(new Date(), 1));
  releaseResponses();
  await cycle;

  expect(selectSyncState(device.account.cache.getState())).toMatchObject({ clockOffsetMs });
});

it('drops an offline edit of a record that another device deleted', async () => {
  const lead = buildLead();
  const { api, device } = await createAccountWithDevice({ leads: [lead] });
  device.goOffline();
  await api.deleteLead({ path: { id: lead.id } });
  await device.actions.updateRecord('lead', lead.id, { notes: 'Has a dog' });

  await device.goOnline();

  expect(device.listRecords('lead')).toEqual([]);
  expect(device.operations).toEqual([]);
});

it('keeps showing an edit that was saved while a pull was in flight', async () => {
  const lead = buildLead();
  const proxy = await startServerProxy();
  const services = { apiBaseUrl: proxy.url };
  const { api, device } = await createAccountWithDevice({ leads: [lead], services });
  await api.updateLead({ path: { id: lead.id }, body: { notes: 'Pulled', status: 'won' } });
  const releaseResponses = holdResponses(proxy, isPullRequest);
  const cycle = device.sync();
  await proxy.waitForDelayedRequest();

  device.goOffline();
  await device.actions.updateRecord('lead', lead.id, { notes: 'Pending' });
  releaseResponses();
  await cycle;

  expect(device.listRecords('lead')).toMatchObject([{ notes: 'Pending', status: 'won' }]);
});

describe('storeRecord', () => {
  async function updateLeadDirectly() {
    const { id } = buildLead();
    const { api, device } = await createAccountWithDevice({ leads: [buildLead({ id })] });
    const { data: response } = await api.updateLead({ path: { id }, body: { notes: 'Direct' } });
    return { api, device, response };
  }

  it('shows the response of a direct call without a pull', async () => {
    const { device, response } = await updateLeadDirectly();
    device.goOffline();

    await device.actions.storeRecord('lead', response);

    expect(device.listRecords('lead')).toEqual([response]);
  });

  it('keeps a later version that a pull delivered first', async () => {
    const { api, device, response } = await updateLeadDirectly();
    await api.updateLead({ path: { id: response.id }, body: { notes: 'Later' } });
    await device.sync();
    device.goOffline();

    await device.actions.storeRecord('lead', response);

    expect(device.listRecords('lead')).toMatchObject([{ notes: 'Later' }]);
  });

  it('is not overwritten by an earlier version that a slow pull delivers afterwards', async () => {
    const { id } = buildLead();
    const proxy = await startServerProxy();
    const services = { apiBaseUrl: proxy.url };
    const { api, device } = await createAccountWithDevice({ leads: [buildLead({ id })], services });
    await api.updateLead({ path: { id }, body: { notes: 'Earlier' } });
    const releaseResponses = holdResponses(proxy, isPullRequest);
    const cycle = device.sync();
    await proxy.waitForDelayedRequest();
    const { data: response } = await api.updateLead({ path: { id }, body: { notes: 'Direct' } });
    device.goOffline();

    await Promise.all([device.actions.storeRecord('lead', response), releaseResponses(), cycle]);

    expect(device.listRecords('lead')).toMatchObject([{ notes: 'Direct' }]);
  });

  it('does not restore a record whose deletion a pull delivered first', async () => {
    const { api, device, response } = await updateLeadDirectly();
    await api.deleteLead({ path: { id: response.id } });
    await device.sync();

    await device.actions.storeRecord('lead', response);

    expect(device.listRecords('lead')).toEqual([]);
  });
});
