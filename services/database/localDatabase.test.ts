import { createMemoryDatabase } from '../../dev/fakes/memoryDatabase';
import { buildLead, buildOperation } from '../../tests/support/builders';
import { buildRecordWrite } from '../../utils/recordMaps';
import { LocalDatabase } from './localDatabase';

const AGENT_ID = 'agent-1';
const EMPTY_SNAPSHOT = { records: [], operations: [], values: {} };

let sqlDatabase, database;

beforeEach(async () => {
  sqlDatabase = createMemoryDatabase();
  database = new LocalDatabase(sqlDatabase);
  await database.migrate();
});

it('returns text with quotes, SQL and emoji unchanged', async () => {
  const lead = buildLead({ notes: `'); DROP TABLE records; -- "João" 🏠\n` });
  const recordWrites = [buildRecordWrite('lead', lead)];

  await database.writeAccount(AGENT_ID, { recordWrites });

  expect((await database.readAccount(AGENT_ID)).records).toEqual(recordWrites);
});

it('keeps the position of an operation that is saved again', async () => {
  const [first, second] = [buildOperation({ id: 'b' }), buildOperation({ id: 'a' })];
  await database.writeAccount(AGENT_ID, { savedOperations: [first, second] });
  const changedFirst = { ...first, internalErrorCount: 1 };

  await database.writeAccount(AGENT_ID, { savedOperations: [changedFirst] });

  expect((await database.readAccount(AGENT_ID)).operations).toEqual([changedFirst, second]);
});

it('deletes a value that is saved as undefined', async () => {
  await database.writeAccount(AGENT_ID, { values: { form: { title: 'Flat' }, isEnabled: false } });

  await database.writeAccount(AGENT_ID, { values: { form: undefined } });

  expect((await database.readAccount(AGENT_ID)).values).toStrictEqual({ isEnabled: false });
});

it("returns none of another agent's rows", async () => {
  await database.writeAccount('agent-2', {
    recordWrites: [buildRecordWrite('lead', buildLead())],
    savedOperations: [buildOperation()],
    values: { isEnabled: true },
  });

  expect(await database.readAccount(AGENT_ID)).toEqual(EMPTY_SNAPSHOT);
});

it('does not store a response if removing its operation fails', async () => {
  const operation = buildOperation();
  await database.writeAccount(AGENT_ID, { savedOperations: [operation] });
  await sqlDatabase.execAsync(
    "CREATE TRIGGER fail BEFORE DELETE ON operations BEGIN SELECT RAISE(ABORT, 'I/O error'); END"
  );

  const write = database.writeAccount(AGENT_ID, {
    recordWrites: [buildRecordWrite('lead', buildLead())],
    removedOperationIds: [operation.id],
  });

  await expect(write).rejects.toThrow('I/O error');
  expect(await database.readAccount(AGENT_ID)).toEqual({
    ...EMPTY_SNAPSHOT,
    operations: [operation],
  });
});
