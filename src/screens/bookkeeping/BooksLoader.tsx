import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ErrorState';
import { Skeleton } from '@/components/Skeleton';
import { loadBooks } from '@/database/queries/books';
import type { Books } from '@/domain/bookkeeping/books';
import type { TaxYear } from '@/domain/tax/taxYear';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useSyncState } from '@/hooks/useSyncState';
import { HistoryGate } from '@/screens/sync/syncGates';

interface BooksLoaderProps {
  taxYear: TaxYear;
  /** Renders the screen around the first-sync, loading or error state. */
  renderFallback: (state: ReactNode) => ReactNode;
  children: (books: Books) => ReactNode;
}

function BooksQuery({ taxYear, renderFallback, children }: BooksLoaderProps) {
  const { data: books, error, retry } = useLiveQuery(loadBooks, taxYear, useToday());
  if (books) {
    return children(books);
  }
  return renderFallback(
    error ? (
      <ErrorState onRetry={retry} />
    ) : (
      <>
        <Skeleton height={220} />
        <Skeleton height={320} />
      </>
    ),
  );
}

/** Waits for the whole history, so that no figure is computed from part of it. */
export function BooksLoader(props: BooksLoaderProps) {
  const hasHistory = useSyncState((state) => state.hasHistory);
  return hasHistory ? <BooksQuery {...props} /> : props.renderFallback(<HistoryGate>{null}</HistoryGate>);
}
