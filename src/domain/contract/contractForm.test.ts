import { buildContract, buildContractBookings, buildFunding } from '../../../dev/factories/schedule';
import { contractFormSchema, toContractFormValues } from './contractForm';
import { toContractTerms } from './contractTerms';
import { getWeeklyHundredths } from './funding';

const terms = toContractTerms(buildContract({ id: 'child' }));

test('keeps every term of a contract that is opened and saved', () => {
  const bookings = [
    ...buildContractBookings('15:15', '18:00', [4], 'term'),
    ...buildContractBookings('08:00', '18:00', [4], 'holiday'),
  ];
  const fundedTerms = { ...terms, bookings, funding: buildFunding({ code: '50012345678' }), foodPencePerDay: 400 };

  expect(contractFormSchema.parse(toContractFormValues(fundedTerms))).toEqual(fundedTerms);
});

test('ignores an invalid funding field once funding is turned off', () => {
  expect(contractFormSchema.parse({ ...toContractFormValues(terms), code: '123' }).funding).toBeNull();
});

test('requires a booked day', () => {
  const { error } = contractFormSchema.safeParse({ ...toContractFormValues(terms), bookings: [] });

  expect(error?.issues).toMatchObject([{ path: ['bookings'], message: 'Pick at least one day.' }]);
});

test.each([
  [15, 38, 1500],
  [30, 48, 2375],
  [30, 51, 2235],
])('spreads %d hours over %d weeks as %d hundredths', (schemeHours, weekCount, expected) => {
  expect(getWeeklyHundredths(schemeHours, weekCount)).toBe(expected);
});
