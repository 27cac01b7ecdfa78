import type { EntityName } from '@/database/RecordReader';
import type { GuardianLink, Id, PullResponse, RecordCatalog, SyncRecord } from '@/types/api';
import type { ApiClient } from '../../api/ApiClient';

/** The childminder's view of the server, including deletions, read without faults and without the app's code. */
export class ServerMirror {
  private readonly recordsByKey = new Map<string, SyncRecord>();
  private cursor = '';

  constructor(private readonly api: ApiClient) {}

  /** Returns the records that changed since the previous call. */
  async refresh(): Promise<SyncRecord[]> {
    const response = await this.api.request(`/sync?since=${this.cursor}`);
    const { records, cursor, hasMore } = (await response.json()) as PullResponse;
    this.cursor = cursor;
    records.forEach((record) => this.recordsByKey.set(`${record.entity} ${record.id}`, record));
    return hasMore ? [...records, ...(await this.refresh())] : records;
  }

  /** Also true for a record that has since been deleted. */
  hasStored(entity: string, id: Id): boolean {
    return this.recordsByKey.has(`${entity} ${id}`);
  }

  find<Entity extends EntityName>(entity: Entity, id: Id): RecordCatalog[Entity] | null {
    return (this.recordsByKey.get(`${entity} ${id}`)?.fields ?? null) as RecordCatalog[Entity] | null;
  }

  list<Entity extends EntityName>(entity: Entity): RecordCatalog[Entity][] {
    return Array.from(this.recordsByKey.values())
      .filter((record) => record.entity === entity && record.fields !== null)
      .map((record) => record.fields as RecordCatalog[Entity]);
  }

  countDeleted(entity: EntityName): number {
    return Array.from(this.recordsByKey.values()).filter((record) => record.entity === entity && !record.fields).length;
  }

  findLink(guardianId: Id, childId: Id): GuardianLink | undefined {
    return this.list('guardianLink').find((link) => link.guardianId === guardianId && link.childId === childId);
  }
}
