import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { FieldRow } from '@/components/form/FieldRow';
import { Touchable } from '@/components/Touchable';
import type { Books } from '@/domain/bookkeeping/books';
import { getTaxYear } from '@/domain/tax/taxYear';
import { useToday } from '@/hooks/useNow';
import { FigureRow } from './FigureRow';
import { LeadAmount } from './LeadAmount';
import { useFigureLink } from './useFigureLink';

export function ProfitCard({ books, children }: { books: Books; children?: ReactNode }) {
  const getLink = useFigureLink(books);
  const label = books.taxYear === getTaxYear(useToday()) ? 'Profit so far' : 'Profit';
  const profit = getLink('profit');
  return (
    <Card variant="lead" eyebrow={label}>
      <FieldRow minFieldWidth={260}>
        <Touchable aria-label={`${label}, ${profit.amount}`} onPress={profit.open}>
          <LeadAmount amount={profit.amount} />
        </Touchable>
        <DividedList>
          <FigureRow label="Income" link={getLink('income')} />
          <FigureRow label="Expenses" link={getLink('expenses')} />
        </DividedList>
      </FieldRow>
      {children}
    </Card>
  );
}
