import { useState } from 'react';

import { listOutdatedAttendance } from '@/database/queries/attendance';
import type { RecordReader } from '@/database/RecordReader';
import type { TermsChange } from '@/domain/attendance/termsChange';
import { useWorkspace } from '@/hooks/useWorkspace';

import { ApplyTermsDialog, type TermsOffer } from './ApplyTermsDialog';

/** Offers to apply a saved rate, late-fee or booking change to uninvoiced records. The caller renders termsDialog. */
export function useTermsOffer() {
  const { database } = useWorkspace();
  const [offer, setOffer] = useState<TermsOffer>();

  /** Resolves when the dialog closes, or at once if change would alter no record. */
  async function offerTermsChange(change: TermsChange): Promise<void> {
    if (change.termNames.length === 0) {
      return;
    }
    const outdatedRecords = await database.read((reader: RecordReader) => listOutdatedAttendance(reader, change));
    const recordDates = outdatedRecords.map(({ record }) => record.date);
    const earliestDate = recordDates[0];
    const latestDate = recordDates[recordDates.length - 1];
    if (earliestDate && latestDate) {
      await new Promise<void>((onClose) => setOffer({ change, recordDates, earliestDate, latestDate, onClose }));
      setOffer(undefined);
    }
  }

  return { offerTermsChange, termsDialog: offer && <ApplyTermsDialog {...offer} /> };
}
