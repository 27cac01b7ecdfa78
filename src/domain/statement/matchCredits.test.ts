import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { formatPenceAsDecimal, sumBy } from '@/domain/money/pence';
import type { Child, Guardian, Payment } from '@/types/api';
import { buildChild, buildGuardian, buildGuardianLink } from '../../../dev/factories/records';
import { buildLedgerInvoice, buildStatementFile } from '../../../dev/factories/statements';
import type { Ledger, LedgerInvoice } from './ledger';
import { matchCredits } from './matchCredits';
import { readStatement } from './readStatement';

const theo = buildChild({ firstName: 'Theo', lastName: 'Bell' });
const isla = buildChild({ firstName: 'Isla', lastName: 'Bell' });
const aoife = buildChild({ firstName: 'Aoife', lastName: 'O’Neil' });
const sam = buildGuardian({ name: 'Sam Bell' });
const ciara = buildGuardian({ name: 'Ciara O’Neil' });
const theoInvoice = buildLedgerInvoice(theo, 12, 12_000);
const islaInvoice = buildLedgerInvoice(isla, 13, 8000);
const aoifeInvoice = buildLedgerInvoice(aoife, 14, 30_000);

function buildMember(child: Child, guardian: Guardian, paymentReference = '') {
  return { guardian, link: buildGuardianLink(child, guardian, { paymentReference }) };
}

const LEDGER: Ledger = {
  children: [theo, isla, aoife],
  familyMembers: [buildMember(theo, sam), buildMember(isla, sam), buildMember(aoife, ciara, "AO'N12345TFC")],
  invoices: [theoInvoice, islaInvoice, aoifeInvoice],
  payments: [],
};

function buildPayment({ id, childId }: LedgerInvoice, amountPence: number, overrides: Partial<Payment> = {}): Payment {
  const details = {
    date: '2027-01-04',
    method: 'transfer',
    reference: '',
    reversedAt: null,
    refundedOn: null,
  } as const;
  return { id: randomUUID(), invoiceId: id, childId, amountPence, ...details, ...overrides };
}

/** Returns each match as its uncertainty or, without one, its status, and its pence by invoice sequence. */
async function matchRows(rows: string[], overrides: Partial<Ledger> = {}) {
  const { credits } = await readStatement(buildStatementFile(rows));
  return matchCredits(credits, { ...LEDGER, ...overrides }).map(({ status, uncertainty, allocations }) => ({
    outcome: uncertainty ?? status,
    pence: Object.fromEntries(allocations.map(({ invoice, amountPence }) => [invoice.sequence, amountPence])),
  }));
}

async function matchRow(description: string, amount: string, overrides?: Partial<Ledger>) {
  return (await matchRows([`04/01/2027,"${description}",${amount}`], overrides))[0];
}

describe('by invoice number', () => {
  test.each(['INV-0012', 'inv12', 'Invoice no. 12', 'INV #12', 'INV OO12', 'GRANNYINV0012', 'INV 12, 13/01/27'])(
    'matches the balance with %p',
    async (description) => {
      expect(await matchRow(description, '120')).toEqual({ outcome: 'certain', pence: { 12: 12_000 } });
    },
  );

  test.each(['S BELL INV 12', 'GRANNY BELL INV 12'])('matches a part payment from %p', async (description) => {
    expect(await matchRow(description, '50')).toEqual({ outcome: 'certain', pence: { 12: 5000 } });
  });

  test('asks about another amount from a payer outside the family', async () => {
    expect(await matchRow('ACME SUPPLIES INV 12', '50')).toEqual({ outcome: 'unknownPayer', pence: { 12: 5000 } });
  });

  test.each(['INV 12 & 13', 'INV-0012/0013', 'INV12 INV13'])('splits %p between both invoices', async (description) => {
    expect(await matchRow(description, '200')).toEqual({ outcome: 'certain', pence: { 12: 12_000, 13: 8000 } });
  });

  test.each(['INVOICE 12 JAN', 'INV 12DEC26', 'INVOICE 12TH', 'inv 12 September', 'INV 12/01/27', 'INV 12/26'])(
    'takes no invoice number from the date in %p',
    async (description) => {
      expect(await matchRow(description, '50')).toMatchObject({ outcome: 'unmatched' });
    },
  );

  test.each(['INV-0012 JAN', 'INV 12 JANE', 'INV 12 THEO'])(
    'takes %p for a number, not a date',
    async (description) => {
      expect(await matchRow(description, '120')).toMatchObject({ outcome: 'certain' });
    },
  );

  test('asks about a number that was paid before the invoice with it was sent', async () => {
    expect(await matchRows(['20/12/2026,INV 12,50'])).toMatchObject([{ outcome: 'beforeInvoice' }]);
  });

  test('asks when the payer belongs to another family', async () => {
    expect(await matchRow('C ONEIL INV 12', '120')).toMatchObject({ outcome: 'ambiguousPayer' });
  });

  test('asks about more than the balance', async () => {
    expect(await matchRow('INV 14', '310')).toEqual({ outcome: 'overpayment', pence: { 14: 31_000 } });
  });

  test('proposes both siblings when one number comes with the amount of both', async () => {
    expect(await matchRow('S BELL INV 12', '200')).toEqual({
      outcome: 'severalInvoices',
      pence: { 12: 12_000, 13: 8000 },
    });
  });

  test('proposes the unpaid invoice when a standing order names a paid one', async () => {
    const invoices = [buildLedgerInvoice(theo, 3, 0), theoInvoice];

    expect(await matchRow('INV 3', '120', { invoices })).toEqual({ outcome: 'settledInvoice', pence: { 12: 12_000 } });
  });
});

