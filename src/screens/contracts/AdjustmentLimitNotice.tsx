import { Notice } from '@/components/Notice';
import { findAdjustmentLimit } from '@/database/queries/contracts';
import { formatDate } from '@/domain/time/formatDate';
import { dateSchema } from '@/domain/validation/fieldSchemas';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { Id, LocalDate } from '@/types/api';

interface AdjustmentLimitNoticeProps {
  /** Null for a change that applies to every child. */
  childId: Id | null;
  /** The stored and the typed dates of the record that is being changed. Values that are not dates are ignored. */
  dates: readonly (string | null | undefined)[];
}

/** Warns that a change reaches invoiced dates that are too old for the next invoice to adjust. */
export function AdjustmentLimitNotice({ childId, dates }: AdjustmentLimitNoticeProps) {
  const validDates = dates.filter((date): date is LocalDate => dateSchema.safeParse(date).success).sort();
  const [start, end] = [validDates[0], validDates[validDates.length - 1]];
  const { latestData: limitDate } = useLiveQuery(findAdjustmentLimit, childId, start && end ? { start, end } : null);

  return limitDate ? (
    <Notice
      variant="warning"
      message={`Days invoiced before ${formatDate(limitDate, 'year')} are too old to adjust automatically. If this changes their price, add a line for the difference to the next invoice.`}
    />
  ) : null;
}
