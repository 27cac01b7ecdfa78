import { Chip, type ChipProps } from '@/components/Chip';
import { getDisplayStatus, type InvoiceDisplayStatus, type InvoiceStatusFields } from '@/domain/invoice/invoiceStatus';
import type { LocalDate } from '@/types/api';

export const STATUS_CHIPS: Record<InvoiceDisplayStatus, Required<ChipProps>> = {
  draft: { label: 'Draft', tone: 'grey', icon: 'create' },
  sent: { label: 'Sent', tone: 'yellow', icon: 'paper-plane' },
  partPaid: { label: 'Part paid', tone: 'yellow', icon: 'pie-chart' },
  overdue: { label: 'Overdue', tone: 'red', icon: 'alert-circle' },
  paid: { label: 'Paid', tone: 'teal', icon: 'checkmark-circle' },
  nothingToPay: { label: 'Nothing to pay', tone: 'teal', icon: 'checkmark-circle' },
  void: { label: 'Void', tone: 'grey', icon: 'close-circle' },
};

const PARENT_SENT_CHIP: ChipProps = { label: 'To pay', tone: 'yellow', icon: 'time' };

interface InvoiceStatusChipProps {
  invoice: InvoiceStatusFields;
  today: LocalDate;
  isForParent?: boolean;
}

export function getStatusChipProps({ invoice, today, isForParent = false }: InvoiceStatusChipProps): ChipProps {
  const status = getDisplayStatus(invoice, today);
  return isForParent && status === 'sent' ? PARENT_SENT_CHIP : STATUS_CHIPS[status];
}

export function InvoiceStatusChip(props: InvoiceStatusChipProps) {
  return <Chip {...getStatusChipProps(props)} />;
}
