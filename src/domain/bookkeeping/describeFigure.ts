import { formatPence } from '@/domain/money/pence';
import { describeMileageRates, formatMiles } from '@/domain/tax/mileage';
import { TAX_RULES } from '@/domain/tax/taxRules';
import { getTaxYearRange } from '@/domain/tax/taxYear';
import { formatCount } from '@/domain/text/formatText';
import { formatDate } from '@/domain/time/formatDate';
import type { ExpenseCategory } from '@/types/api';
import type { Books } from './books';
import { EXPENSE_CATEGORY_LABELS } from './expenseCategories';
import {
  getAgreementPercent,
  getFigurePence,
  INCOME_SOURCES,
  sumExpenses,
  sumIncomePence,
  sumMilesHundredths,
  type Figure,
  type FigureScope,
} from './figures';

export const GUIDANCE_TEXT = `These figures are guidance, from HMRC’s rules as of ${formatDate(TAX_RULES.checkedOn, 'monthYear')}. Wellies keeps your records and files nothing with HMRC.`;

export const FIGURE_LABELS: Record<Figure, string> = {
  ...EXPENSE_CATEGORY_LABELS,
  families: 'From families',
  council: 'Council funding',
  otherIncome: 'Other income',
  wearAndTear: 'Wear and tear',
  mileage: 'Mileage',
  income: 'Income',
  expenses: 'Expenses',
  profit: 'Profit',
};

function describeCategory(books: Books, category: ExpenseCategory, { range, method }: Required<FigureScope>): string {
  const spentAmount = formatPence(sumExpenses(books, category, range).amountPence);
  const percent = method === 'agreement' ? getAgreementPercent(books, category) : null;
  if (percent === null) {
    return `The business share of ${spentAmount} spent.`;
  }
  return category === 'furnishings'
    ? `Wear and tear is claimed in place of the ${spentAmount} spent.`
    : `${percent}% of ${spentAmount}, for ${formatCount(books.weeklyHours, 'hour')} a week.`;
}

/** Returns a sentence that says how getFigurePence arrives at figure. */
export function describeFigure(books: Books, figure: Figure, scope: FigureScope = {}): string {
  const { range = getTaxYearRange(books.taxYear), method = books.method } = scope;
  const formatFigure = (part: Figure) => formatPence(getFigurePence(books, part, scope));

  switch (figure) {
    case 'profit':
      return `${formatFigure('income')} of income, less ${formatFigure('expenses')} of expenses.`;
    case 'expenses':
      return method === 'agreement'
        ? `Your share of what you spent, with ${formatFigure('mileage')} for mileage and ${formatFigure('wearAndTear')} for wear and tear.`
        : `The business share of what you spent, with ${formatFigure('mileage')} for mileage.`;
    case 'income':
    case 'families':
      return 'Payments count on the day you received them, and refunds on the day you made them.';
    case 'council':
    case 'otherIncome':
      return 'Payments count on the day you received them.';
    case 'wearAndTear': {
      const incomeAmount = formatPence(sumIncomePence(books, INCOME_SOURCES.wearAndTear, range));
      return method === 'agreement'
        ? `${TAX_RULES.wearAndTearPercent}% of ${incomeAmount} childminding income, funding included.`
        : 'There is no allowance for wear and tear when you claim actual costs.';
    }
    case 'mileage':
      return `${formatMiles(sumMilesHundredths(books, range))}, at ${describeMileageRates(books.taxYear)}.`;
    default:
      return describeCategory(books, figure, { range, method });
  }
}

/** Returns why books.method applies. */
export function describeMethod({ isInMakingTaxDigital, method }: Books): string {
  if (isInMakingTaxDigital) {
    return 'You’re in Making Tax Digital this year, so the agreement has ended and you claim actual costs.';
  }
  return method === 'agreement'
    ? 'Your recorded income doesn’t put you in Making Tax Digital this year, so you can use HMRC’s agreement for childminders.'
    : 'You’ve chosen actual costs this year, though HMRC’s agreement for childminders is still open to you.';
}
