import { bankDetailsSchema } from './settingSchemas';

const BANK_DETAILS = { bankAccountName: 'M Patel', bankSortCode: '200000', bankAccountNumber: '55779911' };

function listInvalidFields(input: typeof BANK_DETAILS) {
  return bankDetailsSchema.safeParse(input).error?.issues.map((issue) => issue.path[0]) ?? [];
}

test.each(['20-00-00', '20 00 00', ' 200000 '])('parses the sort code %p as six digits', (bankSortCode) => {
  expect(bankDetailsSchema.parse({ ...BANK_DETAILS, bankSortCode })).toEqual(BANK_DETAILS);
});

test.each(['5577991', '557799110', '5577991x'])('rejects the account number %p', (bankAccountNumber) => {
  expect(listInvalidFields({ ...BANK_DETAILS, bankAccountNumber })).toEqual(['bankAccountNumber']);
});

test('rejects a blank sort code when an account number is set', () => {
  expect(listInvalidFields({ ...BANK_DETAILS, bankSortCode: '' })).toEqual(['bankSortCode']);
});

test('accepts bank details that are all blank', () => {
  expect(listInvalidFields({ bankAccountName: '', bankSortCode: '', bankAccountNumber: '' })).toEqual([]);
});
