import { formatPence } from '@/domain/money/pence';
import { describeMakingTaxDigital } from '@/domain/tax/makingTaxDigital';
import { formatTaxYear, getTaxYearRange, listTaxYearQuarters } from '@/domain/tax/taxYear';
import { formatDate, formatDateRange } from '@/domain/time/formatDate';
import type { LocalDate, Report, ReportColumn, ReportSection } from '@/types/api';
import { EXPENSE_METHOD_LABELS, EXPENSE_METHODS, type Books } from './books';
import { describeFigure, describeMethod, FIGURE_LABELS, GUIDANCE_TEXT } from './describeFigure';
import {
  getFigurePence,
  INCOME_FIGURES,
  listUsedDeductions,
  TOTAL_FIGURES,
  type Figure,
  type FigureScope,
} from './figures';

function formatFigure(books: Books, figure: Figure, scope?: FigureScope): string {
  return formatPence(getFigurePence(books, figure, scope));
}

function buildAmountColumn(title: string): ReportColumn {
  return { title, weight: 3, isRightAligned: true };
}

function buildFigureSection(books: Books, total: Figure, parts: readonly Figure[]): ReportSection {
  return {
    heading: FIGURE_LABELS[total],
    table: {
      columns: [{ title: 'Category', weight: 4 }, { title: 'Basis', weight: 8 }, buildAmountColumn('Amount')],
      rows: parts.map((figure) => [FIGURE_LABELS[figure], describeFigure(books, figure), formatFigure(books, figure)]),
    },
    totals: [{ label: `Total ${FIGURE_LABELS[total].toLowerCase()}`, value: formatFigure(books, total) }],
  };
}

function buildComparisonSection(books: Books): ReportSection {
  const figures: Figure[] = [...listUsedDeductions(books), 'expenses', 'profit'];
  return {
    heading: 'Both methods',
    paragraph: describeMethod(books),
    table: {
      columns: [
        { title: 'Category', weight: 4 },
        ...EXPENSE_METHODS.map((method) => buildAmountColumn(EXPENSE_METHOD_LABELS[method])),
      ],
      rows: figures.map((figure) => [
        FIGURE_LABELS[figure],
        ...EXPENSE_METHODS.map((method) => formatFigure(books, figure, { method })),
      ]),
    },
  };
}

function buildQuarterSection(books: Books): ReportSection {
  return {
    heading: 'Quarters',
    table: {
      columns: [
        { title: 'Quarter', weight: 5 },
        ...TOTAL_FIGURES.map((figure) => buildAmountColumn(FIGURE_LABELS[figure])),
      ],
      rows: listTaxYearQuarters(books.taxYear).map((range) => [
        formatDateRange(range),
        ...TOTAL_FIGURES.map((figure) => formatFigure(books, figure, { range })),
      ]),
    },
  };
}

export function buildTaxYearReport(books: Books, today: LocalDate): Report {
  const year = getTaxYearRange(books.taxYear);
  const isYearEnded = today > year.end;
  const hoursSource =
    books.choices.weeklyHours === null
      ? 'from the register'
      : `entered; the register shows ${books.registerWeeklyHours}`;
  const overview: ReportSection = {
    highlight: {
      label: isYearEnded ? 'Profit' : `Profit to ${formatDate(today, 'longYear')}`,
      value: formatFigure(books, 'profit'),
      detail: describeFigure(books, 'profit'),
    },
    fields: [
      { label: 'Expense method', value: EXPENSE_METHOD_LABELS[books.method] },
      { label: 'Hours a week', value: `${books.weeklyHours} (${hoursSource})` },
      { label: 'Making Tax Digital', value: describeMakingTaxDigital(books.thresholds).title },
    ],
  };
  return {
    title: `Tax year ${formatTaxYear(books.taxYear)}`,
    subtitle: formatDateRange(year),
    sections: [
      overview,
      buildFigureSection(books, 'income', INCOME_FIGURES),
      buildFigureSection(books, 'expenses', listUsedDeductions(books)),
      buildComparisonSection(books),
      { ...buildQuarterSection(books), note: GUIDANCE_TEXT },
    ],
  };
}
