import type { MedicineDose, MedicinePermission } from '@/types/api';
import { buildDose, buildPermission, buildSignature } from '../../../dev/factories/careRecords';
import { buildChild } from '../../../dev/factories/records';
import { openSyncedDatabase } from '../../../dev/testing/syncedRecords';
import { listCurrentPermissions } from '../queries/medicines';
import { recordDose } from './medicines';

const NOON = '2027-01-12T12:00:00.000Z';
const child = buildChild();

interface Scenario {
  permission?: Partial<MedicinePermission>;
  isSigned?: boolean;
  doses?: MedicineDose[];
  givenAt?: string;
  isEarlyConfirmed?: boolean;
}

async function giveDose({
  isSigned = true,
  doses = [],
  givenAt = NOON,
  isEarlyConfirmed = false,
  ...scenario
}: Scenario) {
  const permission = buildPermission(child, scenario.permission);
  const database = await openSyncedDatabase({
    medicinePermission: [permission],
    signature: isSigned ? [buildSignature('medicinePermission', permission)] : [],
    medicineDose: doses,
  });
  const details = { givenAt, note: '', isEarlyConfirmed };
  return database.write((writer) => recordDose(writer, permission.id, details, new Date(NOON)));
}

function buildOtherDose(givenAt: string, medicineName = 'Amoxicillin'): MedicineDose {
  return buildDose(buildPermission(child, { medicineName }), givenAt);
}

test('records a dose on the last day of a signed permission', async () => {
  const dose = await giveDose({ permission: { endDate: '2027-01-12' } });

  expect(dose).toMatchObject({ medicineName: 'Amoxicillin', dose: '5 ml', date: '2027-01-12', isEarly: false });
});

test.each<[string, Scenario, string]>([
  ['without a signature', { isSigned: false }, 'No parent has given permission'],
  ['before the first day', { permission: { startDate: '2027-01-13' } }, 'doesn’t start until Wed 13 Jan'],
  [
    'dated before the day of the signature',
    { permission: { savedAt: NOON }, givenAt: '2027-01-11T12:00:00.000Z' },
    'hadn’t been signed',
  ],
  ['after the last day', { permission: { endDate: '2027-01-11' } }, 'has ended'],
  ['in the minute of a withdrawal', { permission: { withdrawnAt: '2027-01-12T12:00:30.000Z' } }, 'withdrawn'],
  ['in the future', { givenAt: '2027-01-12T12:05:00.000Z' }, 'hasn’t happened yet'],
  ['one minute too soon', { doses: [buildOtherDose('2027-01-12T08:01:00.000Z', 'amoxicillin')] }, 'too soon'],
  [
    'too soon after a dose on the previous day',
    { permission: { minIntervalHours: 24 }, doses: [buildOtherDose('2027-01-11T13:00:00.000Z')] },
    'too soon',
  ],
  [
    'backdated to just before another dose',
    { givenAt: '2027-01-12T10:00:00.000Z', doses: [buildOtherDose('2027-01-12T11:00:00.000Z')] },
    'too soon',
  ],
])('refuses a dose %s', async (_description, scenario, expectedMessage) => {
  await expect(giveDose(scenario)).rejects.toThrow(expectedMessage);
});

test.each<[string, Scenario]>([
  ['exactly at the minimum interval', { doses: [buildOtherDose('2027-01-12T08:00:00.000Z')] }],
  ['soon after a different medicine', { doses: [buildOtherDose('2027-01-12T11:00:00.000Z', 'Paracetamol')] }],
  [
    'from the last day of a permission that has ended',
    { permission: { endDate: '2027-01-11' }, givenAt: '2027-01-11T23:55:00.000Z' },
  ],
  ['given before a withdrawal', { permission: { withdrawnAt: NOON }, givenAt: '2027-01-12T11:30:00.000Z' }],
])('accepts a dose %s', async (_description, scenario) => {
  expect(await giveDose(scenario)).toMatchObject({ isEarly: false });
});

test('marks a confirmed dose inside the interval as early', async () => {
  const dose = await giveDose({ doses: [buildOtherDose('2027-01-12T11:00:00.000Z')], isEarlyConfirmed: true });

  expect(dose.isEarly).toBe(true);
});

test('lists a permission as current until the end of its last day or day of withdrawal', async () => {
  const database = await openSyncedDatabase({
    medicinePermission: [
      buildPermission(child, { medicineName: 'Ongoing', endDate: null }),
      buildPermission(child, { medicineName: 'Withdrawn today', withdrawnAt: NOON }),
      buildPermission(child, { medicineName: 'Ended', endDate: '2027-01-11' }),
      buildPermission(child, { medicineName: 'Withdrawn', withdrawnAt: '2027-01-11T12:00:00.000Z' }),
    ],
  });

  const permissions = await database.read((reader) => listCurrentPermissions(reader, '2027-01-12', child.id));

  expect(permissions.map(({ record }) => record.medicineName).sort()).toEqual(['Ongoing', 'Withdrawn today']);
});
