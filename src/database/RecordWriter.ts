import { UserFacingError } from '@/domain/UserFacingError';
import type { Id, RecordCatalog, RecordFields } from '@/types/api';
import { enqueueChange, enqueueCreations } from './outbox/enqueueMutations';
import type { EntityName } from './RecordReader';
import { refreshLocalCopies } from './serverRecords';
import { Transaction } from './Transaction';

/** A record to create. Give an id only if it is derived or already referred to. Leave out readOnly properties. */
export type NewRecord<Fields> = Omit<Fields, 'id'> & { id?: Id };

function pickChangedFields(current: RecordFields, changes: RecordFields): RecordFields {
  return Object.fromEntries(
    Object.entries(changes).filter(
      ([name, value]) => value !== undefined && JSON.stringify(value) !== JSON.stringify(current[name]),
    ),
  );
}

/** Changes local copies and appends the matching mutations to the outbox, in one transaction. */
export class RecordWriter<Catalog = RecordCatalog> extends Transaction<Catalog> {
  async create<Entity extends EntityName<Catalog>>(
    entity: Entity,
    fields: NewRecord<Catalog[Entity]>,
  ): Promise<Catalog[Entity]> {
    const [record] = await this.createMany(entity, [fields]);
    return record as Catalog[Entity];
  }

  async createMany<Entity extends EntityName<Catalog>>(
    entity: Entity,
    newRecords: NewRecord<Catalog[Entity]>[],
  ): Promise<Catalog[Entity][]> {
    const records = newRecords.map((fields) => ({ ...fields, id: fields.id ?? this.createId() }));
    await this.execute(
      [entity],
      `INSERT INTO records (entity, id, data) SELECT ?, value ->> 'id', value FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET data = excluded.data`,
      [entity, JSON.stringify(records)],
    );
    await enqueueCreations(this, entity, records);
    return records as Catalog[Entity][];
  }

  /** Returns the local copy of a record that is about to be updated, and throws if it has been deleted. */
  async get<Entity extends EntityName<Catalog>>(entity: Entity, id: Id): Promise<Catalog[Entity]> {
    const record = await this.find(entity, id);
    if (!record) {
      throw new UserFacingError('This was removed on another device, so the change wasn’t saved.');
    }
    return record;
  }

  /** Uploads only the fields of changes that differ from the local copy, so other devices' edits survive. */
  async update<Entity extends EntityName<Catalog>>(
    entity: Entity,
    id: Id,
    changes: Partial<Catalog[Entity]>,
  ): Promise<Catalog[Entity]> {
    const current = await this.get(entity, id);
    const fields = pickChangedFields(current as RecordFields, changes);
    const record = { ...current, ...fields };
    if (Object.keys(fields).length > 0) {
      await this.setLocalCopy(entity, id, JSON.stringify(record));
      await enqueueChange(this, { entity, recordId: id, operation: 'update', fields });
    }
    return record;
  }

  async delete(entity: EntityName<Catalog>, id: Id): Promise<void> {
    if (await this.find(entity, id)) {
      await this.setLocalCopy(entity, id, null);
      await enqueueChange(this, { entity, recordId: id, operation: 'delete', fields: {} });
      // Deleting a rejected creation uploads nothing, so a server copy with the same id must reappear.
      await refreshLocalCopies(this, [{ entity, recordId: id }]);
    }
  }

  private setLocalCopy(entity: string, id: Id, data: string | null): Promise<void> {
    return this.execute([entity], 'UPDATE records SET data = ? WHERE entity = ? AND id = ?', [data, entity, id]);
  }
}
