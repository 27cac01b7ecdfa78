import type { Books } from '@/domain/bookkeeping/books';
import { getFigurePence, type Figure, type FigureScope } from '@/domain/bookkeeping/figures';
import { formatPence } from '@/domain/money/pence';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export interface FigureLink {
  amount: string;
  /** Opens the records behind amount. */
  open: () => void;
}

export function useFigureLink(books: Books): (figure: Figure, scope?: FigureScope) => FigureLink {
  const navigation = useAppNavigation();
  return (figure, scope) => ({
    amount: formatPence(getFigurePence(books, figure, scope)),
    open: () => navigation.navigate('BookEntries', { taxYear: books.taxYear, figure, ...scope }),
  });
}