describe('by Tax-Free Childcare reference', () => {
  test.each(["AO'N12345TFC", 'AO’N12345', 'NS&I AO N12345 TFC', 'aon12345tfc', 'AO0N12345TFC'])(
    'matches %p',
    async (description) => {
      expect(await matchRow(description, '240')).toEqual({ outcome: 'certain', pence: { 14: 24_000 } });
    },
  );

  test('ignores the same digits after other letters', async () => {
    expect(await matchRow('JSMI12345TFC', '300')).toMatchObject({ outcome: 'unmatched' });
  });

  test('asks about a reference that is not stored but fits a name', async () => {
    expect(await matchRow('TBEL55555TFC', '120')).toEqual({ outcome: 'similarName', pence: { 12: 12_000 } });
  });

  test.each([
    ['20/12/2026', 'beforeInvoice'],
    ['20/10/2026', 'unmatched'],
  ])('treats a payment on %s, before the invoice was sent, as %s', async (date, outcome) => {
    expect(await matchRows([`${date},AO'N12345TFC,300`])).toMatchObject([{ outcome }]);
  });
});

describe('by name and amount', () => {
  test.each(['MRS C O NEIL', 'ONEIL CM', "Ciara O'Neil", 'AOIFE ONEIL FEES'])('matches %p', async (description) => {
    expect(await matchRow(description, '300')).toEqual({ outcome: 'certain', pence: { 14: 30_000 } });
  });

  test('splits one transfer between siblings', async () => {
    expect(await matchRow('S BELL', '200')).toEqual({ outcome: 'certain', pence: { 12: 12_000, 13: 8000 } });
  });

  test('asks when the amount differs', async () => {
    expect(await matchRow('S BELL', '100')).toMatchObject({ outcome: 'differentAmount' });
  });

  test.each(['THE BELL INN', 'REFUND SO BELL', 'J BELL'])('asks about the surname alone in %p', async (description) => {
    expect(await matchRow(description, '120')).toMatchObject({ outcome: 'similarName' });
  });

  test('asks when two invoices have the amount', async () => {
    const invoices = [theoInvoice, buildLedgerInvoice(isla, 13, 12_000)];

    expect(await matchRow('S BELL', '120', { invoices })).toMatchObject({ outcome: 'severalInvoices' });
  });

  test('asks when two families have the name', async () => {
    const familyMembers = [buildMember(theo, sam), buildMember(aoife, buildGuardian({ name: 'Sue Bell' }))];

    expect(await matchRow('S BELL', '120', { familyMembers })).toMatchObject({ outcome: 'ambiguousPayer' });
  });

  test('leaves an unrelated credit of the same amount unmatched', async () => {
    expect(await matchRow('HMRC REFUND', '120')).toEqual({ outcome: 'unmatched', pence: {} });
  });
});

