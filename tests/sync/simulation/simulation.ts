import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { addHours } from 'date-fns/addHours';
import sortBy from 'lodash/sortBy';

import { createAccount } from '../../support/accounts';
import { buildLead, buildProperty, buildVisit } from '../../support/builders';
import { isOperationRequest, startServerProxy } from '../../support/faultServers';
import { startDevice } from '../../support/testDevice';

/** The text fields that commands edit. A dot separates the parts of a nested field. */
export const EDITED_FIELDS = {
  agent: ['bio'],
  property: ['description', 'address.city', 'address.street'],
  lead: ['name', 'notes'],
  visit: ['notes'],
};

/** Above any response time, which limits the clock correction, and far below the smallest skew. */
const MAX_CLOCK_ERROR_MS = 60_000;

/** Several devices of one agent. Each is offline except while a command connects it. */
export class Simulation {
  /** The operation of every save that a device confirmed, with that `device`. */
  saves = [];
  /** Per device: the ids of the records that it has shown, and of those that it then removed. */
  displayHistories = new Map();
  /** The records whose creation the server must refuse. */
  invalidRecordIds = new Set();
  private valueCount = 0;

  async start(clockSkewsInHours, otherAccount) {
    const property = buildProperty({ status: 'draft', photos: [] });
    const lead = buildLead({ propertyIds: [property.id] });
    const visit = buildVisit({ propertyId: property.id, leadId: lead.id });
    this.account = await createAccount({ properties: [property], leads: [lead], visits: [visit] });
    this.otherAccount = otherAccount;
    this.proxy = await startServerProxy();
    this.devices = await Promise.all(clockSkewsInHours.map((hours) => this.addDevice(hours)));
  }

  async addDevice(clockSkewInHours) {
    const device = await startDevice(this.account, {
      apiBaseUrl: this.proxy.url,
      getCurrentTime: () => addHours(new Date(), clockSkewInHours),
    });
    device.goOffline();
    this.displayHistories.set(device, { shownIds: new Set(), removedIds: new Set() });
    return device;
  }

  createUniqueValue() {
    this.valueCount += 1;
    return `Value ${this.valueCount}`;
  }

  /** Remembers the operation that `device` has just queued. */
  async trackSave(device, details = {}) {
    const operation = device.operations.at(-1);
    this.saves.push({ ...operation, ...details, device });
    const clockErrorMs = Math.abs(Date.parse(operation.editedAt) - Date.now());
    expect(clockErrorMs).toBeLessThan(MAX_CLOCK_ERROR_MS);
    // An edit time can be a millisecond ahead, and the server would replace it with its own.
    while (Date.now() <= Date.parse(operation.editedAt)) {
      await yieldToEventLoop();
    }
  }

  async syncDevice(device, switches = {}) {
    this.proxy.switches = switches;
    await device.goOnline();
    device.goOffline();
    this.proxy.switches = {};
  }

  /** The second round delivers what the later devices pushed in the first. */
  async syncAllDevices() {
    for (const device of [...this.devices, ...this.devices]) {
      await this.syncDevice(device);
    }
  }

  /** The operation requests that the server answered with success, delivered or not. */
  listAppliedExchanges() {
    return this.proxy.exchanges.filter(
      ({ request, reply }) => isOperationRequest(request) && reply.status < 300
    );
  }

  isRecordDeleted(recordId) {
    return this.saves.some((save) => save.kind === 'delete' && save.recordId === recordId);
  }
}

export function listDisplayedRecords(device) {
  const recordTypes = Object.keys(EDITED_FIELDS);
  return sortBy(
    recordTypes.flatMap((recordType) => device.listRecords(recordType)),
    'id'
  );
}

export async function fetchServerRecords({ api }) {
  const { agent, properties, leads, visits } = (await api.pullChanges()).data;
  return sortBy([agent, ...properties, ...leads, ...visits], 'id');
}
