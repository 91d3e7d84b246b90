import chunk from 'lodash/chunk';
import partition from 'lodash/partition';

import type { Operation } from '../../utils/outbox/operations';
import type { OutboxChanges } from '../../utils/outbox/outboxChanges';
import type { RecordWrite } from '../../utils/recordMaps';
import type { RecordType } from '../../utils/records';
import type { SqlDatabase } from './sqlDatabase';

/** Each statement is a round trip to the native thread, so a first sync inserts in batches. */
const INSERT_BATCH_SIZE = 200;

export interface AccountSnapshot {
  records: RecordWrite[];
  operations: Operation[];
  values: Record<string, unknown>;
}

export interface AccountChanges extends OutboxChanges {
  /** At most one write per record. */
  recordWrites?: RecordWrite[];
  /** JSON values by key. Undefined deletes the key. */
  values?: Record<string, unknown>;
}

export async function selectAccountRows(
  database: SqlDatabase,
  agentId: string
): Promise<AccountSnapshot> {
  const recordRows = await database.getAllAsync<{ type: RecordType; id: string; json: string }>(
    'SELECT record_type AS type, id, json FROM records WHERE agent_id = ?',
    [agentId]
  );
  const operationRows = await database.getAllAsync<{ json: string }>(
    'SELECT json FROM operations WHERE agent_id = ? ORDER BY position',
    [agentId]
  );
  const valueRows = await database.getAllAsync<{ key: string; json: string }>(
    'SELECT key, json FROM stored_values WHERE agent_id = ?',
    [agentId]
  );
  return {
    records: recordRows.map(({ type, id, json }) => ({
      recordType: type,
      id,
      record: JSON.parse(json),
    })),
    operations: operationRows.map(({ json }) => JSON.parse(json)),
    values: Object.fromEntries(valueRows.map(({ key, json }) => [key, JSON.parse(json)])),
  };
}

export async function writeAccountRows(
  database: SqlDatabase,
  agentId: string,
  changes: AccountChanges
): Promise<void> {
  await writeRecords(database, agentId, changes.recordWrites ?? []);
  await writeOperations(database, agentId, changes);
  await writeValues(database, agentId, changes.values ?? {});
}

export async function deleteAccountRows(database: SqlDatabase, agentId: string): Promise<void> {
  for (const table of ['session', 'records', 'operations', 'stored_values']) {
    await database.runAsync(`DELETE FROM ${table} WHERE agent_id = ?`, [agentId]);
  }
}

async function writeRecords(
  database: SqlDatabase,
  agentId: string,
  writes: RecordWrite[]
): Promise<void> {
  const [upserts, deletions] = partition(writes, ({ record }) => record !== null);
  for (const batch of chunk(upserts, INSERT_BATCH_SIZE)) {
    const placeholders = batch.map(() => '(?, ?, ?, ?)').join(', ');
    await database.runAsync(
      `INSERT OR REPLACE INTO records (agent_id, record_type, id, json) VALUES ${placeholders}`,
      batch.flatMap((write) => [agentId, write.recordType, write.id, JSON.stringify(write.record)])
    );
  }
  for (const { recordType, id } of deletions) {
    await database.runAsync(
      'DELETE FROM records WHERE agent_id = ? AND record_type = ? AND id = ?',
      [agentId, recordType, id]
    );
  }
}

async function writeOperations(
  database: SqlDatabase,
  agentId: string,
  { savedOperations = [], removedOperationIds = [] }: OutboxChanges
): Promise<void> {
  for (const operation of savedOperations) {
    await database.runAsync(
      `INSERT INTO operations (agent_id, id, json) VALUES (?, ?, ?)
       ON CONFLICT (agent_id, id) DO UPDATE SET json = excluded.json`,
      [agentId, operation.id, JSON.stringify(operation)]
    );
  }
  for (const id of removedOperationIds) {
    await database.runAsync('DELETE FROM operations WHERE agent_id = ? AND id = ?', [agentId, id]);
  }
}

async function writeValues(
  database: SqlDatabase,
  agentId: string,
  values: Record<string, unknown>
): Promise<void> {
  for (const [key, value] of Object.entries(values)) {
    if (value === undefined) {
      const sql = 'DELETE FROM stored_values WHERE agent_id = ? AND key = ?';
      await database.runAsync(sql, [agentId, key]);
    } else {
      const sql = 'INSERT OR REPLACE INTO stored_values (agent_id, key, json) VALUES (?, ?, ?)';
      await database.runAsync(sql, [agentId, key, JSON.stringify(value)]);
    }
  }
}
