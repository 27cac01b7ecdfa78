import axios from 'axios';
import { saveDraftPhoto } from '@/database/commands/messages';
import { getOutboxSummary } from '@/database/outbox/outboxSummary';
import { attachPhotos } from '@/database/photoUploads';
import type { MessageCatalog } from '@/database/queries/messages';
import { findVisiblePhoto } from '@/database/queries/photos';
import type { RecordWriter } from '@/database/RecordWriter';
import { storeServerRecords } from '@/database/serverRecords';
import type { Id } from '@/types/api';
import { buildObservation } from '../../../dev/factories/observations';
import { buildChild } from '../../../dev/factories/records';
import { InMemoryServer } from '../../../dev/inMemoryServer/InMemoryServer';
import { createTestAdapters } from '../../../dev/testing/createTestAdapters';
import { storeSyncedRecords } from '../../../dev/testing/syncedRecords';
import { TestNetwork } from '../../../dev/testing/TestNetwork';
import { DEFAULT_NOW } from '../../../dev/testTime';
import { ApiClient } from '../api/ApiClient';
import type { TransferResponse } from '../device/adapters';
import { uploadAndCountUnsentChanges } from '../session/unsentChanges';
import { Workspace } from '../session/Workspace';
import { openWorkspaceDatabase } from '../session/workspaceStorage';
import { MAX_CACHED_PHOTO_COUNT } from './PhotoStore';
import { importImages } from './pickPhotos';

const HEIC_URI = 'file:///cache/picked.heic';

/** Returns a workspace that is not started, so that each test runs the steps itself. */
async function openWorkspace() {
  const clock = { getNow: () => new Date(DEFAULT_NOW) };
  const server = new InMemoryServer(clock.getNow);
  const network = new TestNetwork(server);
  const adapters = createTestAdapters(network, clock);
  axios.defaults.adapter = (config) => network.sendAxiosRequest(config);
  const { token, user, membership } = server.sessions.childminder;
  if (!membership) {
    throw new Error('The childminder session has no membership');
  }
  const api = new ApiClient(adapters.apiUrl, { token, onRenewed: jest.fn(), onRefused: jest.fn() });
  const database = await openWorkspaceDatabase(adapters, user.id, membership);
  return new Workspace(adapters, api, database, user, membership);
}

async function queuePhoto({ database, photoStore, adapters }: Workspace): Promise<{ photoId: Id; ownerId: Id }> {
  const photoId = await photoStore.importImage(HEIC_URI);
  const observation = buildObservation({ id: adapters.createId() }, { photoIds: [photoId] });
  await database.write(async (writer: RecordWriter) => {
    await writer.create('observation', observation);
    await attachPhotos(writer, 'observation', observation.id, [photoId]);
  });
  return { photoId, ownerId: observation.id };
}

async function uploadAll({ syncEngine, photoUploader }: Workspace): Promise<void> {
  await syncEngine.upload();
  await photoUploader.uploadReadyPhotos();
}

/** Stores count uploaded photos with their files, and returns their ids, oldest first. */
async function cachePhotos({ adapters, database, photoStore }: Workspace, count: number): Promise<Id[]> {
  const photoIds = Array.from({ length: count }, () => adapters.createId());
  const records = photoIds.map((id, index) => ({ entity: 'photo', id, revision: index + 1, fields: { id } }));
  await database.write((transaction) => storeServerRecords(transaction, records));
  await Promise.all(photoIds.map((id) => adapters.files.write(photoStore.getPath(id, 'full'), 'jpeg')));
  return photoIds;
}

async function stageDraftPhoto({ database, photoStore }: Workspace, childId: Id): Promise<Id> {
  const photoId = await photoStore.importImage(HEIC_URI);
  await database.write((writer: RecordWriter<MessageCatalog>) => saveDraftPhoto(writer, childId, photoId));
  return photoId;
}

function findPhoto({ database }: Workspace, photoId: Id) {
  return database.read((reader) => findVisiblePhoto(reader, photoId));
}

function buildErrorResponse(status: number, code: string): TransferResponse {
  return { status, body: JSON.stringify({ code, message: code }) };
}

/** Starts the store's purges, and resolves to the first path that they delete. */
function waitForPurge({ adapters, photoStore }: Workspace): Promise<string> {
  return new Promise((resolve) => {
    adapters.files.delete = async (path) => resolve(path);
    photoStore.start();
  });
}

describe('importing', () => {
  test('stores the re-encoded JPEG when the picker returns HEIC', async () => {
    const { adapters, photoStore } = await openWorkspace();
    const encodeJpeg = jest.spyOn(adapters.imagePicker, 'encodeJpeg');
    const copyFrom = jest.spyOn(adapters.files, 'copyFrom');

    const photoId = await photoStore.importImage(HEIC_URI);

    expect(encodeJpeg).toHaveBeenCalledWith(HEIC_URI, 2048);
    expect(copyFrom.mock.calls).toEqual([[`${HEIC_URI}.jpg`, photoStore.getPath(photoId, 'full')]]);
  });

  test('keeps the other images when one cannot be decoded', async () => {
    const workspace = await openWorkspace();
    jest.spyOn(workspace.adapters.imagePicker, 'encodeJpeg').mockRejectedValueOnce(new Error('decode failed'));

    const result = await importImages(workspace, ['file:///cache/a.txt', HEIC_URI], 6);

    expect(result).toMatchObject({ photoIds: [expect.any(String)], error: expect.any(Error) });
  });
});

