import type { Mutation, PullResponse, RecordFields, SyncRecord } from '@/types/api';

/** The latest revision of every record. */
export class RecordTable {
  private readonly recordsByKey = new Map<string, SyncRecord>();
  private revision = 0;

  getFields(entity: string, id: string): RecordFields | null {
    return this.recordsByKey.get(`${entity}/${id}`)?.fields ?? null;
  }

  list(entity: string): RecordFields[] {
    return [...this.recordsByKey.values()].flatMap((record) =>
      record.entity === entity && record.fields ? [record.fields] : [],
    );
  }

  /** Creates the record, or merges fields into it. */
  write(entity: string, id: string, fields: RecordFields): SyncRecord {
    return this.store(entity, id, { ...this.getFields(entity, id), ...fields, id });
  }

  applyMutation({ entity, recordId, operation, fields }: Mutation): SyncRecord {
    return operation === 'delete' ? this.store(entity, recordId, null) : this.write(entity, recordId, fields);
  }

  /** Returns every change after cursor as one page. */
  pullChanges(cursor = '0'): PullResponse {
    return {
      records: [...this.recordsByKey.values()].filter((record) => record.revision > Number(cursor)),
      cursor: String(this.revision),
      hasMore: false,
      hasRecentRecords: true,
    };
  }

  private store(entity: string, id: string, fields: RecordFields | null): SyncRecord {
    this.revision += 1;
    const record = { entity, id, revision: this.revision, fields };
    this.recordsByKey.set(`${entity}/${id}`, record);
    return record;
  }
}
