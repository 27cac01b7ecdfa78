import type { Absence, Contract, FundingWeeks } from '@/types/api';
import {
  buildAbsence,
  buildClosure,
  buildContract,
  buildFunding,
  buildSchedule,
  buildTerm,
} from '../../../dev/factories/schedule';
import { billPeriod } from '../../../dev/testing/billPeriod';
import cases from './__fixtures__/contract.json';
import { sumQuantities } from './charges';

type ContractCase = (typeof cases)[number];

const child = { id: 'child' };

function toContract({ contract: { funding, ...fields } }: ContractCase): Contract {
  return buildContract(child, {
    ...(fields as Partial<Contract>),
    funding:
      funding &&
      buildFunding({
        weeklyHoursHundredths: Math.round(funding.weeklyHours * 100),
        weeks: funding.weeks as FundingWeeks,
      }),
  });
}

function toSchedule(contractCase: ContractCase) {
  const missedDays = contractCase.missedDays.map(({ date, kind }) => ({ range: { start: date, end: date }, kind }));
  return buildSchedule({
    contracts: [toContract(contractCase)],
    terms: contractCase.terms.map((range) => buildTerm(range)),
    closures: missedDays.filter(({ kind }) => kind === 'settingClosed').map(({ range }) => buildClosure(range)),
    absences: missedDays
      .filter(({ kind }) => kind !== 'settingClosed')
      .map(({ range, kind }) => buildAbsence(child, range, { kind: kind as Absence['kind'] })),
  });
}

test.each(cases)('$name', (contractCase) => {
  const period = { start: contractCase.periodStart, end: contractCase.periodEnd };

  const { lines, totalPence } = billPeriod({ childId: child.id, schedule: toSchedule(contractCase) }, period);

  const sumHours = (category: string) => sumQuantities(lines.filter((line) => line.category === category)) / 100;
  expect({ fundedHours: sumHours('fundedHours'), paidHours: sumHours('paidHours'), totalPence }).toEqual(
    contractCase.expected,
  );
});
