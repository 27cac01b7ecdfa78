import assert from 'node:assert/strict';
import { listOutboxEntries } from '@/database/outbox/outboxEntries';
import type { EntityName, RecordFilter } from '@/database/RecordReader';
import type { RecordWriter } from '@/database/RecordWriter';
import { toLocalDate } from '@/domain/time/londonTime';
import { UserFacingError } from '@/domain/UserFacingError';
import type { Adapters } from '@/services/device/adapters';
import type { Workspace } from '@/services/session/Workspace';
import type { Id } from '@/types/api';
import type { Account } from '../../api/accounts';
import { createHeadlessAdapters, openWorkspace } from '../support/openWorkspace';
import { FaultyApiClient, type Request } from './FaultyApiClient';
import type { ActionContext } from './Feature';
import type { Random } from './Random';

class NoRecordError extends Error {}

interface DeviceOptions {
  name: string;
  apiUrl: string;
  account: Account;
  /** Set for a parent's device. */
  guardianId?: Id;
  random: Random;
  intercept(device: SimulatedDevice, request: Request): Promise<unknown>;
}

/** The app without its screens and timers: it syncs only when the simulation says so. */
export class SimulatedDevice {
  /** The ids of the mutations that the server has reported as applied. */
  readonly appliedMutationIds = new Set<Id>();
  /** True while a request is under way, during which another exchange on this device would deadlock. */
  isBusy = false;
  workspace!: Workspace;
  private readonly adapters: Adapters;
  private outboxMutationIds: Id[] = [];

  constructor(readonly options: DeviceOptions) {
    const { account, random } = options;
    this.adapters = { ...createHeadlessAdapters(() => account.api.getNow()), createId: () => random.createId() };
  }

  async start(): Promise<void> {
    const { apiUrl, account, intercept } = this.options;
    const api = new FaultyApiClient(apiUrl, account.session.token, (request) => intercept(this, request));
    this.workspace = await openWorkspace(this.adapters, api, account.session);
    this.workspace.syncScheduler.stop();
  }

  async restart(): Promise<void> {
    await this.workspace.close();
    await this.start();
  }

  /** Resolves to undefined if the app refused the action, or the device has no record for it. */
  async runAction<Catalog, Result>(
    action: (context: ActionContext<Catalog>) => Promise<Result>,
  ): Promise<Result | undefined> {
    await this.assertNoMutationLost();
    try {
      return await this.workspace.database.write((writer: RecordWriter<Catalog>) => action(this.createContext(writer)));
    } catch (error) {
      if (error instanceof UserFacingError || error instanceof NoRecordError) {
        return undefined;
      }
      throw error;
    } finally {
      this.outboxMutationIds = await this.listOutboxMutationIds();
    }
  }

  /** Only the user's own actions may remove a mutation that the server has not applied. */
  async assertNoMutationLost(): Promise<void> {
    const currentIds = await this.listOutboxMutationIds();
    const lostIds = this.outboxMutationIds.filter((id) => !currentIds.includes(id) && !this.appliedMutationIds.has(id));
    assert.deepEqual(lostIds, [], `${this.options.name} dropped mutations that were not applied`);
  }

  private async listOutboxMutationIds(): Promise<Id[]> {
    const entries = await this.workspace.database.read((reader) => listOutboxEntries(reader, 'true'));
    return entries.map((entry) => entry.mutationId);
  }

  private createContext<Catalog>(writer: RecordWriter<Catalog>): ActionContext<Catalog> {
    const { random } = this.options;
    const now = this.adapters.clock.getNow();
    return {
      writer,
      random,
      now,
      today: toLocalDate(now),
      userId: this.workspace.user.id,
      displayName: this.workspace.membership.displayName,
      async pick<Entity extends EntityName<Catalog>>(entity: Entity, filter: RecordFilter = {}) {
        const records = await writer.list(entity, { ...filter, orderBy: 'id' });
        if (records.length === 0) {
          throw new NoRecordError();
        }
        return random.pick(records);
      },
    };
  }
}
