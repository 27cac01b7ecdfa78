import { getHouseholdShares } from './householdShares';

test.each([
  [10, 8, 2],
  [15, 12, 4],
  [20, 17, 5],
  [25, 21, 6],
  [30, 25, 7],
  [35, 29, 9],
  [40, 33, 10],
  [55, 33, 10],
])('%i hours use the published row of %i and %i percent', (weeklyHours, heatingPercent, housingPercent) => {
  expect(getHouseholdShares(weeklyHours)).toEqual({ heatingPercent, housingPercent });
});

test.each([
  [0, 0, 0],
  [16, 13, 4],
  [32, 26, 8],
])('%i hours scale the 40-hour row to %i and %i percent', (weeklyHours, heatingPercent, housingPercent) => {
  expect(getHouseholdShares(weeklyHours)).toEqual({ heatingPercent, housingPercent });
});

test('an extra hour never lowers a share', () => {
  const shares = Array.from({ length: 46 }, (_, weeklyHours) => getHouseholdShares(weeklyHours));

  for (const name of ['heatingPercent', 'housingPercent'] as const) {
    const percentages = shares.map((share) => share[name]);
    expect(percentages).toEqual([...percentages].sort((first, second) => first - second));
  }
});
