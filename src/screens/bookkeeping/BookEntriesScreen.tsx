import { useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/ChoiceChips';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { CardRow } from '@/components/layout/CardRow';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Column } from '@/components/layout/Stack';
import type { Option } from '@/components/option';
import { Text } from '@/components/Text';
import { listBookEntries } from '@/database/queries/bookEntries';
import { EXPENSE_METHOD_LABELS, type Books } from '@/domain/bookkeeping/books';
import { describeFigure, FIGURE_LABELS } from '@/domain/bookkeeping/describeFigure';
import { getFigurePence, type Figure, type FigureScope } from '@/domain/bookkeeping/figures';
import { formatPence } from '@/domain/money/pence';
import { getTaxYearRange, type TaxYear } from '@/domain/tax/taxYear';
import { formatDateRange } from '@/domain/time/formatDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ScreenProps } from '@/navigation/routes';
import { colors } from '@/styles/tokens';
import { BookEntryRow, getEntryKey } from './BookEntryRow';
import { BooksLoader } from './BooksLoader';
import { LeadAmount } from './LeadAmount';
import { useEntryEditor } from './useEntryEditor';

const FILTER_OPTIONS: Option<Figure>[] = [
  { value: 'profit', label: 'All' },
  { value: 'income', label: 'Income' },
  { value: 'expenses', label: 'Expenses' },
  { value: 'mileage', label: 'Mileage' },
];

/** Lists the records behind a figure, and explains how they give it. */
export function BookEntriesScreen({ route }: ScreenProps<FigureScope & { taxYear: TaxYear; figure: Figure }>) {
  const { taxYear, method, range = getTaxYearRange(taxYear) } = route.params;
  const navigation = useAppNavigation();
  const { hasTwoPanes } = useLayout();
  const [figure, setFigure] = useState(route.params.figure);
  const { data: entries, error, retry, loadMore } = usePagedQuery(listBookEntries, { figure, range });
  const { openEntry, dialog } = useEntryEditor();
  const hasFilter = route.params.figure === 'profit';

  function renderScreen(content: ReactNode, sidePanel?: ReactNode) {
    const title = hasFilter ? 'All records' : FIGURE_LABELS[figure];
    const header = <ScreenHeader eyebrow={formatDateRange(range)} title={title} onBack={navigation.goBack} />;
    return (
      <Screen variant="fixed" header={header} sidePanel={sidePanel}>
        {content}
        {dialog}
      </Screen>
    );
  }

  function renderBooks(books: Books) {
    const label = FIGURE_LABELS[figure];
    const totalCard = (
      <Card variant="lead" eyebrow={method ? `${label} · ${EXPENSE_METHOD_LABELS[method]}` : label}>
        <LeadAmount amount={formatPence(getFigurePence(books, figure, { range, method }))} />
        <Text variant="bodySmall" color={colors.textMuted}>
          {describeFigure(books, figure, { range, method })}
        </Text>
      </Card>
    );
    const listHeader = (
      <Column>
        {!hasTwoPanes && totalCard}
        {hasFilter && <ChoiceChips label="Show" options={FILTER_OPTIONS} value={figure} onChange={setFigure} />}
      </Column>
    );
    return renderScreen(
      <PagedList
        items={error ? [] : entries}
        getKey={getEntryKey}
        renderItem={(entry, index) => (
          <CardRow index={index} rowCount={entries?.length ?? 0}>
            <BookEntryRow entry={entry} onPress={openEntry} />
          </CardRow>
        )}
        onEndReached={loadMore}
        separator="divider"
        header={hasFilter || !hasTwoPanes ? listHeader : undefined}
        emptyState={
          error ? <ErrorState onRetry={retry} /> : <EmptyState isCompact title="Nothing recorded for these dates" />
        }
      />,
      hasTwoPanes && totalCard,
    );
  }

  return (
    <BooksLoader taxYear={taxYear} renderFallback={renderScreen}>
      {renderBooks}
    </BooksLoader>
  );
}
