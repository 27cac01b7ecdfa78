import type { Database } from '@/database/Database';
import { OUTBOX_TOPIC } from '@/database/outbox/outboxEntries';
import { removeDetachedUploads, removeStagedUploads, stagePhoto, type PhotoDimensions } from '@/database/photoUploads';
import { findVisiblePhoto, listEvictablePhotoIds, listVisiblePhotos } from '@/database/queries/photos';
import { UserFacingError } from '@/domain/UserFacingError';
import type { Id, PhotoSize } from '@/types/api';
import type { ApiClient } from '../api/ApiClient';
import { downloadFile } from '../api/fileTransfers';
import type { Adapters, Unsubscribe } from '../device/adapters';

const MAX_PHOTO_SIDE_LENGTH = 2048;
export const MAX_CACHED_PHOTO_COUNT = 1000;

function getPhotoId(fileName: string): Id {
  return fileName.split('.')[0] ?? fileName;
}

/** The photo files of one workspace. A file is kept only while its photo is a record or in the upload queue. */
export class PhotoStore {
  private readonly directory: string;
  private readonly downloadsByPath = new Map<string, Promise<void>>();
  private isStarted = false;

  constructor(
    private readonly adapters: Adapters,
    private readonly api: ApiClient,
    private readonly database: Database,
    workspaceDirectory: string,
  ) {
    this.directory = `${workspaceDirectory}/photos`;
  }

  /** Purges files now, and after each change that can hide a photo. A failed purge is repeated by the next one. */
  start(): Unsubscribe {
    this.isStarted = true;
    this.purgeAbandonedFiles()
      .then(() => this.evictOldFiles())
      .catch(() => undefined);
    const unsubscribe = this.database.changes.subscribe((topics) => {
      if (topics.has('photo')) {
        this.purgeHiddenFiles().catch(() => undefined);
      }
      if (topics.has(OUTBOX_TOPIC)) {
        this.purgeDetachedFiles().catch(() => undefined);
      }
    });
    return () => {
      this.isStarted = false;
      unsubscribe();
    };
  }

  getPath(photoId: Id, size: PhotoSize): string {
    return `${this.directory}/${photoId}.${size}.jpg`;
  }

  /** Stores a picked image as a resized JPEG, and returns the id of the staged photo. */
  async importImage(sourceUri: string): Promise<Id> {
    const { imagePicker } = this.adapters;
    const jpeg = await imagePicker.encodeJpeg(sourceUri, MAX_PHOTO_SIDE_LENGTH).catch((cause: unknown) => {
      throw new UserFacingError('That file isn’t a photo we can use. Try another one.', { cause });
    });
    const photoId = await this.stageFile(jpeg.uri, jpeg);
    // The picker's files are outside the workspace, so signing out would leave them behind.
    await Promise.allSettled([sourceUri, jpeg.uri].map((uri) => imagePicker.deleteTemporaryFile(uri)));
    return photoId;
  }

  /** Stages a copy of a photo that was picked on this device, because a photo belongs to one record. */
  async copyPhoto(photoId: Id): Promise<Id> {
    const photo = await this.database.read((reader) => findVisiblePhoto(reader, photoId));
    if (!photo) {
      throw new Error(`No photo has photoId ${photoId}`);
    }
    return this.stageFile(await this.adapters.files.getUri(this.getPath(photoId, 'full')), photo);
  }

  /** Returns an address for the photo at size or larger, and downloads it first if it is not stored. */
  async loadUri(photoId: Id, size: PhotoSize): Promise<string> {
    const { files } = this.adapters;
    for (const path of new Set([this.getPath(photoId, size), this.getPath(photoId, 'full')])) {
      if (await files.exists(path)) {
        return files.getUri(path);
      }
    }
    const path = this.getPath(photoId, size);
    const download =
      this.downloadsByPath.get(path) ??
      this.downloadPhoto(photoId, size).finally(() => this.downloadsByPath.delete(path));
    this.downloadsByPath.set(path, download);
    await download;
    return files.getUri(path);
  }

  private async stageFile(uri: string, dimensions: PhotoDimensions): Promise<Id> {
    const photoId = this.adapters.createId();
    // The row comes first, because a purge deletes every file that has none.
    await this.database.write((transaction) => stagePhoto(transaction, photoId, dimensions));
    await this.adapters.files.copyFrom(uri, this.getPath(photoId, 'full'));
    return photoId;
  }

  private async downloadPhoto(photoId: Id, size: PhotoSize): Promise<void> {
    const { files } = this.adapters;
    const filePath = this.getPath(photoId, size);
    await downloadFile(this.api, files, { apiPath: `/photos/${photoId}?size=${size}`, filePath });
    if (!this.isStarted || !(await this.database.read((reader) => findVisiblePhoto(reader, photoId)))) {
      await files.delete(filePath);
      throw new Error(`Photo ${photoId} stopped being visible during its download`);
    }
  }

  private async purgeAbandonedFiles(): Promise<void> {
    await this.database.write(async (transaction) => {
      await removeStagedUploads(transaction);
      await removeDetachedUploads(transaction);
    });
    await this.purgeHiddenFiles();
  }

  private async purgeDetachedFiles(): Promise<void> {
    if ((await this.database.write(removeDetachedUploads)) > 0) {
      await this.purgeHiddenFiles();
    }
  }

  private async purgeHiddenFiles(): Promise<void> {
    const fileNames = await this.adapters.files.list(this.directory);
    const photos = await this.database.read((reader) => listVisiblePhotos(reader, fileNames.map(getPhotoId)));
    const visibleIds = new Set(photos.map((photo) => photo.id));
    await this.deleteFiles(fileNames.filter((name) => !visibleIds.has(getPhotoId(name))));
  }

  /** Runs only at the start, because a mounted photo keeps the address of its file. */
  private async evictOldFiles(): Promise<void> {
    const fileNames = await this.adapters.files.list(this.directory);
    const evictableIds = new Set(
      await this.database.read((reader) =>
        listEvictablePhotoIds(reader, fileNames.map(getPhotoId), MAX_CACHED_PHOTO_COUNT),
      ),
    );
    await this.deleteFiles(fileNames.filter((name) => evictableIds.has(getPhotoId(name))));
  }

  private async deleteFiles(fileNames: string[]): Promise<void> {
    for (const fileName of fileNames) {
      await this.adapters.files.delete(`${this.directory}/${fileName}`);
    }
  }
}
