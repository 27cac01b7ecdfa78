import { listRefusedChanges } from '@/database/outbox/refusedChanges';
import { buildChild } from '../../../dev/factories/records';
import { openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { ApiError, NetworkError } from '../api/errors';
import { SyncEngine } from './SyncEngine';

const LAST_PAGE = { records: [], cursor: 'last', hasMore: false, hasRecentRecords: true };

async function createEngineWithChanges(changeCount) {
  const database = await openTestDatabase();
  await database.write((writer) =>
    writer.createMany(
      'child',
      Array.from({ length: changeCount }, () => buildChild()),
    ),
  );
  const api = {
    pushMutations: jest.fn(async (mutations) => mutations.map(({ mutationId }) => ({ mutationId, status: 'applied' }))),
    pullChanges: jest.fn(async () => LAST_PAGE),
  };
  return { database, api, engine: new SyncEngine(database, api, 'childminder') };
}

test('splits the outbox into batches of 200', async () => {
  const { api, engine } = await createEngineWithChanges(201);

  await engine.upload();

  expect(api.pushMutations.mock.calls.map(([mutations]) => mutations.length)).toEqual([200, 1]);
});

test('repeats the same mutations after a lost reply', async () => {
  const { api, engine } = await createEngineWithChanges(1);
  api.pushMutations.mockRejectedValueOnce(new NetworkError());
  await expect(engine.upload()).rejects.toThrow(NetworkError);

  await engine.upload();

  expect(api.pushMutations.mock.calls[1]).toEqual(api.pushMutations.mock.calls[0]);
});

test.each([403, 422])('keeps the draft and the reason when the request is answered with %i', async (status) => {
  const { database, api, engine } = await createEngineWithChanges(1);
  api.pushMutations.mockRejectedValue(new ApiError(status, { code: 'forbidden', message: 'refused' }));

  await engine.upload();

  expect(await database.read(listRefusedChanges)).toMatchObject([
    { fields: { firstName: 'Amara' }, error: { code: 'forbidden' } },
  ]);
});

test('pulls each page with the previous page’s cursor', async () => {
  const { api, engine } = await createEngineWithChanges(0);
  api.pullChanges.mockResolvedValueOnce({ ...LAST_PAGE, cursor: 'first', hasMore: true });

  await engine.synchronize();

  expect(api.pullChanges.mock.calls).toEqual([[null], ['first']]);
});

describe('after invalid_cursor', () => {
  const invalidCursorError = new ApiError(400, { code: 'invalid_cursor', message: 'cursor was not issued' });

  test('pulls again without a cursor', async () => {
    const { api, engine } = await createEngineWithChanges(0);
    await engine.synchronize();
    api.pullChanges.mockRejectedValueOnce(invalidCursorError);

    await engine.synchronize();

    expect(api.pullChanges.mock.calls).toEqual([[null], ['last'], [null]]);
  });

  test('uploads the same batch without a cursor', async () => {
    const { database, api, engine } = await createEngineWithChanges(0);
    await engine.synchronize();
    await database.write((writer) => writer.create('child', buildChild()));
    api.pushMutations.mockRejectedValueOnce(invalidCursorError);

    await engine.upload();

    const [[refusedBatch], repeatedCall] = api.pushMutations.mock.calls;
    expect(repeatedCall).toEqual([refusedBatch, null]);
  });

  test('removes a record that the full pull does not deliver', async () => {
    const { database, api, engine } = await createEngineWithChanges(0);
    const record = { entity: 'child', id: 'deleted-child', revision: 1, fields: buildChild() };
    api.pullChanges.mockResolvedValueOnce({ ...LAST_PAGE, records: [record] });
    await engine.synchronize();
    api.pullChanges.mockRejectedValueOnce(invalidCursorError);

    await engine.synchronize();

    expect(await database.read((reader) => reader.count('child'))).toBe(0);
  });
});
