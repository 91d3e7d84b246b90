import { Mutex } from 'async-mutex';

import { buildRecordWrite } from '../../utils/recordMaps';
import type { Agent } from '../../utils/records';
import {
  deleteAccountRows,
  selectAccountRows,
  writeAccountRows,
  type AccountChanges,
  type AccountSnapshot,
} from './accountRows';
import { migrateDatabase } from './migrations';
import type { SqlDatabase } from './sqlDatabase';

/** The device's copy of each account. Calls run one at a time, because they share a connection. */
export class LocalDatabase {
  private readonly mutex = new Mutex();

  constructor(private readonly database: SqlDatabase) {}

  migrate(): Promise<void> {
    return this.mutex.runExclusive(() => migrateDatabase(this.database));
  }

  /** Resolves to the id of the agent who signed in last, unless that agent signed out. */
  async readSessionAgentId(): Promise<string | null> {
    const [row] = await this.mutex.runExclusive(() =>
      this.database.getAllAsync<{ agent_id: string }>('SELECT agent_id FROM session', [])
    );
    return row?.agent_id ?? null;
  }

  saveSessionAgent(agent: Agent): Promise<void> {
    return this.runTransaction(async () => {
      const sql = 'INSERT OR REPLACE INTO session (id, agent_id) VALUES (1, ?)';
      await this.database.runAsync(sql, [agent.id]);
      const recordWrites = [buildRecordWrite('agent', agent)];
      await writeAccountRows(this.database, agent.id, { recordWrites });
    });
  }

  readAccount(agentId: string): Promise<AccountSnapshot> {
    return this.mutex.runExclusive(() => selectAccountRows(this.database, agentId));
  }

  writeAccount(agentId: string, changes: AccountChanges): Promise<void> {
    return this.runTransaction(() => writeAccountRows(this.database, agentId, changes));
  }

  eraseAccount(agentId: string): Promise<void> {
    return this.runTransaction(() => deleteAccountRows(this.database, agentId));
  }

  private runTransaction(task: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => this.database.withTransactionAsync(task));
  }
}
