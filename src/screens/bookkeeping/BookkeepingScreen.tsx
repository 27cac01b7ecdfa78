import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Column } from '@/components/layout/Stack';
import { Skeleton } from '@/components/Skeleton';
import { hasEntries, type Books } from '@/domain/bookkeeping/books';
import { EARLIEST_TAX_YEAR, formatTaxYear, getTaxYear, getTaxYearRange } from '@/domain/tax/taxYear';
import { formatDateRange } from '@/domain/time/formatDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useNow';
import type { RegularJourney } from '@/types/api';
import { BookkeepingActionTiles } from './BookkeepingActionTiles';
import { BooksLoader } from './BooksLoader';
import { LatestEntriesCard } from './LatestEntriesCard';
import { MonthlyChartCard } from './MonthlyChartCard';
import { OutstandingCard } from './OutstandingCard';
import { PeriodStepper } from './PeriodStepper';
import { ProfitCard } from './ProfitCard';
import { RegularJourneyDialog } from './RegularJourneyDialog';
import { RegularJourneysCard } from './RegularJourneysCard';

function EmptyYearCard({ books }: { books: Books }) {
  const navigation = useAppNavigation();
  return (
    <Card>
      <EmptyState
        title={`Nothing recorded in ${formatTaxYear(books.taxYear)}`}
        message="Payments from families appear here by themselves. Add what you spend, and your tax figures keep up."
      >
        <Button label="Add an expense" icon="add" onPress={() => navigation.navigate('ExpenseEditor', {})} />
      </EmptyState>
    </Card>
  );
}

/** The Accounts tab. */
export function BookkeepingScreen() {
  const navigation = useAppNavigation();
  const { hasTwoPanes, isPhone } = useLayout();
  const currentTaxYear = getTaxYear(useToday());
  const [yearOffset, setYearOffset] = useState(0);
  const taxYear = currentTaxYear + yearOffset;
  const [editor, setEditor] = useState<{ journey?: RegularJourney } | null>(null);

  const header = (
    <ScreenHeader
      eyebrow={isPhone ? undefined : formatDateRange(getTaxYearRange(taxYear))}
      title="Accounts"
      actions={
        <PeriodStepper
          periodName="tax year"
          label={formatTaxYear(taxYear)}
          value={yearOffset}
          minimum={EARLIEST_TAX_YEAR - currentTaxYear}
          maximum={0}
          onChange={setYearOffset}
        />
      }
    />
  );

  function renderScreen(content: ReactNode, sidePanel?: ReactNode) {
    return (
      <Screen header={header} sidePanel={sidePanel}>
        <BookkeepingActionTiles />
        {content}
        {editor && <RegularJourneyDialog journey={editor.journey} onClose={() => setEditor(null)} />}
      </Screen>
    );
  }

  /** Reserves the side column, so that the tiles do not move under a press when the figures load. */
  function renderFallback(state: ReactNode) {
    return renderScreen(state, hasTwoPanes && <Skeleton height={290} />);
  }

  function renderBooks(books: Books) {
    const chart = hasEntries(books) ? <MonthlyChartCard books={books} /> : <EmptyYearCard books={books} />;
    const latestEntries = hasEntries(books) && <LatestEntriesCard taxYear={taxYear} />;
    const regularJourneys = <RegularJourneysCard onEdit={(journey) => setEditor({ journey })} />;
    const totals = (
      <>
        <ProfitCard books={books}>
          <Button
            label="Tax year summary"
            icon="document-text-outline"
            onPress={() => navigation.navigate('TaxYearSummary', { taxYear })}
          />
        </ProfitCard>
        <OutstandingCard />
      </>
    );
    return renderScreen(
      <>
        {!hasTwoPanes && totals}
        {chart}
        {!hasTwoPanes && regularJourneys}
        {latestEntries}
      </>,
      hasTwoPanes && (
        <Column>
          {totals}
          {regularJourneys}
        </Column>
      ),
    );
  }

  return (
    <BooksLoader taxYear={taxYear} renderFallback={renderFallback}>
      {renderBooks}
    </BooksLoader>
  );
}
