import { estimateAnnualPence } from '@/domain/billing/contractEstimates';
import { getContractYear } from '@/domain/billing/equalPayments';
import { runsOnOrAfter, type ContractDates } from '@/domain/contract/contractDates';
import type { ContractTerms } from '@/domain/contract/contractForm';
import {
  ContractDateError,
  mergeEditedTerms,
  refuseOverlap,
  toContract,
  toContractTerms,
} from '@/domain/contract/contractTerms';
import { formatDate } from '@/domain/time/formatDate';
import { addDays } from '@/domain/time/localDate';
import { UserFacingError } from '@/domain/UserFacingError';
import type { Contract, Id, LocalDate } from '@/types/api';
import { listContracts } from '../queries/contracts';
import { loadSchedule } from '../queries/schedule';
import type { RecordWriter } from '../RecordWriter';

async function getContract(writer: RecordWriter, contractId: Id): Promise<Contract> {
  const contract = await writer.find('contract', contractId);
  if (!contract) {
    throw new UserFacingError('This contract was removed on another device.');
  }
  return contract;
}

async function validateDates(writer: RecordWriter, childId: Id, dates: ContractDates, contractId?: Id): Promise<void> {
  if (!runsOnOrAfter(dates, dates.startsOn)) {
    throw new ContractDateError(
      'endsOn',
      `The last day can’t be before the first day, ${formatDate(dates.startsOn, 'year')}.`,
    );
  }
  refuseOverlap(
    dates,
    (await listContracts(writer, childId)).filter(({ id }) => id !== contractId),
  );
  const invoicedVisit = await writer.findFirst('attendance', {
    childId,
    fromDate: dates.startsOn,
    toDate: dates.endsOn ?? undefined,
    where: `data ->> 'invoiceId' IS NOT NULL`,
    orderBy: 'date DESC',
  });
  if (invoicedVisit) {
    throw new ContractDateError(
      'startsOn',
      `Visits up to ${formatDate(invoicedVisit.date, 'year')} are already invoiced from the register. Start the contract after that, or void the invoice.`,
    );
  }
}

async function toContractFields(
  writer: RecordWriter,
  childId: Id,
  terms: ContractTerms,
): Promise<Omit<Contract, 'id'>> {
  const contract = toContract(terms, childId, '');
  const { id, ...fields } = contract;
  if (!terms.hasEqualPayments) {
    return fields;
  }
  const schedule = await loadSchedule(writer, getContractYear(terms, terms.startsOn), childId);
  return { ...fields, equalPaymentsAnnualPence: estimateAnnualPence(contract, schedule) };
}

export async function createContract(writer: RecordWriter, childId: Id, terms: ContractTerms): Promise<Contract> {
  await validateDates(writer, childId, terms);
  return writer.create('contract', await toContractFields(writer, childId, terms));
}

/** Applies the terms that differ from loaded to every date of the contract, so invoiced dates are adjusted. */
export async function correctContract(writer: RecordWriter, loaded: Contract, terms: ContractTerms): Promise<Contract> {
  const current = await getContract(writer, loaded.id);
  const mergedTerms = mergeEditedTerms(toContractTerms(current), terms, toContractTerms(loaded));
  await validateDates(writer, current.childId, mergedTerms, current.id);
  return writer.update('contract', current.id, await toContractFields(writer, current.childId, mergedTerms));
}

/** Starts a new contract, and ends the previous one on the day before. */
export async function changeContract(writer: RecordWriter, previousId: Id, terms: ContractTerms): Promise<Contract> {
  const previous = await getContract(writer, previousId);
  if (terms.startsOn <= previous.startsOn) {
    throw new ContractDateError(
      'startsOn',
      `Choose a date after ${formatDate(previous.startsOn, 'year')}, when the last contract started.`,
    );
  }
  if (runsOnOrAfter(previous, terms.startsOn)) {
    await writer.update('contract', previousId, { endsOn: addDays(terms.startsOn, -1) });
  }
  return createContract(writer, previous.childId, terms);
}

export async function endContract(
  writer: RecordWriter,
  contractId: Id,
  endsOn: LocalDate,
  keepsAttending = false,
): Promise<void> {
  const { childId, startsOn } = await getContract(writer, contractId);
  await validateDates(writer, childId, { startsOn, endsOn }, contractId);
  await writer.update('contract', contractId, { endsOn, keepsAttending });
}

export async function setReconfirmationDate(
  writer: RecordWriter,
  contractId: Id,
  reconfirmBy: LocalDate | null,
): Promise<void> {
  const { funding } = await getContract(writer, contractId);
  await writer.update('contract', contractId, { funding: funding && { ...funding, reconfirmBy } });
}
