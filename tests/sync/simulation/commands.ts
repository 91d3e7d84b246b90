import fc from 'fast-check';
import set from 'lodash/set';
import sortBy from 'lodash/sortBy';

import { buildErrorReply } from '../../../dev/memoryServer/faultServer';
import { buildVisit } from '../../support/builders';
import { forwardRequest, isOperationRequest, isPullRequest } from '../../support/faultServers';
import { EDITED_FIELDS, fetchServerRecords, listDisplayedRecords } from './simulation';

const EDIT_TARGETS = Object.entries(EDITED_FIELDS).flatMap(([recordType, fieldPaths]) =>
  fieldPaths.map((fieldPath) => ({ recordType, fieldPath }))
);

const FAULTS = [
  { isResponseLost: true },
  { isResponseLost: true, matches: isOperationRequest },
  { isResponseLost: true, matches: isPullRequest },
  { reply: buildErrorReply(503, 'service_unavailable'), matches: isOperationRequest },
];

function chooseItem(items, choice) {
  return items[choice % items.length];
}

/** Ids are random, so the order of creation is what makes a seed choose the same record again. */
function chooseRecord(simulation, device, recordType, choice) {
  const validRecords = device
    .listRecords(recordType)
    .filter(({ id }) => !simulation.invalidRecordIds.has(id));
  const records = sortBy(validRecords, ({ id }) =>
    simulation.saves.findIndex((save) => save.kind === 'create' && save.recordId === id)
  );
  return chooseItem(records, choice);
}

async function editField(simulation, device, choice) {
  const { recordType, fieldPath } = chooseItem(EDIT_TARGETS, choice);
  const record = chooseRecord(simulation, device, recordType, choice);
  if (record) {
    const value = simulation.createUniqueValue();
    await device.actions.updateRecord(recordType, record.id, set({}, fieldPath, value));
    await simulation.trackSave(device, { fieldPath, value });
  }
}

async function createLead(simulation, device, choice) {
  const property = chooseRecord(simulation, device, 'property', choice);
  const propertyIds = property ? [property.id] : [];
  await device.actions.createRecord('lead', { name: 'Lead', email: 'a@example.com', propertyIds });
  await simulation.trackSave(device);
}

async function createInvalidLead(simulation, device) {
  const lead = await device.actions.createRecord('lead', { name: 'No contact details' });
  simulation.invalidRecordIds.add(lead.id);
  await simulation.trackSave(device);
}

async function createProperty(simulation, device) {
  await device.actions.createRecord('property', { title: 'Property' });
  await simulation.trackSave(device);
}

async function createVisit(simulation, device, choice) {
  const property = chooseRecord(simulation, device, 'property', choice);
  const leadId = chooseRecord(simulation, device, 'lead', choice)?.id ?? null;
  if (property) {
    const { startAt, durationMin } = buildVisit();
    await device.actions.createRecord('visit', {
      propertyId: property.id,
      leadId,
      startAt,
      durationMin,
    });
    await simulation.trackSave(device);
  }
}

async function deleteRecord(simulation, device, choice) {
  const recordType = chooseItem(['property', 'lead', 'visit'], choice);
  const record = chooseRecord(simulation, device, recordType, choice);
  if (record) {
    await device.actions.deleteRecord(recordType, record.id);
    await simulation.trackSave(device);
  }
}

function syncDevice(simulation, device) {
  return simulation.syncDevice(device);
}

function syncWithFault(simulation, device, choice) {
  return simulation.syncDevice(device, chooseItem(FAULTS, choice));
}

function restartDevice(_simulation, device) {
  return device.restart();
}

/** Invariant: a replay changes nothing. */
async function replayRequest(simulation, _device, choice) {
  const exchange = chooseItem(simulation.listAppliedExchanges(), choice);
  if (exchange) {
    const expectedRecords = await fetchServerRecords(simulation.account);
    await forwardRequest(exchange.request);
    expect(await fetchServerRecords(simulation.account)).toEqual(expectedRecords);
  }
}

/** Invariant: nothing is shown or sent under another account. */
async function switchAccounts(simulation, device) {
  const { account, otherAccount } = simulation;
  await simulation.syncDevice(device, { reply: buildErrorReply(401, 'unauthenticated') });
  device.services.connectivity.setConnected(true);
  await device.signIn(otherAccount);
  await device.sync();

  expect(listDisplayedRecords(device)).toEqual([otherAccount.agent]);
  expect(await fetchServerRecords(otherAccount)).toEqual([otherAccount.agent]);

  await device.session.signOut();
  await device.signIn(account);
  device.goOffline();
}

const COMMAND_WEIGHTS = [
  [editField, 16],
  [createLead, 2],
  [createInvalidLead, 1],
  [createProperty, 1],
  [createVisit, 2],
  [deleteRecord, 2],
  [syncDevice, 5],
  [syncWithFault, 6],
  [restartDevice, 2],
  [replayRequest, 2],
  [switchAccounts, 1],
];

/** `choice` selects the command's record, field or fault. */
export const commandArbitrary = fc.record({
  commandName: fc.oneof(
    ...COMMAND_WEIGHTS.map(([command, weight]) => ({
      weight,
      arbitrary: fc.constant(command.name),
    }))
  ),
  deviceIndex: fc.nat(2),
  choice: fc.nat(999),
});

export function runCommand(simulation, { commandName, deviceIndex, choice }) {
  const [command] = COMMAND_WEIGHTS.find(([{ name }]) => name === commandName);
  return command(simulation, simulation.devices[deviceIndex], choice);
}
