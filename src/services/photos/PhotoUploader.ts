import type { Database } from '@/database/Database';
import { OUTBOX_TOPIC } from '@/database/outbox/outboxEntries';
import {
  listReadyUploads,
  PHOTO_UPLOAD_TOPIC,
  removeUploads,
  setUploadRefusal,
  type PhotoUpload,
} from '@/database/photoUploads';
import { storeServerRecords } from '@/database/serverRecords';
import { Emitter } from '@/domain/Emitter';
import { TaskQueue } from '@/domain/TaskQueue';
import type { ChangedRecords, Id } from '@/types/api';
import type { ApiClient } from '../api/ApiClient';
import { ApiError, NetworkError } from '../api/errors';
import { uploadFile } from '../api/fileTransfers';
import type { Adapters, Unsubscribe } from '../device/adapters';
import { SyncScheduler } from '../sync/SyncScheduler';
import type { PhotoStore } from './PhotoStore';

/** The server would refuse the same photo again. */
const REFUSAL_STATUSES = [403, 404, 409, 413, 415, 422];

/** Uploads photos one at a time, apart from the outbox, so that a large file never delays a record. */
export class PhotoUploader {
  /** Emits when getProgress or hasFailed may return something new. */
  readonly changes = new Emitter<void>();
  private readonly queue = new TaskQueue();
  private readonly scheduler = new SyncScheduler(() => this.uploadReadyPhotos());
  private currentUpload: { photoId: Id; progress: number } | null = null;

  constructor(
    private readonly adapters: Adapters,
    private readonly api: ApiClient,
    private readonly database: Database,
    private readonly photoStore: PhotoStore,
  ) {}

  start(): Unsubscribe {
    const subscriptions = [
      this.scheduler.statusChanges.subscribe(() => this.changes.emit()),
      this.database.changes.subscribe((topics) => {
        if (topics.has(PHOTO_UPLOAD_TOPIC) || topics.has(OUTBOX_TOPIC)) {
          this.scheduler.requestRun();
        }
      }),
      this.adapters.connectivity.subscribe((isConnected) => this.scheduler.setConnected(isConnected)),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.scheduler.stop();
    };
  }

  /** Returns the part of photoId that has been sent, from 0 to 1, or null unless it is being uploaded. */
  getProgress(photoId: Id): number | null {
    return this.currentUpload?.photoId === photoId ? this.currentUpload.progress : null;
  }

  /** Returns whether the queue is waiting to repeat a failed run. */
  hasFailed(): boolean {
    return this.scheduler.getStatus().lastError !== null;
  }

  /** Uploads now, without waiting for the backoff, including the refused photos among photoIds. */
  retryPhotos(photoIds: readonly Id[]): Promise<void> {
    return this.database.write((transaction) => setUploadRefusal(transaction, photoIds, null));
  }

  /** Rejects if any photo remains to be retried. */
  uploadReadyPhotos(): Promise<void> {
    return this.queue.run(async () => {
      const errors: unknown[] = [];
      for (const upload of await this.database.read(listReadyUploads)) {
        // A photo on which the server fails must not hold up the rest.
        await this.uploadPhoto(upload).catch((error: unknown) => errors.push(error));
        if (errors.some((error) => error instanceof NetworkError)) {
          break;
        }
      }
      if (errors.length > 0) {
        throw errors[0];
      }
    });
  }

  private async uploadPhoto({ id, ownerEntity, ownerId }: PhotoUpload): Promise<void> {
    const { files } = this.adapters;
    const filePath = this.photoStore.getPath(id, 'full');
    if (!(await files.exists(filePath))) {
      return this.database.write((transaction) => setUploadRefusal(transaction, [id], 'not_found'));
    }
    this.setCurrentUpload({ photoId: id, progress: 0 });
    try {
      const { records } = await uploadFile<ChangedRecords>(this.api, files, {
        apiPath: `/photos?id=${id}&ownerEntity=${ownerEntity}&ownerId=${ownerId}`,
        filePath,
        onProgress: (sentBytes, totalBytes) =>
          this.setCurrentUpload({ photoId: id, progress: totalBytes > 0 ? sentBytes / totalBytes : 0 }),
      });
      await this.database.write(async (transaction) => {
        await storeServerRecords(transaction, records);
        await removeUploads(transaction, [id]);
      });
    } catch (error) {
      if (!(error instanceof ApiError && REFUSAL_STATUSES.includes(error.status))) {
        throw error;
      }
      await this.database.write((transaction) => setUploadRefusal(transaction, [id], error.body.code));
    } finally {
      this.setCurrentUpload(null);
    }
  }

  private setCurrentUpload(upload: PhotoUploader['currentUpload']): void {
    this.currentUpload = upload;
    this.changes.emit();
  }
}
