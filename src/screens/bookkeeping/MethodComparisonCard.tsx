import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { updateTaxYearChoices } from '@/database/commands/bookkeeping';
import { EXPENSE_METHOD_LABELS, EXPENSE_METHODS, type Books } from '@/domain/bookkeeping/books';
import { describeMethod, FIGURE_LABELS } from '@/domain/bookkeeping/describeFigure';
import { listUsedDeductions, type Figure } from '@/domain/bookkeeping/figures';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import { colors } from '@/styles/tokens';
import type { ExpenseMethod } from '@/types/api';
import { FigureTable } from './FigureTable';
import { useFigureLink } from './useFigureLink';

const METHOD_OPTIONS = EXPENSE_METHODS.map((method) => ({ value: method, label: EXPENSE_METHOD_LABELS[method] }));

export function MethodComparisonCard({ books }: { books: Books }) {
  const { database } = useWorkspace();
  const getLink = useFigureLink(books);
  const selectMethod = useAsyncAction((preferredMethod: ExpenseMethod) =>
    database.write((writer) => updateTaxYearChoices(writer, books.taxYear, { preferredMethod })),
  );
  const getLinks = (figure: Figure) => EXPENSE_METHODS.map((method) => getLink(figure, { method }));

  return (
    <Card title="Expenses, worked out both ways">
      <Text variant="bodySmall" color={colors.textMuted}>
        {describeMethod(books)}
      </Text>
      {!books.isInMakingTaxDigital && (
        <SegmentedControl
          label="The method you use this year"
          options={METHOD_OPTIONS}
          value={books.method}
          onChange={selectMethod.run}
        />
      )}
      <FigureTable
        columns={METHOD_OPTIONS.map(({ value, label }) => ({
          title: label,
          badge: value === books.method ? 'You use this' : undefined,
        }))}
        rows={[
          ...listUsedDeductions(books).map((figure) => ({ label: FIGURE_LABELS[figure], links: getLinks(figure) })),
          { label: 'Total expenses', isTotal: true, links: getLinks('expenses') },
          { label: 'Profit', isTotal: true, links: getLinks('profit') },
        ]}
      />
    </Card>
  );
}
