import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlDatabase, SqlValue } from '../../services/database/sqlDatabase';

/** SQLite compiled to WebAssembly, which runs in Jest and in a browser with no native module. */
export function createMemoryDatabase(): SqlDatabase {
  const connection = initSqlJs().then((sqlite) => new sqlite.Database());

  async function execAsync(sql: string): Promise<void> {
    (await connection).exec(sql);
  }

  return {
    execAsync,
    runAsync: async (sql, parameters) => (await connection).run(sql, parameters),
    getAllAsync: async (sql, parameters) => selectRows(await connection, sql, parameters),
    async withTransactionAsync(task) {
      await execAsync('BEGIN');
      try {
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    },
  };
}

function selectRows<Row>(database: Database, sql: string, parameters: SqlValue[]): Row[] {
  const statement = database.prepare(sql, parameters);
  const rows: Row[] = [];
  while (statement.step()) {
    // As with expo-sqlite, the caller declares the row type of its own query.
    rows.push(statement.getAsObject() as Row);
  }
  statement.free();
  return rows;
}
