import get from 'lodash/get';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';

import { fetchServerRecords, listDisplayedRecords } from './simulation';

/** Groups the edits of records that nobody deleted, by record and field. */
function groupFieldEdits(simulation, saves) {
  const edits = saves.filter(
    (save) => save.fieldPath && !simulation.isRecordDeleted(save.recordId)
  );
  return Object.values(groupBy(edits, (edit) => `${edit.recordId} ${edit.fieldPath}`));
}

function getOperationIds(exchanges) {
  return exchanges.map(({ request }) => request.headers['idempotency-key']);
}

export function expectPendingEditsShown(simulation, device) {
  const deliveredExchanges = simulation
    .listAppliedExchanges()
    .filter(({ isDelivered }) => isDelivered);
  const confirmedIds = getOperationIds(deliveredExchanges);
  const ownSaves = simulation.saves.filter((save) => save.device === device);
  for (const edits of groupFieldEdits(simulation, ownSaves)) {
    const { id, recordType, recordId, fieldPath, value } = edits.at(-1);
    if (!confirmedIds.includes(id)) {
      expect(device.actions.getRecord(recordType, recordId)).toHaveProperty(fieldPath, value);
    }
  }
}

/** Each save is in the outbox (pending or refused), applied, or superseded by a deletion. */
export function expectNoSaveLost(simulation) {
  const appliedIds = getOperationIds(simulation.listAppliedExchanges());
  const lostSaves = simulation.saves.filter(
    ({ id, recordId, device }) =>
      !device.operations.some((operation) => operation.id === id) &&
      !appliedIds.includes(id) &&
      !simulation.isRecordDeleted(recordId)
  );
  expect(lostSaves.map(({ kind, fields }) => ({ kind, fields }))).toEqual([]);
}

export function expectNoDeletedRecordShownAgain(simulation, device) {
  const { shownIds, removedIds } = simulation.displayHistories.get(device);
  const displayedIds = listDisplayedRecords(device).map(({ id }) => id);
  expect(displayedIds.filter((id) => removedIds.has(id))).toEqual([]);

  displayedIds.forEach((id) => shownIds.add(id));
  [...shownIds].filter((id) => !displayedIds.includes(id)).forEach((id) => removedIds.add(id));
}

export async function expectDevicesConverged({ account, devices, invalidRecordIds }) {
  const serverRecords = await fetchServerRecords(account);
  for (const device of devices) {
    const validRecords = listDisplayedRecords(device).filter(({ id }) => !invalidRecordIds.has(id));
    expect(validRecords).toEqual(serverRecords);
  }
}

export function expectOnlyRefusalsQueued({ devices, invalidRecordIds }) {
  const operations = devices.flatMap((device) => device.operations);
  expect(new Set(operations.map(({ recordId }) => recordId))).toEqual(invalidRecordIds);
  expect(operations.filter(({ refusal }) => refusal === null)).toEqual([]);
}

export async function expectDeletionsApplied(simulation) {
  const serverRecords = await fetchServerRecords(simulation.account);
  expect(serverRecords.filter(({ id }) => simulation.isRecordDeleted(id))).toEqual([]);
}

/** Checking every edited field also shows that edits to different fields all survive. */
export async function expectLatestEditInEachField(simulation) {
  const serverRecords = await fetchServerRecords(simulation.account);
  for (const edits of groupFieldEdits(simulation, simulation.saves)) {
    const [{ recordId, fieldPath }] = edits;
    const latestEditTime = max(edits.map(({ editedAt }) => editedAt));
    // Two devices can edit in the same millisecond.
    const latestEdits = edits.filter(({ editedAt }) => editedAt === latestEditTime);
    const record = serverRecords.find(({ id }) => id === recordId);
    expect(latestEdits.map(({ value }) => value)).toContain(get(record, fieldPath));
  }
}
