import { getBalancePence, getDisplayStatus, type InvoiceStatusFields } from './invoiceStatus';

const SENT_INVOICE: InvoiceStatusFields = { status: 'sent', totalPence: 53_500, paidPence: 0, dueDate: '2027-07-15' };

test('an invoice is not overdue on its due date', () => {
  expect(getDisplayStatus(SENT_INVOICE, '2027-07-15')).toBe('sent');
});

test('an invoice is overdue the day after its due date', () => {
  expect(getDisplayStatus(SENT_INVOICE, '2027-07-16')).toBe('overdue');
});

test('a zero total is never overdue', () => {
  expect(getDisplayStatus({ ...SENT_INVOICE, totalPence: 0 }, '2027-07-16')).toBe('nothingToPay');
});

test('a part payment leaves a balance', () => {
  expect(getBalancePence({ ...SENT_INVOICE, paidPence: 40_000 })).toBe(13_500);
});

test('a void invoice has no balance', () => {
  expect(getBalancePence({ ...SENT_INVOICE, status: 'void' })).toBe(0);
});
