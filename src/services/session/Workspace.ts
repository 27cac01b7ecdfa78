import type { Database } from '@/database/Database';
import { UPLOAD_TOPIC } from '@/database/outbox/outboxEntries';
import { storeServerRecords } from '@/database/serverRecords';
import type { ChangedRecords, Membership, User } from '@/types/api';
import type { ApiClient } from '../api/ApiClient';
import { createSyncApi } from '../api/syncApi';
import type { Adapters, Unsubscribe } from '../device/adapters';
import { MessageNotifier } from '../notifications/MessageNotifier';
import { PhotoStore } from '../photos/PhotoStore';
import { PhotoUploader } from '../photos/PhotoUploader';
import { subscribeToLiveUpdates } from '../sync/liveUpdates';
import { SyncEngine } from '../sync/SyncEngine';
import { SyncScheduler } from '../sync/SyncScheduler';
import { getWorkspaceDirectory } from './workspaceStorage';

/** One user's open records for one setting, and the services that keep them in step with the server. */
export class Workspace {
  /** The FileAdapter directory for this workspace's files. It is erased with the records. */
  readonly directory: string;
  readonly syncEngine: SyncEngine;
  readonly syncScheduler: SyncScheduler;
  readonly photoStore: PhotoStore;
  readonly photoUploader: PhotoUploader;
  readonly messageNotifier: MessageNotifier;
  private subscriptions: Unsubscribe[] = [];
  private stopLiveUpdates: Unsubscribe | undefined;

  constructor(
    readonly adapters: Adapters,
    readonly api: ApiClient,
    readonly database: Database,
    readonly user: User,
    readonly membership: Membership,
  ) {
    this.directory = getWorkspaceDirectory(user.id, membership);
    this.syncEngine = new SyncEngine(database, createSyncApi(api), membership.role);
    this.syncScheduler = new SyncScheduler(() => this.syncEngine.synchronize());
    this.photoStore = new PhotoStore(adapters, api, database, this.directory);
    this.photoUploader = new PhotoUploader(adapters, api, database, this.photoStore);
    this.messageNotifier = new MessageNotifier(database, adapters.notifications, user.id);
  }

  start(): void {
    this.subscriptions = [
      this.messageNotifier.start(),
      this.database.changes.subscribe((topics) => {
        if (topics.has(UPLOAD_TOPIC)) {
          this.syncScheduler.requestRun();
        }
      }),
      this.adapters.connectivity.subscribe((isConnected) => this.setConnected(isConnected)),
      this.photoStore.start(),
      this.photoUploader.start(),
    ];
  }

  /** Uploads pending changes, calls an online route, and stores the records that it changed. */
  async runOnline(request: (api: ApiClient) => Promise<ChangedRecords>): Promise<void> {
    try {
      await this.syncEngine.upload();
      const { records } = await request(this.api);
      await this.database.write((transaction) => storeServerRecords(transaction, records));
    } finally {
      // Even a failed request may have changed records, and a run updates the offline banner.
      this.syncScheduler.requestRun();
    }
  }

  close(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.stopLiveUpdates?.();
    this.syncScheduler.stop();
    return this.database.close();
  }

  private setConnected(isConnected: boolean): void {
    this.syncScheduler.setConnected(isConnected);
    this.stopLiveUpdates?.();
    this.stopLiveUpdates = isConnected
      ? subscribeToLiveUpdates(this.api, this.adapters.openSocket, () => this.syncScheduler.requestRun())
      : undefined;
  }
}
