import { getBalancePence } from '@/domain/invoice/invoiceStatus';
import type { Ledger } from '@/domain/statement/ledger';
import { toLocalDate } from '@/domain/time/londonTime';
import type { RecordReader } from '../RecordReader';
import { INVOICE_SEQUENCE } from '../schema/invoiceIndexes';
import { listFamilyMembersOfAll } from './children';
import { applyLocalPayments } from './payments';

/** Loads every invoice and payment, because a statement can cover any period and name any invoice. */
export async function getLedger(reader: RecordReader): Promise<Ledger> {
  const children = await reader.list('child');
  const invoices = await applyLocalPayments(reader, await reader.list('invoice', { orderBy: INVOICE_SEQUENCE }));
  return {
    children,
    familyMembers: await listFamilyMembersOfAll(
      reader,
      children.map(({ id }) => id),
    ),
    invoices: invoices.flatMap((invoice) => {
      const { id, childId, childName = '', number, sentAt } = invoice;
      if (!number || !sentAt) {
        return [];
      }
      const sequence = Number(number.replace(/\D/g, ''));
      return [
        {
          id,
          childId,
          childName,
          number,
          sequence,
          sentOn: toLocalDate(sentAt),
          balancePence: getBalancePence(invoice),
        },
      ];
    }),
    payments: await reader.list('payment'),
  };
}
