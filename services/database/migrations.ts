import type { SqlDatabase } from './sqlDatabase';

/** Append only: `PRAGMA user_version` holds the number of entries that a device has applied. */
export const MIGRATIONS = [
  `CREATE TABLE session (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     agent_id TEXT NOT NULL
   );
   CREATE TABLE records (
     agent_id TEXT NOT NULL,
     record_type TEXT NOT NULL,
     id TEXT NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (agent_id, record_type, id)
   );
   CREATE TABLE operations (
     position INTEGER PRIMARY KEY,
     agent_id TEXT NOT NULL,
     id TEXT NOT NULL,
     json TEXT NOT NULL,
     UNIQUE (agent_id, id)
   );
   CREATE TABLE stored_values (
     agent_id TEXT NOT NULL,
     key TEXT NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (agent_id, key)
   );`,
];

/** Applies each missing migration in its own transaction. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: readonly string[] = MIGRATIONS
): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  let version = row?.user_version ?? 0;
  for (const migration of migrations.slice(version)) {
    version += 1;
    await database.withTransactionAsync(async () => {
      await database.execAsync(migration);
      await database.execAsync(`PRAGMA user_version = ${version}`);
    });
  }
}
