import { buildExpenseFormValues, createExpenseSchema, householdOverridesSchema } from './bookkeepingSchemas';

const TODAY = '2027-01-12';
const schema = createExpenseSchema(TODAY);
const validValues = { ...buildExpenseFormValues(null, TODAY), amountPence: '12', category: 'food' };

test('reads an amount and a share as people type them', () => {
  const fields = schema.parse({ ...validValues, amountPence: '£1,008.2', businessPercent: ' 50 % ' });

  expect(fields).toMatchObject({ amountPence: 100_820, businessPercent: 50 });
});

test.each([
  ['amountPence', '0'],
  ['businessPercent', '101'],
  ['category', ''],
  ['date', '2027-01-13'],
  ['date', '1927-01-12'],
])('refuses the %s "%s"', (name, text) => {
  const { error } = schema.safeParse({ ...validValues, [name]: text });

  expect(error?.issues.map((issue) => issue.path)).toEqual([[name]]);
});

test('a blank override is null, and 0 is an override', () => {
  const overrides = householdOverridesSchema.parse({ weeklyHours: ' ', heatingPercent: '0', housingPercent: '' });

  expect(overrides).toEqual({ weeklyHours: null, heatingPercent: 0, housingPercent: null });
});