describe('with earlier payments', () => {
  test('recognises a payment recorded by hand', async () => {
    const payments = [buildPayment(theoInvoice, 5000, { date: '2027-01-06' })];

    expect(await matchRow('INV 12', '50', { payments })).toMatchObject({ outcome: 'recorded' });
  });

  test('recognises siblings’ payments recorded by hand', async () => {
    const payments = [buildPayment(theoInvoice, 12_000), buildPayment(islaInvoice, 8000)];

    expect(await matchRow('S BELL', '200', { payments })).toMatchObject({ outcome: 'recorded' });
  });

  test('asks about the same amount recorded by hand a week later', async () => {
    const payments = [buildPayment(theoInvoice, 5000, { date: '2027-01-11' })];

    expect(await matchRow('INV 12', '50', { payments })).toMatchObject({ outcome: 'possibleDuplicate' });
  });

  test('asks about one of several transfers that were marked paid as one amount', async () => {
    const paidInvoice = buildLedgerInvoice(aoife, 3, 0);
    const payments = [buildPayment(paidInvoice, 30_000, { date: '2027-01-06' })];

    const match = await matchRow("AO'N12345TFC", '240', { invoices: [paidInvoice, aoifeInvoice], payments });

    expect(match).toMatchObject({ outcome: 'possiblyIncluded' });
  });

  test('asks about a transfer that was marked paid four weeks later', async () => {
    const paidInvoice = buildLedgerInvoice(theo, 3, 0);
    const payments = [buildPayment(paidInvoice, 12_000, { date: '2027-02-01' })];

    const match = await matchRow('S BELL', '120', { invoices: [paidInvoice, theoInvoice], payments });

    expect(match).toMatchObject({ outcome: 'possiblyIncluded' });
  });

  test('ignores the payment of an invoice that was sent after the credit', async () => {
    const laterInvoice = { ...buildLedgerInvoice(theo, 20, 0), sentOn: '2027-02-01' };
    const payments = [buildPayment(laterInvoice, 12_000, { date: '2027-02-03' })];

    const match = await matchRow('S BELL', '120', { invoices: [theoInvoice, laterInvoice], payments });

    expect(match).toMatchObject({ outcome: 'certain' });
  });

  test('pairs a payment with the payer’s credit, not a closer one with only the surname', async () => {
    const payments = [buildPayment(buildLedgerInvoice(theo, 3, 0), 12_000)];

    const matches = await matchRows(['02/01/2027,S BELL,120', '04/01/2027,THE BELL INN,120'], { payments });

    expect(matches).toMatchObject([{ outcome: 'recorded' }, { outcome: 'similarName' }]);
  });

  test('pairs a payment with only the closest of two equal credits', async () => {
    const payments = [buildPayment(theoInvoice, 5000)];

    const matches = await matchRows(['02/01/2027,S BELL INV 12,50', '04/01/2027,S BELL INV 12,50'], { payments });

    expect(matches).toMatchObject([{ outcome: 'certain' }, { outcome: 'recorded' }]);
  });

  test('counts a credit that equals one from the previous statement', async () => {
    const payments = [buildPayment(theoInvoice, 5000, { date: '2027-01-03', statementRowId: randomUUID() })];

    expect(await matchRow('S BELL INV 12', '50', { payments })).toMatchObject({ outcome: 'certain' });
  });

  test('asks about a credit that another export described differently', async () => {
    const payments = [buildPayment(theoInvoice, 5000, { statementRowId: randomUUID() })];

    expect(await matchRow('INV 12', '50', { payments })).toMatchObject({ outcome: 'possibleDuplicate' });
  });
});

test('certain matches never pay more than the balance of an invoice', async () => {
  const rowArbitrary = fc
    .tuple(
      fc.constantFrom('INV 12', 'S BELL INV 12', 'S BELL', 'INV 12 & 13'),
      fc.constantFrom(4000, 8000, 12_000, 20_000),
    )
    .map(([description, pence]) => `04/01/2027,${description},${formatPenceAsDecimal(pence)}`);

  await fc.assert(
    fc.asyncProperty(fc.array(rowArbitrary, { minLength: 1 }), async (rows) => {
      const certainMatches = (await matchRows(rows)).filter(({ outcome }) => outcome === 'certain');

      expect(sumBy(certainMatches, ({ pence }) => pence[12] ?? 0)).toBeLessThanOrEqual(theoInvoice.balancePence);
    }),
    { seed: 1 },
  );
});
