import { useState } from 'react';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ToggleRow } from '@/components/form/ToggleField';
import { Column } from '@/components/layout/Stack';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Dialog } from '@/components/overlay/Dialog';
import { DialogActions } from '@/components/overlay/DialogActions';
import type { ConfirmedMatch } from '@/database/commands/statements';
import { formatPence, sumBy } from '@/domain/money/pence';
import { describeAllocation, describeMatch } from '@/domain/statement/describeMatch';
import { allocateCredit, type LedgerInvoice } from '@/domain/statement/ledger';
import type { Match } from '@/domain/statement/matchCredits';
import { formatDate } from '@/domain/time/formatDate';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { Id } from '@/types/api';

interface AssignCreditDialogProps {
  match: Match;
  unpaidInvoices: LedgerInvoice[];
  onConfirm: (match: ConfirmedMatch) => Promise<void>;
  onSkip: () => void;
  onClose: () => void;
}

/** Lets the childminder choose the invoices that a credit pays, starting from the proposed ones. */
export function AssignCreditDialog({ match, unpaidInvoices, onConfirm, onSkip, onClose }: AssignCreditDialogProps) {
  const { credit, status } = match;
  const proposedIds = status === 'recorded' ? [] : match.allocations.map(({ invoice }) => invoice.id);
  const [selectedIds, setSelectedIds] = useState<Id[]>(proposedIds);
  const invoices = [
    ...unpaidInvoices.filter(({ id }) => proposedIds.includes(id)),
    ...unpaidInvoices.filter(({ id }) => !proposedIds.includes(id)),
  ];
  const selectedInvoices = unpaidInvoices.filter(({ id }) => selectedIds.includes(id));
  const allocations = allocateCredit(credit.amountPence, selectedInvoices);
  const excessPence = credit.amountPence - sumBy(selectedInvoices, ({ balancePence }) => balancePence);
  const confirmation = useAsyncAction(
    async () => {
      await onConfirm({ ...match, allocations });
      onClose();
    },
    { errorDisplay: 'inline' },
  );

  function renderInvoice(invoice: LedgerInvoice) {
    const isSelected = selectedIds.includes(invoice.id);
    const allocation = allocations.find((candidate) => candidate.invoice.id === invoice.id);
    const balanceText = isSelected ? 'Nothing is left for this one' : `${formatPence(invoice.balancePence)} to pay`;
    return (
      <ToggleRow
        key={invoice.id}
        role="checkbox"
        label={`${invoice.childName} · ${invoice.number}`}
        description={allocation ? describeAllocation(allocation) : balanceText}
        leading={<Avatar id={invoice.childId} name={invoice.childName} size={36} />}
        value={isSelected}
        onChange={() =>
          setSelectedIds(isSelected ? selectedIds.filter((id) => id !== invoice.id) : [...selectedIds, invoice.id])
        }
      />
    );
  }

  function skipCredit() {
    onSkip();
    onClose();
  }

  return (
    <Dialog
      eyebrow={formatDate(credit.date, 'year')}
      title={`What is this ${formatPence(credit.amountPence)} for?`}
      subtitle={credit.description}
      onClose={onClose}
      footer={
        <DialogActions
          confirmLabel="Record payment"
          isDisabled={allocations.length === 0}
          isLoading={confirmation.isRunning}
          onConfirm={confirmation.run}
          onCancel={onClose}
        />
      }
    >
      <ErrorNotice message={confirmation.errorMessage} />
      {status === 'uncertain' && <Notice variant="warning" icon="help-circle" message={describeMatch(match)} />}
      {status === 'recorded' && (
        <Notice
          variant="warning"
          title={describeMatch(match)}
          message="Record it again only if it’s a different payment."
        />
      )}
      {allocations.length > 0 && excessPence > 0 && (
        <Notice variant="info" message={`The extra ${formatPence(excessPence)} will show as a refund due.`} />
      )}
      {invoices.length === 0 ? (
        <Notice variant="info" message="No invoice is waiting to be paid. Send one first, then match this payment." />
      ) : (
        <Column gap="xs">{invoices.map(renderInvoice)}</Column>
      )}
      {proposedIds.length > 0 && <Button label="It isn’t for an invoice" variant="text" onPress={skipCredit} />}
    </Dialog>
  );
}
