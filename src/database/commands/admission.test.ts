import { toTimestamp } from '@/domain/time/londonTime';
import type { Nation, OwnChild } from '@/types/api';
import { buildOwnChild } from '../../../dev/factories/ownChildren';
import { buildAttendance, buildBookings, buildChild, buildSetting } from '../../../dev/factories/records';
import { openSyncedDatabase } from '../../../dev/testing/syncedRecords';
import { TODAY } from '../../../dev/testTime';
import type { Database } from '../Database';
import { getRatioStatus } from '../queries/ratios';
import type { WriteContext } from './admission';
import { addVisit } from './attendance';

const now = new Date(toTimestamp(TODAY, '09:00'));
const child = buildChild();
const SIBLING_OVERRIDE = { overriddenBy: 'Maya', ratioException: 'siblings' } as const;

function openDatabase(presentCount: number, ownChild: OwnChild[] = [], nation: Nation = 'england') {
  const presentChildren = Array.from({ length: presentCount }, () => buildChild());
  return openSyncedDatabase({
    setting: [buildSetting({ nation })],
    child: [child, ...presentChildren],
    attendance: presentChildren.map((present) => buildAttendance(present, { date: TODAY, start: '08:00' })),
    ownChild,
  });
}

function checkInChild(database: Database, context: Partial<WriteContext> = {}) {
  return database.write((writer) => addVisit(writer, child.id, { checkIn: now }, { now, ...context }));
}

test('a fourth young child needs confirming', async () => {
  const database = await openDatabase(3);

  await expect(checkInChild(database)).rejects.toThrow(
    'Checking in Amara makes 4 young children, and your limit is 3.',
  );
});

test('an own child counts while in her care', async () => {
  const database = await openDatabase(2, [buildOwnChild()]);

  await expect(checkInChild(database)).rejects.toThrow('4 young children');
});

test('an own child does not count outside their times', async () => {
  const database = await openDatabase(2, [
    buildOwnChild({ isAlwaysPresent: false, bookings: buildBookings('15:30', '18:00') }),
  ]);

  await expect(checkInChild(database)).resolves.toMatchObject({ childId: child.id });
});

test('an override is audited with its exception', async () => {
  const database = await openDatabase(3);

  await checkInChild(database, SIBLING_OVERRIDE);

  expect(await database.read((reader) => reader.list('auditEntry'))).toMatchObject([
    {
      action: 'ratioOverride',
      details: { ratioBreaches: [{ ageGroup: 'young', childCount: 4, maximum: 3 }], ratioException: 'siblings' },
    },
  ]);
});

test.each<[Nation, boolean]>([
  ['england', true],
  ['wales', false],
])('in %s, whether an exception covers the breach is %s', async (nation, expected) => {
  const database = await openDatabase(3, [], nation);

  await checkInChild(database, SIBLING_OVERRIDE);

  expect((await database.read((reader) => getRatioStatus(reader, now.toISOString()))).isExcepted).toBe(expected);
});
