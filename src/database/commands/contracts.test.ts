import { buildDraft } from '@/domain/billing/buildDraft';
import { toContractTerms } from '@/domain/contract/contractTerms';
import type { Contract } from '@/types/api';
import { buildAttendance, buildChild, buildSetting } from '../../../dev/factories/records';
import { buildContract, buildFunding } from '../../../dev/factories/schedule';
import { openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { getBillingRecords } from '../queries/billing';
import { listContracts } from '../queries/contracts';
import type { RecordWriter } from '../RecordWriter';
import { changeContract, correctContract, createContract, endContract } from './contracts';

const child = buildChild();
const contract = buildContract(child, { startsOn: '2027-01-11' });

function buildTerms(overrides: Partial<Contract>) {
  return toContractTerms({ ...contract, ...overrides });
}

/** Runs task on a database that holds the child and their contract. */
async function runWithContract<Result>(task: (writer: RecordWriter) => Promise<Result>): Promise<Result> {
  const database = await openTestDatabase();
  return database.write(async (writer: RecordWriter) => {
    await writer.create('setting', buildSetting());
    await writer.create('child', child);
    await writer.create('contract', contract);
    return task(writer);
  });
}

test('a change ends the previous contract on the day before', async () => {
  const contracts = await runWithContract(async (writer) => {
    await changeContract(writer, contract.id, buildTerms({ startsOn: '2027-03-01', ratePence: 700 }));
    return listContracts(writer);
  });

  expect(contracts).toMatchObject([
    { endsOn: '2027-02-28', ratePence: 650 },
    { startsOn: '2027-03-01', ratePence: 700 },
  ]);
});

test('refuses a contract that overlaps another', async () => {
  const creation = runWithContract((writer) =>
    createContract(writer, child.id, buildTerms({ startsOn: '2027-01-01' })),
  );

  await expect(creation).rejects.toMatchObject({ field: 'endsOn', message: expect.stringContaining('overlaps') });
});

test('refuses a last day before the first', async () => {
  await expect(runWithContract((writer) => endContract(writer, contract.id, '2027-01-10'))).rejects.toThrow(
    'before the first day',
  );
});

test('refuses a contract over invoiced attendance', async () => {
  const correction = runWithContract(async (writer) => {
    await writer.create(
      'attendance',
      buildAttendance(child, { date: '2027-01-04', start: '08:00', end: '13:00' }, { invoiceId: 'sent' }),
    );
    return correctContract(writer, contract, buildTerms({ startsOn: '2027-01-04' }));
  });

  await expect(correction).rejects.toThrow('Visits up to 4 Jan 2027 are already invoiced');
});

test('bills attendance before a contract from the register, and attendance under it from the bookings', async () => {
  const period = { start: '2027-01-04', end: '2027-01-11' };
  const { billableAttendance, contractAccount } = await runWithContract(async (writer) => {
    const visits = [period.start, period.end].map((date) =>
      buildAttendance(child, { date, start: '08:00', end: '13:00' }),
    );
    await writer.createMany('attendance', visits);
    return getBillingRecords(writer, child.id, period.end, period);
  });

  const { lines } = buildDraft({ childId: child.id, period, attendance: billableAttendance, contractAccount }).fields;

  expect(lines).toMatchObject([
    { source: 'attendance', quantityHundredths: 500 },
    { source: 'contract', quantityHundredths: 950 },
  ]);
});

describe('a correction while another device changes the contract', () => {
  function correctAfterSync(loaded: Contract, syncedFields: Partial<Contract>, editedFields: Partial<Contract>) {
    return runWithContract(async (writer) => {
      await writer.update('contract', loaded.id, { ...loaded, ...syncedFields });
      return correctContract(writer, loaded, toContractTerms({ ...loaded, ...editedFields }));
    });
  }

  test('keeps the synced last day', async () => {
    const record = await correctAfterSync(contract, { endsOn: '2027-03-31' }, { ratePence: 700 });

    expect(record).toMatchObject({ endsOn: '2027-03-31', ratePence: 700 });
  });

  test('keeps the synced reconfirmation date when the council rate is edited', async () => {
    const { funding } = await correctAfterSync(
      { ...contract, funding: buildFunding() },
      { funding: buildFunding({ reconfirmBy: '2027-03-31' }) },
      { funding: buildFunding({ councilRatePence: 550 }) },
    );

    expect(funding).toMatchObject({ reconfirmBy: '2027-03-31', councilRatePence: 550 });
  });

  test('refuses a first day after the synced last day', async () => {
    const correction = correctAfterSync(contract, { endsOn: '2027-01-31' }, { startsOn: '2027-02-01' });

    await expect(correction).rejects.toThrow('before the first day');
  });
});
