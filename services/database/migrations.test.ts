import { createMemoryDatabase } from '../../dev/fakes/memoryDatabase';
import { migrateDatabase, MIGRATIONS } from './migrations';

const ADD_COLUMN = "ALTER TABLE session ADD COLUMN label TEXT DEFAULT 'added';";

let database;

beforeEach(async () => {
  database = createMemoryDatabase();
  await migrateDatabase(database);
  await database.execAsync("INSERT INTO session (id, agent_id) VALUES (1, 'agent-1')");
});

function selectSessions() {
  return database.getAllAsync('SELECT * FROM session', []);
}

it('applies only the new migration and keeps the stored rows', async () => {
  await migrateDatabase(database, [...MIGRATIONS, ADD_COLUMN]);

  expect(await selectSessions()).toEqual([{ id: 1, agent_id: 'agent-1', label: 'added' }]);
});

it('rolls a failed migration back, so that it can run again', async () => {
  const failingMigration = `${ADD_COLUMN} DROP TABLE missing;`;
  await expect(migrateDatabase(database, [...MIGRATIONS, failingMigration])).rejects.toThrow(
    'missing'
  );

  await migrateDatabase(database, [...MIGRATIONS, ADD_COLUMN]);

  expect(await selectSessions()).toMatchObject([{ label: 'added' }]);
});
