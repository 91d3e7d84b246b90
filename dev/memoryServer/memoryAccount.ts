import type { SyncResponse } from '../../services/api/generated';
import type { Agent, RecordOf, RecordType, SyncedRecord } from '../../utils/records';

export const PUBLIC_BASE_URL = 'https://doorfolio.example';

const SYNC_PAGE_SIZE = 1000;

interface Row {
  recordType: RecordType;
  id: string;
  /** Null is a tombstone. */
  record: SyncedRecord | null;
  version: number;
}

/** One agent's versioned records. */
export class MemoryAccount {
  readonly appliedOperationIds = new Set<string>();
  /** In ascending version order. */
  private readonly rows = new Map<string, Row>();
  private version = 0;

  constructor(
    private readonly initialAgent: Agent,
    readonly password: string
  ) {
    this.writeRow('agent', initialAgent.id, initialAgent);
  }

  get agent(): Agent {
    return this.listRecords('agent')[0] ?? this.initialAgent;
  }

  findRow(recordType: RecordType, id: string): Row | undefined {
    return this.rows.get(`${recordType}/${id}`);
  }

  writeRow(recordType: RecordType, id: string, record: SyncedRecord | null): void {
    const key = `${recordType}/${id}`;
    this.version += 1;
    this.rows.delete(key);
    this.rows.set(key, { recordType, id, record, version: this.version });
  }

  listRecords<T extends RecordType>(recordType: T): RecordOf<T>[] {
    return selectRecords([...this.rows.values()], recordType);
  }

  /** A cursor is `<agent id>:<version>`. */
  getChanges(cursor: string | null): SyncResponse {
    const agentId = this.initialAgent.id;
    const [cursorAgentId, cursorVersion] = cursor?.split(':') ?? [];
    const isCursorKnown = cursorAgentId === agentId;
    const lastVersion = isCursorKnown ? Number(cursorVersion) : 0;
    const changedRows = [...this.rows.values()].filter((row) => row.version > lastVersion);
    const page = changedRows.slice(0, SYNC_PAGE_SIZE);
    return {
      agent: selectRecords(page, 'agent')[0] ?? null,
      properties: selectRecords(page, 'property'),
      leads: selectRecords(page, 'lead'),
      visits: selectRecords(page, 'visit'),
      enquiries: selectRecords(page, 'enquiry'),
      shortlists: selectRecords(page, 'shortlist'),
      deletions: page
        .filter((row) => !row.record)
        .map(({ recordType, id }) => ({ recordType, id })),
      nextCursor: `${agentId}:${page.at(-1)?.version ?? lastVersion}`,
      hasMore: changedRows.length > page.length,
      reset: cursor !== null && !isCursorKnown,
      serverTime: new Date().toISOString(),
      publicBaseUrl: PUBLIC_BASE_URL,
    };
  }
}

function selectRecords<T extends RecordType>(rows: Row[], recordType: T): RecordOf<T>[] {
  return rows.flatMap((row) => (row.recordType === recordType && row.record ? [row.record] : []));
}
