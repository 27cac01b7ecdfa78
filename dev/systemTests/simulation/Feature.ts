import type { EntityName, RecordFilter } from '@/database/RecordReader';
import type { RecordWriter } from '@/database/RecordWriter';
import type { ApiClient } from '@/services/api/ApiClient';
import type { ChangedRecords, Id, LocalDate, ParentRecordCatalog, RecordCatalog } from '@/types/api';
import type { Random } from './Random';
import type { ServerMirror } from './ServerMirror';

/** An action runs in one transaction on one device. A UserFacingError means that the app refused it. */
export interface ActionContext<Catalog = RecordCatalog> {
  writer: RecordWriter<Catalog>;
  random: Random;
  now: Date;
  today: LocalDate;
  userId: Id;
  displayName: string;
  /** Returns one of the device's records. If none matches filter, the action is skipped. */
  pick<Entity extends EntityName<Catalog>>(entity: Entity, filter?: RecordFilter): Promise<Catalog[Entity]>;
}

export type OnlineRequest = (api: ApiClient) => Promise<ChangedRecords>;

/** What one feature adds to the simulation. Its actions call the same commands as its screens. */
export interface Feature {
  childminderActions?: Record<string, (context: ActionContext) => Promise<unknown>>;
  parentActions?: Record<string, (context: ActionContext<ParentRecordCatalog>) => Promise<unknown>>;
  /** Each returns a request that a childminder's device passes to runOnline. */
  onlineActions?: Record<string, (context: ActionContext) => Promise<OnlineRequest>>;
  /**
   * For each entity, whether the server must withhold a record from a guardian who is linked to its child. The
   * simulation itself checks the link.
   */
  isHidden?: {
    [Entity in EntityName]?: (record: RecordCatalog[Entity], server: ServerMirror, guardianId: Id) => boolean;
  };
  /** Asserts the feature's invariants on the server's records at the end of a run. */
  checkInvariants?(server: ServerMirror): void;
}
