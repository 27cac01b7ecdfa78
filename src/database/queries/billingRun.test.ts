import { getFundingTerm } from '@/domain/contract/funding';
import { getMonthRange, getWeekRange, type DateRange } from '@/domain/time/localDate';
import type { LocalDate, RecordCatalog } from '@/types/api';
import { buildInvoice, buildManualLine } from '../../../dev/factories/invoices';
import { buildAttendance, buildChild, buildSetting } from '../../../dev/factories/records';
import {
  buildAbsence,
  buildContract,
  buildContractBookings,
  buildFunding,
  buildSchedule,
} from '../../../dev/factories/schedule';
import { billPeriod } from '../../../dev/testing/billPeriod';
import { openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { openSyncedDatabase } from '../../../dev/testing/syncedRecords';
import type { EntityName, RecordReader } from '../RecordReader';
import type { RecordWriter } from '../RecordWriter';
import { loadBillingRun } from './billingRun';
import { findAdjustmentLimit } from './contracts';
import { getFundingSummary, listReconfirmationsDue } from './funding';

const TODAY = '2027-02-10';
const FEBRUARY = getMonthRange(TODAY);
const child = buildChild();
const funding = buildFunding({ councilRatePence: 800, reconfirmBy: '2027-03-03' });
const contract = buildContract(child, { startsOn: '2027-02-01', funding, foodPencePerDay: 400 });
const february = buildInvoice(child, {
  ...billPeriod({ childId: child.id, schedule: buildSchedule({ contracts: [contract] }) }, FEBRUARY),
  status: 'sent',
});

async function queryWith<Result>(
  records: Partial<RecordCatalog>,
  query: (reader: RecordReader) => Promise<Result>,
): Promise<Result> {
  const database = await openTestDatabase();
  await database.write(async (writer: RecordWriter) => {
    for (const [entity, record] of Object.entries({ setting: buildSetting(), child, contract, ...records })) {
      await writer.create(entity as EntityName, record);
    }
  });
  return database.read(query);
}

async function findRunItem(records: Partial<RecordCatalog>) {
  const { items } = await queryWith(records, (reader) => loadBillingRun(reader, FEBRUARY, {}, TODAY));
  return items[0];
}

test('a repeated run leaves later changes for the next period', async () => {
  const item = await findRunItem({ invoice: february, absence: buildAbsence(child, { start: TODAY, end: TODAY }) });

  expect(item?.state).toBe('billed');
});

test('a run keeps the manual lines of a saved draft', async () => {
  const item = await findRunItem({ invoice: { ...february, status: 'draft', lines: [buildManualLine()] } });

  expect(item?.fields.totalPence).toBe(february.totalPence + 300);
});

test.each([
  ['an archived child whose contract continues', { child: { ...child, archived: true } }],
  ['term-time funding without term dates', { contract: { ...contract, funding: buildFunding({ weeks: 'term' }) } }],
])('a run asks for a review of %s', async (_, records) => {
  const item = await findRunItem(records);

  expect(item?.warnings.filter(({ needsReview }) => needsReview)).toHaveLength(1);
});

test.each([
  ['in the period', '2027-02-09', ['1 visit with no check-out yet']],
  ['before the period', '2027-01-26', ['1 visit with no check-out yet']],
  ['only if the child is no longer in', TODAY, []],
])('a run flags an open visit under a contract %s', async (_, date, expectedMessages) => {
  const attendance = buildAttendance(child, { date, start: '08:00' });

  const item = await findRunItem({ contract: { ...contract, startsOn: '2027-01-25' }, attendance });

  const messages = item?.warnings.map(({ message }) => message);
  expect(messages?.filter((message) => message.includes('check-out'))).toEqual(expectedMessages);
});

test('values the funded hours of a term at the council’s rate', async () => {
  const { children } = await queryWith({}, (reader) => getFundingSummary(reader, getFundingTerm(TODAY)));

  // Eight whole weeks, and 19 hours in the week of Easter Monday.
  expect(children).toMatchObject([{ fundedHundredths: 20900, expectedPence: 167200 }]);
});

test.each([
  ['2027-02-09', 0],
  ['2027-02-10', 1],
])('on %s, %d funding codes need reconfirming by 3 March', async (today, expectedCount) => {
  expect(await queryWith({}, (reader) => listReconfirmationsDue(reader, today))).toHaveLength(expectedCount);
});

test('a run warns of missing term dates when they leave nothing to bill', async () => {
  const bookings = buildContractBookings('08:00', '17:30', [1], 'term');

  const item = await findRunItem({ contract: { ...contract, bookings } });

  expect(item).toMatchObject({ state: 'empty', warnings: [{ message: expect.stringContaining('Term dates') }] });
});

test('a run for a month asks for a review when a week’s draft has manual lines', async () => {
  const schedule = buildSchedule({ contracts: [contract] });
  const edits = { manualLines: [buildManualLine()], waivedLateFees: [] };
  const fields = billPeriod({ childId: child.id, schedule, edits }, getWeekRange(TODAY));

  const item = await findRunItem({ invoice: buildInvoice(child, fields) });

  expect(item?.warnings).toContainEqual({ message: expect.stringContaining('Another draft'), needsReview: true });
});

describe('with February and September invoiced', () => {
  const september = buildInvoice(child, {
    ...billPeriod(
      { childId: child.id, schedule: buildSchedule({ contracts: [contract] }) },
      getMonthRange('2027-09-01'),
    ),
    status: 'sent',
  });

  test.each([
    ['an invoiced date that is too old', child.id, '2027-02-10', '2027-03-30'],
    ['the same date of any child', null, '2027-02-10', '2027-03-30'],
    ['a date that the next invoice adjusts', child.id, '2027-09-06', null],
    ['a date before the first invoice', child.id, '2027-01-11', null],
  ])('finds the adjustment limit for %s', async (_, childId, date, expected) => {
    const database = await openTestDatabase();
    await database.write(async (writer: RecordWriter) => {
      await writer.create('contract', contract);
      await writer.createMany('invoice', [february, september]);
    });

    const limitDate = await database.read((reader: RecordReader) =>
      findAdjustmentLimit(reader, childId, { start: date, end: date }),
    );

    expect(limitDate).toBe(expected);
  });
});

describe('with one child on a contract and one without', () => {
  const registerChild = buildChild({ firstName: 'Theo' });

  /** Returns the first name and period end of each invoice that is ready to send. */
  async function listReadyInvoices(today: LocalDate, chosenPeriod: DateRange | null) {
    const database = await openSyncedDatabase({
      setting: [buildSetting()],
      child: [child, registerChild],
      contract: [buildContract(child, { startsOn: '2027-01-01' })],
      attendance: [buildAttendance(registerChild, { date: '2027-01-11', start: '08:00', end: '13:00' })],
    });
    const { items } = await database.read((reader) => loadBillingRun(reader, chosenPeriod, {}, today));
    return items.filter(({ state }) => state === 'ready').map((item) => [item.child.firstName, item.fields.periodEnd]);
  }

  test.each(['2027-01-31', '2027-02-02'])(
    'on %s, one run bills February’s contracts and January’s register',
    async (today) => {
      expect(await listReadyInvoices(today, null)).toEqual([
        ['Amara', '2027-02-28'],
        ['Theo', '2027-01-31'],
      ]);
    },
  );

  test('a run for another month bills everyone for that month', async () => {
    expect(await listReadyInvoices('2027-01-31', getMonthRange('2027-01-01'))).toEqual([
      ['Amara', '2027-01-31'],
      ['Theo', '2027-01-31'],
    ]);
  });
});

test.each([
  ['ended, and the child keeps attending', { endsOn: '2027-01-15', keepsAttending: true }, '2027-02-28'],
  ['ends in March, and the child keeps attending', { endsOn: '2027-03-01', keepsAttending: true }, '2027-03-31'],
  ['ended, and the child left', { endsOn: '2027-01-15' }, '2027-03-31'],
  ['starts after March', { startsOn: '2027-04-01' }, '2027-02-28'],
  ['starts in March', { startsOn: '2027-03-31' }, '2027-03-31'],
])('March’s run chooses the period of a child whose contract %s', async (_, dates, expectedPeriodEnd) => {
  const otherChild = buildChild({ firstName: 'Theo' });
  const database = await openSyncedDatabase({
    setting: [buildSetting()],
    child: [child, otherChild],
    contract: [buildContract(child, { startsOn: '2027-01-01', ...dates }), buildContract(otherChild)],
  });

  const { items } = await database.read((reader) => loadBillingRun(reader, null, {}, '2027-02-25'));

  expect(items.find((item) => item.child.id === child.id)?.fields.periodEnd).toBe(expectedPeriodEnd);
});
