import { useState } from 'react';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Column } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import type { Books } from '@/domain/bookkeeping/books';
import { FIGURE_LABELS, GUIDANCE_TEXT } from '@/domain/bookkeeping/describeFigure';
import { INCOME_FIGURES } from '@/domain/bookkeeping/figures';
import { formatTaxYear, type TaxYear } from '@/domain/tax/taxYear';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import type { ScreenProps } from '@/navigation/routes';
import { BooksLoader } from './BooksLoader';
import { FigureRow } from './FigureRow';
import { FIGURE_ICONS } from './figureStyles';
import { MakingTaxDigitalCard } from './MakingTaxDigitalCard';
import { MethodComparisonCard } from './MethodComparisonCard';
import { OutsideIncomeDialog } from './OutsideIncomeDialog';
import { ProfitCard } from './ProfitCard';
import { QuartersCard } from './QuartersCard';
import { TaxYearExportButtons } from './TaxYearExportButtons';
import { useFigureLink } from './useFigureLink';
import { WorkedHoursCard } from './WorkedHoursCard';

function IncomeCard({ books }: { books: Books }) {
  const getLink = useFigureLink(books);
  return (
    <Card variant="list" title="Income">
      <DividedList>
        {INCOME_FIGURES.map((figure) => (
          <FigureRow
            key={figure}
            label={FIGURE_LABELS[figure]}
            link={getLink(figure)}
            leading={<IconTile {...FIGURE_ICONS[figure]} size={30} />}
          />
        ))}
      </DividedList>
    </Card>
  );
}

export function TaxYearSummaryScreen({ route: { params } }: ScreenProps<{ taxYear: TaxYear }>) {
  const navigation = useAppNavigation();
  const { hasTwoPanes } = useLayout();
  const [isAddingIncome, setIsAddingIncome] = useState(false);
  const title = `Tax year ${formatTaxYear(params.taxYear)}`;
  const header = <ScreenHeader eyebrow="Accounts" title={title} onBack={navigation.goBack} />;

  return (
    <BooksLoader taxYear={params.taxYear} renderFallback={(state) => <Screen header={header}>{state}</Screen>}>
      {(books) => (
        <Screen
          header={header}
          sidePanel={
            <Column>
              {hasTwoPanes && <ProfitCard books={books} />}
              <MakingTaxDigitalCard thresholds={books.thresholds} onAddIncome={() => setIsAddingIncome(true)} />
            </Column>
          }
          footer={<TaxYearExportButtons books={books} />}
        >
          {!hasTwoPanes && <ProfitCard books={books} />}
          <Notice variant="info" message={GUIDANCE_TEXT} />
          <IncomeCard books={books} />
          <MethodComparisonCard books={books} />
          <WorkedHoursCard books={books} />
          <QuartersCard books={books} />
          {isAddingIncome && (
            <OutsideIncomeDialog thresholds={books.thresholds} onClose={() => setIsAddingIncome(false)} />
          )}
        </Screen>
      )}
    </BooksLoader>
  );
}
