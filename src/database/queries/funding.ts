import { getScheduleRange, priceDays } from '@/domain/billing/priceDays';
import { areOverlapping } from '@/domain/contract/contractDates';
import { needsReconfirmation, sumFunding, type FundingTotal } from '@/domain/contract/funding';
import type { DateRange } from '@/domain/time/localDate';
import type { Child, Contract, CouncilPayment, Funding, LocalDate } from '@/types/api';
import type { RecordReader } from '../RecordReader';
import { listAllChildren } from './children';
import { needsTermDates } from './contracts';
import { loadSchedule } from './schedule';

export interface ChildFunding extends FundingTotal {
  child: Child;
  /** That of the child's last funded contract in the term. */
  funding: Funding;
}

export interface FundingSummary {
  children: ChildFunding[];
  payments: CouncilPayment[];
  /** True if a funded contract depends on school terms that have not been entered. */
  lacksTermDates: boolean;
}

export async function hasFundedContract(reader: RecordReader): Promise<boolean> {
  return (await reader.count('contract', { where: `data ->> 'funding' IS NOT NULL` })) > 0;
}

export async function getFundingSummary(reader: RecordReader, term: DateRange): Promise<FundingSummary> {
  const schedule = await loadSchedule(reader, getScheduleRange(term));
  const contracts = schedule.contracts.filter(
    (contract) => contract.funding && areOverlapping(contract, { startsOn: term.start, endsOn: term.end }),
  );
  const children = (await listAllChildren(reader)).flatMap((child) => {
    const funding = contracts.filter(({ childId }) => childId === child.id).pop()?.funding;
    return funding
      ? [{ child, funding, ...sumFunding(priceDays({ childId: child.id, schedule, visits: [] }, term)) }]
      : [];
  });
  return {
    children,
    payments: await reader.list('councilPayment', {
      where: `data ->> 'termStart' = ?`,
      parameters: [term.start],
      orderBy: 'date',
    }),
    lacksTermDates: await needsTermDates(reader, contracts, term),
  };
}

/** Returns the contracts of active children whose code is about to lapse, soonest first. */
export async function listReconfirmationsDue(
  reader: RecordReader,
  today: LocalDate,
): Promise<{ contract: Contract; child: Child }[]> {
  const reconfirmBy = `data ->> '$.funding.reconfirmBy'`;
  const contracts = await reader.list('contract', { where: `${reconfirmBy} IS NOT NULL`, orderBy: reconfirmBy });
  const dueContracts = contracts.filter((contract) => needsReconfirmation(contract, today));
  const children = await reader.listByIds(
    'child',
    dueContracts.map(({ childId }) => childId),
  );
  return dueContracts.flatMap((contract) => {
    const child = children.find(({ id, archived }) => id === contract.childId && !archived);
    return child ? [{ contract, child }] : [];
  });
}
