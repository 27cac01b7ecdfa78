import { addDays } from '@/domain/time/localDate';
import type { Id, Invoice, Payment } from '@/types/api';
import { TEST_MERCHANT_ID } from '../cardProvider/testAccount';
import { buildPayment, payByCard } from '../factories/payments';
import type { Demo } from './Demo';
import type { DemoInvoices } from './invoices';

const AMARA_REFERENCE = 'AOKA12345TFC';
const NOAH_PART_PAYMENT_PENCE = 10_000;

async function enablePaymentMethods({ childminder, children, guardians }: Demo): Promise<void> {
  const { api, setting } = childminder;
  await api.update('setting', setting.id, { merchantId: TEST_MERCHANT_ID });
  const links = await api.list('guardianLink');
  const link = links.find(
    ({ childId, guardianId }) => childId === children.amara.id && guardianId === guardians.ngozi.id,
  );
  if (link) {
    await api.update('guardianLink', link.id, { paymentReference: AMARA_REFERENCE });
  }
}

/** Settles the older invoices as each family usually pays. Of the current ones, Isla's is paid and Noah's part paid. */
export async function seedPayments(demo: Demo, { settled, current }: DemoInvoices): Promise<void> {
  const { childminder, children, today } = demo;
  const detailsByChildId: Record<Id, Partial<Payment>> = {
    [children.amara.id]: { method: 'taxFreeChildcare', reference: AMARA_REFERENCE },
    [children.noah.id]: { method: 'voucher', reference: '' },
    [children.zara.id]: { method: 'cash', reference: '' },
  };
  const buildFamilyPayment = (invoice: Invoice, overrides: Partial<Payment>) =>
    buildPayment(invoice, { reference: invoice.number, ...detailsByChildId[invoice.childId], ...overrides });

  await enablePaymentMethods(demo);
  await childminder.api.createAll('payment', [
    ...settled
      .filter((invoice) => invoice.totalPence > 0)
      .map((invoice, index) => buildFamilyPayment(invoice, { date: addDays(invoice.periodEnd, 2 + (index % 7)) })),
    buildFamilyPayment(current.noah, { date: today, amountPence: NOAH_PART_PAYMENT_PENCE }),
  ]);
  await payByCard(childminder.api, current.isla);
}
