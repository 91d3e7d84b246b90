import { openDatabaseSync } from 'expo-sqlite';

import type { SqlDatabase } from './sqlDatabase';

export function openDeviceDatabase(): SqlDatabase {
  const database = openDatabaseSync('doorfolio.db');
  // Without secure_delete, the rows that sign-out erases stay readable in the file's free pages.
  database.execSync('PRAGMA secure_delete = ON');
  return database;
}
