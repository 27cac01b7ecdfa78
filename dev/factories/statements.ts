import type { LedgerInvoice } from '@/domain/statement/ledger';
import type { Child, Pence } from '@/types/api';
import { getChildName } from '@/domain/child/childName';
import { formatInvoiceNumber } from '@/domain/invoice/invoiceNumber';
import { randomUUID } from 'node:crypto';

export function encodeLines(lines: string[]): Buffer {
  return Buffer.from(lines.join('\r\n'));
}

/** Each row is "date,description,amount". */
export function buildStatementFile(rows: string[]): Buffer {
  return encodeLines(['Date,Description,Amount', ...rows]);
}

export function buildLedgerInvoice(child: Child, sequence: number, balancePence: Pence): LedgerInvoice {
  return {
    id: randomUUID(),
    childId: child.id,
    childName: getChildName(child),
    number: formatInvoiceNumber(sequence),
    sequence,
    sentOn: '2027-01-01',
    balancePence,
  };
}
