import { createNextNumberSchema } from './invoiceNumber';

test.each(['120', ' INV-0120 '])('stores %p as the counter 119', (nextNumber) => {
  expect(createNextNumberSchema(41).parse({ nextNumber })).toEqual({ invoiceCounter: 119 });
});

test('rejects a number that has been used', () => {
  expect(createNextNumberSchema(41).safeParse({ nextNumber: '41' }).success).toBe(false);
});
