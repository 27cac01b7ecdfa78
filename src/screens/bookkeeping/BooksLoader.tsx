import type { ReactNode } from 'react';
import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton } from '@/components/Skeleton';
import { loadBooks } from '@/database/queries/books';
import type { RecordReader } from '@/database/RecordReader';
import type { Books } from '@/domain/bookkeeping/books';
import type { TaxYear } from '@/domain/tax/taxYear';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useSyncState } from '@/hooks/useSyncState';
import { HistoryGate } from '@/screens/sync/syncGates';
import type { LocalDate } from '@/types/api';

interface BooksLoaderProps {
  taxYear: TaxYear;
  /** Renders the screen around the first-sync, loading or error state. */
  renderFallback: (state: ReactNode) => ReactNode;
  children: (books: Books) => ReactNode;
}

async function findBooks(reader: RecordReader, taxYear: TaxYear | null, today: LocalDate): Promise<Books | null> {
  return taxYear === null ? null : loadBooks(reader, taxYear, today);
}

/** Waits for the whole history, so that no figure is computed from part of it. */
export function BooksLoader({ taxYear, renderFallback, children }: BooksLoaderProps) {
  const hasHistory = useSyncState((state) => state.hasHistory);
  const { data: books, error, retry } = useLiveQuery(findBooks, hasHistory ? taxYear : null, useToday());
  if (books) {
    return children(books);
  }
  const skeleton = (
    <>
      <Skeleton height={220} />
      <Skeleton height={320} />
    </>
  );
  return renderFallback(
    <HistoryGate>
      <QueryFallback error={error} onRetry={retry} skeleton={skeleton} />
    </HistoryGate>,
  );
}
