import times from 'lodash/times';

import { purchasePremium } from '../support/accounts';
import { buildLead, buildProperty, buildVisit } from '../support/builders';
import { createAccountWithDevice } from '../support/testDevice';

const buildDraft = () => buildProperty({ status: 'draft', photos: [] });

describe('a refused lead with a visit', () => {
  let api, device, lead, visit;

  beforeEach(async () => {
    const property = buildDraft();
    ({ api, device } = await createAccountWithDevice({ properties: [property] }));
    device.goOffline();
    lead = await device.actions.createRecord('lead', { name: 'No contact details' });
    visit = await device.actions.createRecord('visit', {
      propertyId: property.id,
      leadId: lead.id,
      startAt: buildVisit().startAt,
      durationMin: 60,
    });
    await device.goOnline();
  });

  it('keeps the refusal across a restart, while the visit waits', async () => {
    await device.restart();

    expect(device.operations).toMatchObject([
      { recordId: lead.id, refusal: { status: 422 } },
      { recordId: visit.id, refusal: null },
    ]);
  });

  it('does not block an unrelated edit', async () => {
    await device.actions.createRecord('lead', { name: 'Márcia', email: 'marcia@example.com' });
    await device.sync();

    expect((await api.listLeads()).data.items).toMatchObject([{ name: 'Márcia' }]);
  });

  it('syncs both once the lead is corrected', async () => {
    await device.actions.updateRecord('lead', lead.id, { email: 'joao@example.com' });
    await device.sync();

    expect((await api.listVisits()).data.items).toMatchObject([{ leadId: lead.id }]);
    expect(device.operations).toEqual([]);
  });

  it('syncs the visit without the lead once the lead is discarded', async () => {
    await device.account.outbox.discardOperation(device.operations[0].id);
    await device.sync();

    expect((await api.listVisits()).data.items).toMatchObject([{ leadId: null }]);
    expect(device.listRecords('lead')).toEqual([]);
  });

  it('syncs the visit without the lead once the lead is deleted', async () => {
    await device.actions.deleteRecord('lead', lead.id);
    await device.sync();

    expect((await api.listVisits()).data.items).toMatchObject([{ leadId: null }]);
    expect(device.operations).toEqual([]);
  });

  it("rejects pushRecordEdits for the visit with the lead's refusal", async () => {
    const push = device.account.syncEngine.pushRecordEdits(visit.id);

    await expect(push).rejects.toMatchObject({ status: 422 });
  });
});

describe('a refused edit', () => {
  let api, device, lead;

  beforeEach(async () => {
    lead = buildLead({ phone: '+5531988887777', email: null });
    ({ api, device } = await createAccountWithDevice({ leads: [lead] }));
    await device.actions.updateRecord('lead', lead.id, { phone: null, notes: 'Changed number' });
    await device.sync();
  });

  it('is applied together with a correction to another field', async () => {
    await device.actions.updateRecord('lead', lead.id, { email: 'joao@example.com' });
    await device.sync();

    expect((await api.listLeads()).data.items).toMatchObject([
      { phone: null, email: 'joao@example.com', notes: 'Changed number' },
    ]);
  });

  it("gives way to the server's values when discarded", async () => {
    await device.account.outbox.discardOperation(device.operations[0].id);

    expect(device.listRecords('lead')).toMatchObject([{ phone: '+5531988887777', notes: '' }]);
  });

  it('is dropped when another device deletes the record', async () => {
    await api.deleteLead({ path: { id: lead.id } });

    await device.sync();

    expect(device.operations).toEqual([]);
  });
});

describe('a create beyond the plan limit', () => {
  let account, device;

  beforeEach(async () => {
    ({ account, device } = await createAccountWithDevice({ properties: times(10, buildDraft) }));
    await device.actions.createRecord('property', { title: 'Eleventh' });
    await device.sync();
  });

  it("opens the Upgrade prompt with the server's message", () => {
    expect(device.appData.upgradePromptStore.getState().message).toContain('10 properties');
  });

  it('does not leave the Upgrade prompt open for the next agent', async () => {
    await device.session.signOut();

    expect(device.appData.upgradePromptStore.getState().message).toBeNull();
  });

  it('syncs on Retry after an upgrade', async () => {
    await purchasePremium(account);

    await device.account.outbox.retryOperation(device.operations[0].id);
    await device.sync();

    expect((await account.api.listProperties()).data.items).toHaveLength(11);
  });
});
