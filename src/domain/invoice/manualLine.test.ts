import { manualLineSchema, toManualLineValues, type ManualLineValues } from './manualLine';

const VALUES: ManualLineValues = {
  label: 'Lunches',
  category: 'food',
  unit: 'items',
  quantity: '1.15',
  unitPrice: '£6.5',
};
const DEDUCTION_VALUES: ManualLineValues = { ...VALUES, category: 'deduction', quantity: '1.25', unitPrice: '5.50' };

test('rounds 1.15 × £6.50 to 748 pence', () => {
  expect(manualLineSchema.parse(VALUES).amountPence).toBe(748);
});

test('makes a deduction negative', () => {
  expect(manualLineSchema.parse(DEDUCTION_VALUES).amountPence).toBe(-688);
});

test('shows a deduction for editing without its sign', () => {
  expect(toManualLineValues(manualLineSchema.parse(DEDUCTION_VALUES))).toEqual(DEDUCTION_VALUES);
});

test.each([
  ['label', '  '],
  ['quantity', '0'],
  ['quantity', 'three'],
  ['unitPrice', '-1'],
  ['unitPrice', '1000.01'],
])('rejects %s "%s"', (field, text) => {
  expect(manualLineSchema.safeParse({ ...VALUES, [field]: text }).error?.issues[0]?.path).toEqual([field]);
});
