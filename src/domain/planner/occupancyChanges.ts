import { getAgeGroupExitDate, type AgeProfile } from '@/domain/ratio/ageGroups';
import { listAgeLimits } from '@/domain/ratio/ratioLimits';
import { addDays } from '@/domain/time/localDate';
import type { AgeGroup, Child, Contract, LocalDate } from '@/types/api';
import type { PlannerSource } from './plannerDay';

/** A date from which a regular week counts differently against the limits. */
interface OccupancyChange {
  date: LocalDate;
  description: string;
}

const EXIT_DESCRIPTIONS: Record<AgeGroup, string> = {
  underOne: 'turns one',
  underFive: 'turns five',
  young: 'stops counting as a young child',
  preSchool: 'is old enough for school',
  underEight: 'turns eight',
  underTwelve: 'turns 12',
  underSixteen: 'turns 16',
};

function getAgeChange(child: AgeProfile & { firstName: string }, ageGroup: AgeGroup): OccupancyChange {
  const date = getAgeGroupExitDate(child, ageGroup);
  const event = date === child.schoolStartDate ? 'starts school' : EXIT_DESCRIPTIONS[ageGroup];
  return { date, description: `${child.firstName} ${event}` };
}

function listContractChanges({ id, firstName }: Child, allContracts: readonly Contract[]): OccupancyChange[] {
  const contracts = allContracts.filter(({ childId }) => childId === id);
  const startDates = contracts.map(({ startsOn }) => startsOn);
  const exitDates = contracts.flatMap(({ endsOn }) => (endsOn === null ? [] : [addDays(endsOn, 1)]));
  return [
    ...startDates.map((date) => ({ date, description: `${firstName}’s new contract starts` })),
    ...exitDates
      .filter((date) => !startDates.includes(date))
      .map((date) => ({ date, description: `${firstName}’s contract has ended` })),
  ];
}

/** Returns, in no order, the birthdays, school starts, due dates and contract changes of source and newcomer. */
export function listOccupancyChanges(source: PlannerSource, newcomer: AgeProfile): OccupancyChange[] {
  const { setting, children, ownChildren, schedule } = source;
  const limits = listAgeLimits(setting);
  return [
    ...[...children, ...ownChildren, { ...newcomer, firstName: 'The new child' }].flatMap((child) =>
      limits.map(({ ageGroup }) => getAgeChange(child, ageGroup)),
    ),
    ...ownChildren.map(({ firstName, dob }) => ({ date: dob, description: `${firstName} is due` })),
    ...children.flatMap((child) => listContractChanges(child, schedule.contracts)),
  ];
}
