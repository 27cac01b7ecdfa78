import { buildStatementFile, encodeLines } from '../../../dev/factories/statements';
import { readStatement } from './readStatement';

/** Each has one credit of £1,234.50 from Sam Bell on 4 January, and one debit. */
const BANK_FILES = {
  Barclays: encodeLines([
    'Number,Date,Account,Amount,Subcategory,Memo',
    ',04/01/2027,20-00-00 12345678,1234.5,Counter Credit,BELL S, \tINV 12 BGC',
    ',05/01/2027,20-00-00 12345678,-9,Debit,CORNER SHOP',
  ]),
  'Lloyds and Halifax': encodeLines([
    'Transaction Date,Transaction Type,Sort Code,Account Number,Transaction Description,Debit Amount,Credit Amount,Balance,',
    "05/01/2027,DEB,'30-00-00,12345678,CORNER SHOP,9.00,,1225.50",
    "04/01/2027,FPI,'30-00-00,12345678,S BELL INV 12,,1234.50,1234.50",
  ]),
  NatWest: encodeLines([
    '',
    'Date, Type, Description, Value, Balance, Account Name, Account Number',
    '',
    `04 Jan 2027,BAC,"'BELL S , INV 12 , FP 04/01/27",1234.50,1234.50,"'COLLINS M","'600000-12345678",`,
    `05 Jan 2027,POS,"'CORNER SHOP",-9.00,1225.50,"'COLLINS M","'600000-12345678",`,
  ]),
  HSBC: encodeLines(['05/01/2027,CORNER SHOP VIS,-9.00', '04/01/2027,S BELL INV 12 CR,"1,234.50"']),
  Santander: Buffer.from(
    [
      'Date;Type;Merchant/Description;Debit/Credit;Balance;',
      '05/01/2027;CARD PAYMENT;CORNER SHOP;-£9.00;+£1225.50;',
      '04/01/2027;CREDIT IN;RECEIPT REF.INV 12 FROM S BELL;+£1234.50;+£1234.50;',
      '',
      'Arranged overdraft limit;06/01/2027;+£0.00;',
    ].join('\n'),
    'latin1',
  ),
  Nationwide: Buffer.from(
    [
      '"Account Name:","Current ****45678"',
      '"Account Balance:","£1,225.50"',
      '',
      '"Date","Transaction type","Description","Paid out","Paid in","Balance"',
      '"04 Jan 2027","Bank credit","S BELL INV 12","","£1,234.50","£1,234.50"',
      '"05 Jan 2027","Visa purchase","CORNER SHOP","£9.00","","£1,225.50"',
    ].join('\r\n'),
    'latin1',
  ),
  Monzo: encodeLines([
    'Transaction ID,Date,Time,Type,Name,Emoji,Category,Amount,Currency,Local amount,Local currency,Notes and #tags,Address,Receipt,Description,Category split,Money Out,Money In',
    'tx_a,04/01/2027,09:00:00,Faster payment,Sam Bell,,Income,1234.50,GBP,1234.50,GBP,INV 12,,,INV 12,,,1234.50',
    'tx_b,05/01/2027,10:00:00,Card payment,Corner Shop,🛒,Groceries,-9.00,GBP,-9.00,GBP,,,,CORNER SHOP,,-9.00,',
  ]),
  Starling: encodeLines([
    'Date,Counter Party,Reference,Type,Amount (GBP),Balance (GBP),Spending Category,Notes',
    ',Opening Balance,,,,0.00,,',
    '04/01/2027,Sam Bell,INV 12,FASTER PAYMENT,1234.50,1234.50,INCOME,',
    '05/01/2027,Corner Shop,,CONTACTLESS,-9.00,1225.50,GROCERIES,',
  ]),
  'a bank with unsigned amounts': encodeLines([
    'Date,Details,Amount,Debit/Credit',
    '04/01/2027,S BELL INV 12,1234.50,CR',
    '05/01/2027,CORNER SHOP,9.00,DR',
  ]),
};

async function readIds(rows: string[]) {
  return (await readStatement(buildStatementFile(rows))).credits.map(({ id }) => id);
}

test.each(Object.entries(BANK_FILES))('reads the layout of %s', async (_, bytes) => {
  expect(await readStatement(bytes)).toMatchObject({
    credits: [
      {
        date: '2027-01-04',
        amountPence: 123_450,
        tokens: { invoiceNumbers: [12], words: expect.arrayContaining(['bell']) },
      },
    ],
    debitCount: 1,
  });
});

test.each([',Total,50.00', 'Total,,50.00', '05/01/2027,Balance carried forward,', 'Exported on 6 January'])(
  'ignores the summary row %p',
  async (row) => {
    expect(await readIds(['04/01/2027,S BELL,50.00', row])).toHaveLength(1);
  },
);

test.each([
  ['01/13/2027,S BELL,50.00', 'Row 2: “01/13/2027” isn’t a date'],
  [',S BELL,50.00', 'Row 2: the date is missing'],
  ['04/01/2027,S BELL,fifty', 'Row 2: “fifty” isn’t an amount'],
  ['04/01/2027,S BELL', 'Row 2: the amount is missing'],
  ['04/01/2027,S BELL,1,234.50', 'Row 2: it has more columns'],
  ['04/01/2027,S BELL,1000000.01', 'Row 2: the amount is more than £1,000,000.00'],
])('rejects the row %p', async (row, expectedMessage) => {
  await expect(readIds([row])).rejects.toThrow(expectedMessage);
});

test('names a missing column', async () => {
  await expect(readStatement(encodeLines(['Date,Description', '04/01/2027,S BELL']))).rejects.toThrow('“Amount”');
});

test('gives two identical payments different ids', async () => {
  const ids = await readIds(['04/01/2027,S BELL,50.00', '04/01/2027,S BELL,50.00']);

  expect(new Set(ids).size).toBe(2);
});

test('gives a payment the same id in an overlapping statement that a spreadsheet has saved', async () => {
  const [, expectedId] = await readIds(['03/01/2027,A JONES,20.00', '04/01/2027,S BELL,50.00']);

  expect(await readIds(['4 Jan 2027,S  Bell,£50'])).toEqual([expectedId]);
});

test('reports progress before each batch', async () => {
  const onProgress = jest.fn();

  await readStatement(buildStatementFile(Array<string>(2000).fill('04/01/2027,SHOP,-1')), onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0, 0.25, 0.5, 0.75]);
});
