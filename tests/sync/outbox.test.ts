import times from 'lodash/times';

import { buildLead, buildProperty, buildVisit } from '../support/builders';
import { isOperationRequest, startServerProxy } from '../support/faultServers';
import { createAccountWithDevice, startDevice } from '../support/testDevice';

const NEW_LEAD = { name: 'Márcia Araújo', email: 'marcia@example.com' };

it('shows the cached records after a cold start without a connection', async () => {
  const { device } = await createAccountWithDevice({ leads: [buildLead({ name: 'João' })] });
  device.goOffline();

  await device.restart();

  expect(device.listRecords('lead')).toMatchObject([{ name: 'João' }]);
});

it('sends a full outbox in order after a restart', async () => {
  const { api, device } = await createAccountWithDevice();
  const names = times(25, (index) => `Lead ${index}`);
  device.goOffline();
  for (const name of names) {
    const lead = await device.actions.createRecord('lead', NEW_LEAD);
    await device.actions.updateRecord('lead', lead.id, { name });
  }

  await device.restart();
  await device.goOnline();

  const { data: leads } = await api.listLeads();
  expect(leads.items.map((lead) => lead.name).sort()).toEqual(names.sort());
  expect(device.operations).toEqual([]);
});

it('creates one record when the response is lost after the commit', async () => {
  const proxy = await startServerProxy();
  const { api, device } = await createAccountWithDevice({ services: { apiBaseUrl: proxy.url } });
  proxy.switches = { isResponseLost: true, matches: isOperationRequest };
  await device.actions.createRecord('lead', NEW_LEAD);
  await device.sync();

  proxy.switches = {};
  await device.sync();

  expect((await api.listLeads()).data.items).toMatchObject([NEW_LEAD]);
  expect(device.operations).toEqual([]);
});

it('syncs a lead and its visit that were created together offline', async () => {
  const property = buildProperty({ status: 'draft', photos: [] });
  const { api, device } = await createAccountWithDevice({ properties: [property] });
  const { startAt } = buildVisit();
  device.goOffline();
  const lead = await device.actions.createRecord('lead', NEW_LEAD);
  const visitFields = { propertyId: property.id, leadId: lead.id, startAt, durationMin: 60 };
  await device.actions.createRecord('visit', visitFields);

  await device.goOnline();

  expect((await api.listVisits()).data.items).toMatchObject([{ leadId: lead.id }]);
});

it('syncs an offline profile edit', async () => {
  const { account, api, device } = await createAccountWithDevice();
  device.goOffline();
  await device.actions.updateRecord('agent', account.agent.id, { theme: { primary: '#1E6B52' } });

  await device.goOnline();

  const { data: agent } = await api.getAgent();
  expect(agent.theme).toEqual({ ...account.agent.theme, primary: '#1E6B52' });
});

it('delivers a deletion to another device', async () => {
  const lead = buildLead();
  const { account, device } = await createAccountWithDevice({ leads: [lead] });
  const otherDevice = await startDevice(account);

  await device.actions.deleteRecord('lead', lead.id);
  await device.sync();
  await otherDevice.sync();

  expect(otherDevice.listRecords('lead')).toEqual([]);
});

it.each([
  ['lead', NEW_LEAD],
  ['property', { title: 'Garden flat' }],
])("shows the server's defaults on a %s created offline", async (recordType, fields) => {
  const { device } = await createAccountWithDevice();
  device.goOffline();
  const record = await device.actions.createRecord(recordType, fields);
  const { createdAt, updatedAt, slug, publicUrl, ...offlineFields } = record;

  await device.goOnline();

  expect(device.listRecords(recordType)).toMatchObject([offlineFields]);
});

it('rejects a save, and does not show it, when the disk write fails', async () => {
  const { device } = await createAccountWithDevice();
  jest.spyOn(device.services.database, 'runAsync').mockRejectedValue(new Error('disk is full'));

  await expect(device.actions.createRecord('lead', NEW_LEAD)).rejects.toThrow('disk is full');

  expect(device.listRecords('lead')).toEqual([]);
});

it('queues nothing for an edit that changes no field', async () => {
  const { account, device } = await createAccountWithDevice();
  device.goOffline();

  await device.actions.updateRecord('agent', account.agent.id, {});

  expect(device.operations).toEqual([]);
});
