import { Card } from '@/components/Card';
import type { Books } from '@/domain/bookkeeping/books';
import { FIGURE_LABELS } from '@/domain/bookkeeping/describeFigure';
import { TOTAL_FIGURES } from '@/domain/bookkeeping/figures';
import { listTaxYearQuarters } from '@/domain/tax/taxYear';
import { formatDateRange } from '@/domain/time/formatDate';
import { FigureTable } from './FigureTable';
import { useFigureLink } from './useFigureLink';

export function QuartersCard({ books }: { books: Books }) {
  const getLink = useFigureLink(books);
  return (
    <Card title="Quarter by quarter">
      <FigureTable
        columns={TOTAL_FIGURES.map((figure) => ({ title: FIGURE_LABELS[figure] }))}
        rows={listTaxYearQuarters(books.taxYear).map((range, index) => ({
          label: `Quarter ${index + 1}`,
          caption: formatDateRange(range),
          links: TOTAL_FIGURES.map((figure) => getLink(figure, { range })),
        }))}
      />
    </Card>
  );
}
