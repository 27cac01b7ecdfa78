import { PAYMENT_METHOD_LABELS } from '@/domain/payment/paymentMethods';
import type {
  CouncilPayment,
  Expense,
  ExpenseCategory,
  Id,
  Journey,
  LocalDate,
  OtherIncome,
  PaymentMethod,
  Pence,
} from '@/types/api';
import { FIGURE_LABELS } from './describeFigure';
import { EXPENSE_CATEGORY_LABELS } from './expenseCategories';
import type { Figure } from './figures';

/** Money that a family paid for an invoice, or was paid back. */
export interface FamilyTransfer {
  id: Id;
  date: LocalDate;
  invoiceId: Id;
  invoiceNumber: string;
  childName: string;
  /** Undefined for a refund. */
  method?: PaymentMethod;
  /** Positive for a refund too. */
  amountPence: Pence;
}

/** One record behind a figure. */
export type BookEntry =
  | { kind: 'payment' | 'refund'; record: FamilyTransfer }
  | { kind: 'councilPayment'; record: CouncilPayment }
  | { kind: 'otherIncome'; record: OtherIncome }
  | { kind: 'expense'; record: Expense }
  | { kind: 'journey'; record: Journey };

interface EntryDescription {
  /** The figure that the entry adds to. */
  figure: Extract<Figure, 'families' | 'council' | 'otherIncome' | 'mileage' | ExpenseCategory>;
  title: string;
  details: string[];
}

export function describeEntry({ kind, record }: BookEntry): EntryDescription {
  switch (kind) {
    case 'payment':
    case 'refund':
      return {
        figure: 'families',
        title: kind === 'refund' ? `Refund for ${record.childName}` : record.childName,
        details: record.method ? [record.invoiceNumber, PAYMENT_METHOD_LABELS[record.method]] : [record.invoiceNumber],
      };
    case 'councilPayment':
      return { figure: 'council', title: FIGURE_LABELS.council, details: record.reference ? [record.reference] : [] };
    case 'otherIncome':
      return { figure: 'otherIncome', title: record.description, details: [] };
    case 'expense':
      return {
        figure: record.category,
        title: record.description || EXPENSE_CATEGORY_LABELS[record.category],
        details: record.businessPercent < 100 ? [`${record.businessPercent}% business`] : [],
      };
    case 'journey':
      return { figure: 'mileage', title: record.name, details: [] };
  }
}
