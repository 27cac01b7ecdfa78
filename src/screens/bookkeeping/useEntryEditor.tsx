import { useState } from 'react';
import type { BookEntry } from '@/domain/bookkeeping/bookEntry';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { JourneyDialog } from './JourneyDialog';
import { OtherIncomeDialog } from './OtherIncomeDialog';

/** Opens the screen or dialog that owns an entry. The caller renders `dialog`, outside any list row. */
export function useEntryEditor() {
  const navigation = useAppNavigation();
  const [dialogEntry, setDialogEntry] = useState<BookEntry | null>(null);
  const closeDialog = () => setDialogEntry(null);

  function openEntry(entry: BookEntry) {
    switch (entry.kind) {
      case 'payment':
      case 'refund':
        return navigation.navigate('InvoiceDetail', { invoiceId: entry.record.invoiceId });
      case 'councilPayment':
        return navigation.navigate('Funding', { date: entry.record.termStart });
      case 'expense':
        return navigation.navigate('ExpenseEditor', { expenseId: entry.record.id });
      default:
        return setDialogEntry(entry);
    }
  }

  const dialog = (
    <>
      {dialogEntry?.kind === 'journey' && <JourneyDialog journey={dialogEntry.record} onClose={closeDialog} />}
      {dialogEntry?.kind === 'otherIncome' && <OtherIncomeDialog income={dialogEntry.record} onClose={closeDialog} />}
    </>
  );
  return { openEntry, dialog };
}
