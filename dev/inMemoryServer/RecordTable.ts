import type { Mutation, PullResponse, RecordCatalog, RecordFields, SyncRecord } from '@/types/api';

type Entity = keyof RecordCatalog;

/** The latest revision of every record. */
export class RecordTable {
  private readonly recordsByKey = new Map<string, SyncRecord>();
  private revision = 0;

  list<Name extends Entity>(entity: Name): RecordCatalog[Name][] {
    return [...this.recordsByKey.values()]
      .filter((record) => record.entity === entity && record.fields !== null)
      .map((record) => record.fields as RecordCatalog[Name]);
  }

  /** Creates the record with fields.id, or merges fields into it. */
  put<Name extends Entity>(entity: Name, fields: Partial<RecordCatalog[Name]> & { id: string }): SyncRecord {
    return this.merge(entity, fields.id, fields);
  }

  applyMutation({ entity, recordId, operation, fields }: Mutation): SyncRecord {
    return operation === 'delete' ? this.store(entity, recordId, null) : this.merge(entity, recordId, fields);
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

  private merge(entity: string, id: string, fields: RecordFields): SyncRecord {
    return this.store(entity, id, { ...this.recordsByKey.get(`${entity}/${id}`)?.fields, ...fields, id });
  }

  private store(entity: string, id: string, fields: RecordFields | null): SyncRecord {
    this.revision += 1;
    const record = { entity, id, revision: this.revision, fields };
    this.recordsByKey.set(`${entity}/${id}`, record);
    return record;
  }
}
