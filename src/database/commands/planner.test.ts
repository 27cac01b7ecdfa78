import { buildOwnChild } from '../../../dev/factories/ownChildren';
import { buildChild } from '../../../dev/factories/records';
import { buildAbsence, buildClosure, buildExtraBooking, buildTerm } from '../../../dev/factories/schedule';
import { openSyncedDatabase } from '../../../dev/testing/syncedRecords';
import { TODAY } from '../../../dev/testTime';
import { listRegisterEntries } from '../queries/attendance';
import { endAbsence, saveAbsence, saveClosure, saveExtraBooking, saveOwnChild, saveTerm } from './planner';

const THIS_WEEK = { start: '2027-01-11', end: '2027-01-15' };
const child = buildChild();
const absence = buildAbsence(child, THIS_WEEK);

test('an absence replaces "expected" in the register', async () => {
  const database = await openSyncedDatabase({ child: [child] });

  await database.write((writer) => saveAbsence(writer, absence));

  expect(await database.read((reader) => listRegisterEntries(reader, TODAY))).toMatchObject([
    { status: { kind: 'childSick' } },
  ]);
});

test('an absence may not overlap another of the same child', async () => {
  const database = await openSyncedDatabase({ child: [child], absence: [absence] });

  const result = database.write((writer) => saveAbsence(writer, buildAbsence(child, { start: TODAY, end: TODAY })));

  await expect(result).rejects.toThrow('Amara is already marked as away on 11–15 Jan 2027.');
});

test('an edited absence does not overlap itself', async () => {
  const database = await openSyncedDatabase({ child: [child], absence: [absence] });

  const record = await database.write((writer) => saveAbsence(writer, { ...absence, end: TODAY }, absence));

  expect(record.end).toBe(TODAY);
});

test('ending an absence keeps the days that have passed', async () => {
  const database = await openSyncedDatabase({ child: [child], absence: [absence] });

  await database.write((writer) => endAbsence(writer, absence, TODAY));

  expect(await database.read((reader) => reader.list('absence'))).toMatchObject([{ end: '2027-01-11' }]);
});

test('a term may not overlap another', async () => {
  const database = await openSyncedDatabase({ term: [buildTerm(THIS_WEEK)] });

  const result = database.write((writer) => saveTerm(writer, buildTerm({ start: '2027-01-15', end: '2027-02-12' })));

  await expect(result).rejects.toThrow('These dates overlap Spring term');
});

test('an extra booking is refused during a closure', async () => {
  const database = await openSyncedDatabase({ child: [child], closure: [buildClosure(THIS_WEEK)] });

  const result = database.write((writer) =>
    saveExtraBooking(writer, buildExtraBooking(child, TODAY, '14:00', '16:00')),
  );

  await expect(result).rejects.toThrow('You’re closed on Tue 12 Jan.');
});

test('an extra booking is refused within the usual hours', async () => {
  const database = await openSyncedDatabase({ child: [child] });

  const result = database.write((writer) =>
    saveExtraBooking(writer, buildExtraBooking(child, TODAY, '09:00', '12:00')),
  );

  await expect(result).rejects.toThrow('Amara is already booked 08:00–13:00 that day.');
});

describe('an edit while another device changes the record', () => {
  test('keeps the synced last day of a term', async () => {
    const loaded = buildTerm(THIS_WEEK);
    const database = await openSyncedDatabase({ term: [{ ...loaded, end: '2027-02-12' }] });

    const record = await database.write((writer) => saveTerm(writer, { ...loaded, name: 'Spring 1' }, loaded));

    expect(record).toMatchObject({ end: '2027-02-12', name: 'Spring 1' });
  });

  test('keeps the synced last day of a closure', async () => {
    const loaded = buildClosure(THIS_WEEK);
    const database = await openSyncedDatabase({ closure: [{ ...loaded, end: '2027-01-18' }] });

    const record = await database.write((writer) => saveClosure(writer, { ...loaded, reason: 'Holiday' }, loaded));

    expect(record).toMatchObject({ end: '2027-01-18', reason: 'Holiday' });
  });

  test('keeps the synced last day of an absence', async () => {
    const loaded = buildAbsence(child, THIS_WEEK);
    const database = await openSyncedDatabase({ child: [child], absence: [{ ...loaded, end: '2027-01-18' }] });

    const record = await database.write((writer) => saveAbsence(writer, { ...loaded, note: 'Chickenpox' }, loaded));

    expect(record).toMatchObject({ end: '2027-01-18', note: 'Chickenpox' });
  });

  test('keeps the synced end of an extra booking', async () => {
    const loaded = buildExtraBooking(child, TODAY, '14:00', '16:00');
    const database = await openSyncedDatabase({ child: [child], extraBooking: [{ ...loaded, end: '17:00' }] });

    const record = await database.write((writer) => saveExtraBooking(writer, { ...loaded, start: '13:30' }, loaded));

    expect(record).toMatchObject({ end: '17:00', start: '13:30' });
  });

  test('keeps the synced date of birth of an own child', async () => {
    const loaded = buildOwnChild();
    const database = await openSyncedDatabase({ ownChild: [{ ...loaded, dob: '2024-05-20' }] });

    const record = await database.write((writer) => saveOwnChild(writer, { ...loaded, firstName: 'Eleanor' }, loaded));

    expect(record).toMatchObject({ dob: '2024-05-20', firstName: 'Eleanor' });
  });

  test('refuses a first day after the synced last day', async () => {
    const database = await openSyncedDatabase({ child: [child], absence: [{ ...absence, end: TODAY }] });

    const result = database.write((writer) => saveAbsence(writer, { ...absence, start: '2027-01-14' }, absence));

    await expect(result).rejects.toThrow('This was changed on another device. End on or after 14 Jan 2027.');
  });
});
