import fc from 'fast-check';
import { sumBy } from '@/domain/money/pence';
import { buildInvoice } from '../../../dev/factories/invoices';
import { buildPayment } from '../../../dev/factories/payments';
import { buildChild } from '../../../dev/factories/records';
import { allocatePayments, applyPayments, getAppliedPence } from './allocatePayments';

const invoice = buildInvoice(buildChild(), { status: 'sent', totalPence: 53_500, paidPence: 0 });
const REVERSED = { reversedAt: '2027-01-12T09:00:00.000Z' };

test('a part payment leaves the invoice sent', () => {
  const payments = [buildPayment(invoice, { amountPence: 40_000 })];

  expect(applyPayments(invoice, payments)).toMatchObject({ status: 'sent', paidPence: 40_000 });
});

test('payments that reach the total pay the invoice', () => {
  const payments = [buildPayment(invoice, { amountPence: 40_000 }), buildPayment(invoice, { amountPence: 13_500 })];

  expect(applyPayments(invoice, payments)).toMatchObject({ status: 'paid', paidPence: 53_500 });
});

test('a reversal reopens a paid invoice', () => {
  const paidInvoice = { ...invoice, status: 'paid' as const, paidPence: 53_500 };

  expect(applyPayments(paidInvoice, [buildPayment(invoice, REVERSED)])).toMatchObject({ status: 'sent', paidPence: 0 });
});

test('an invoice whose payments have not been pulled keeps its status', () => {
  expect(applyPayments({ ...invoice, status: 'paid' }, []).status).toBe('paid');
});

test('the later payment holds the excess', () => {
  const payments = [buildPayment(invoice, { amountPence: 40_000 }), buildPayment(invoice, { amountPence: 15_000 })];

  expect(allocatePayments(invoice, payments)).toMatchObject([{ refundDuePence: 0 }, { refundDuePence: 1500 }]);
});

test('a payment for a void invoice is due back in full', () => {
  const payments = allocatePayments({ ...invoice, status: 'void' }, [buildPayment(invoice)]);

  expect(payments).toMatchObject([{ refundDuePence: 53_500 }]);
});

test('money that was refunded does not pay a reopened balance', () => {
  const refunded = buildPayment(invoice, { refundDuePence: 53_500, refundedOn: '2027-01-12' });

  expect(applyPayments(invoice, [buildPayment(invoice, REVERSED), refunded]).paidPence).toBe(0);
});

test('all money is applied, up to the total', () => {
  const property = fc.property(fc.array(fc.integer({ min: 1, max: 60_000 }), { maxLength: 6 }), (amounts) => {
    const payments = amounts.map((amountPence) => buildPayment(invoice, { amountPence }));

    const appliedPence = sumBy(allocatePayments(invoice, payments), getAppliedPence);

    expect(appliedPence).toBe(Math.min(invoice.totalPence, sumBy(amounts, Number)));
  });
  fc.assert(property, { seed: 1 });
});