describe('uploading', () => {
  test('waits until the owner has synced', async () => {
    const workspace = await openWorkspace();
    const { photoId } = await queuePhoto(workspace);

    await workspace.photoUploader.uploadReadyPhotos();

    expect(await findPhoto(workspace, photoId)).toMatchObject({ uploadState: 'queued' });
  });

  test('uses only the relative path, so it survives a moved container and a cleared cache', async () => {
    const workspace = await openWorkspace();
    const { files } = workspace.adapters;
    const { photoId } = await queuePhoto(workspace);
    files.getUri = async (path) => `file:///moved-container/${path}`;
    files.copyFrom = () => Promise.reject(new Error('The cache was cleared'));
    const upload = jest.spyOn(files, 'upload');

    await uploadAll(workspace);

    expect(upload).toHaveBeenCalledWith(`${workspace.directory}/photos/${photoId}.full.jpg`, expect.anything());
    expect(await findPhoto(workspace, photoId)).toMatchObject({ uploadState: 'uploaded' });
  });

  test.each([
    [422, 'photo_consent_required'],
    [413, 'photo_too_large'],
    [415, 'photo_unsupported'],
  ])('stores the reason of a %d refusal', async (status, code) => {
    const workspace = await openWorkspace();
    const { photoId } = await queuePhoto(workspace);
    workspace.adapters.files.upload = async () => buildErrorResponse(status, code);

    await uploadAll(workspace);

    expect(await findPhoto(workspace, photoId)).toMatchObject({ uploadState: 'refused', refusalCode: code });
  });

  test('keeps a photo queued after a server failure, and uploads the next one', async () => {
    const workspace = await openWorkspace();
    const [first, second] = [await queuePhoto(workspace), await queuePhoto(workspace)];
    jest.spyOn(workspace.adapters.files, 'upload').mockResolvedValueOnce(buildErrorResponse(500, 'internal_error'));

    await expect(uploadAll(workspace)).rejects.toThrow('internal_error');

    expect(await findPhoto(workspace, first.photoId)).toMatchObject({ uploadState: 'queued' });
    expect(await findPhoto(workspace, second.photoId)).toMatchObject({ uploadState: 'uploaded' });
  });

  test('counts a queued photo as a waiting change', async () => {
    const workspace = await openWorkspace();
    await queuePhoto(workspace);

    await workspace.syncEngine.upload();

    expect(await workspace.database.read(getOutboxSummary)).toMatchObject({ pendingCount: 1 });
  });

  test('counts a refused photo at sign-out', async () => {
    const workspace = await openWorkspace();
    await queuePhoto(workspace);
    workspace.adapters.files.upload = async () => buildErrorResponse(422, 'photo_consent_required');

    expect(await uploadAndCountUnsentChanges(workspace)).toBe(1);
  });
});

describe('purging', () => {
  test('deletes a staged photo that an earlier run never attached', async () => {
    const workspace = await openWorkspace();
    await queuePhoto(workspace);
    const stagedId = await workspace.photoStore.importImage(HEIC_URI);

    expect(await waitForPurge(workspace)).toBe(workspace.photoStore.getPath(stagedId, 'full'));
  });

  test('keeps the photo of a message draft from an earlier run', async () => {
    const workspace = await openWorkspace();
    const child = buildChild();
    await storeSyncedRecords(workspace.database, { child: [child] });
    const photoId = await stageDraftPhoto(workspace, child.id);
    await workspace.photoStore.importImage(HEIC_URI);

    await waitForPurge(workspace);

    expect(await findPhoto(workspace, photoId)).toMatchObject({ uploadState: 'staged' });
  });

  test('deletes the photo of a message draft whose child is no longer visible', async () => {
    const workspace = await openWorkspace();
    const photoId = await stageDraftPhoto(workspace, workspace.adapters.createId());

    expect(await waitForPurge(workspace)).toBe(workspace.photoStore.getPath(photoId, 'full'));
  });

  test('evicts the oldest uploaded photo beyond the cache limit, and no queued photo', async () => {
    const workspace = await openWorkspace();
    await queuePhoto(workspace);
    const [oldestId = ''] = await cachePhotos(workspace, MAX_CACHED_PHOTO_COUNT + 1);

    expect(await waitForPurge(workspace)).toBe(workspace.photoStore.getPath(oldestId, 'full'));
  });

  test('deletes a queued photo whose owner is deleted', async () => {
    const workspace = await openWorkspace();
    const { photoId, ownerId } = await queuePhoto(workspace);
    const purgedPath = waitForPurge(workspace);

    await workspace.database.write((writer: RecordWriter) => writer.delete('observation', ownerId));

    expect(await purgedPath).toBe(workspace.photoStore.getPath(photoId, 'full'));
  });

  test('discards a download of a photo that is no longer visible', async () => {
    const { adapters, directory, photoStore } = await openWorkspace();
    adapters.files.download = (path) => adapters.files.write(path, 'jpeg');
    photoStore.start();

    await expect(photoStore.loadUri(adapters.createId(), 'thumbnail')).rejects.toThrow('stopped being visible');

    expect(await adapters.files.list(`${directory}/photos`)).toEqual([]);
  });
});
