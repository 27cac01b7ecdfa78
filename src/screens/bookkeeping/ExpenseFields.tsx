import { useController } from 'react-hook-form';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/ChoiceChips';
import { DateField } from '@/components/form/DateField';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FieldRow } from '@/components/form/FieldRow';
import { Select } from '@/components/form/SelectField';
import { MoneyField, TextField } from '@/components/form/TextField';
import { useScrollOnFocus } from '@/components/layout/ScrollArea';
import { Column } from '@/components/layout/Stack';
import { EXPENSE_CATEGORIES, EXPENSE_CATEGORY_LABELS } from '@/domain/bookkeeping/expenseCategories';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useNow';
import type { ExpenseCategory } from '@/types/api';
import { FIGURE_ICONS } from './figureStyles';
import type { ExpenseForm } from './useExpenseForm';

const CATEGORY_OPTIONS = EXPENSE_CATEGORIES.map((category) => ({
  value: category,
  label: EXPENSE_CATEGORY_LABELS[category],
  icon: FIGURE_ICONS[category].icon,
}));

const DEFAULT_SHARE_HINT = 'Leave it at 100% if it was only for childminding.';
const BILL_SHARE_HINT =
  'Enter the whole bill above, and your own estimate here. The childminder agreement uses your hours instead.';
const SHARE_HINTS: Record<string, string> = {
  heating: BILL_SHARE_HINT,
  housing: BILL_SHARE_HINT,
  furnishings: 'Your own estimate. The childminder agreement gives wear and tear instead.',
};

export function ExpenseFields({ form: { control, selectCategory } }: { form: ExpenseForm }) {
  const { isPhone } = useLayout();
  const today = useToday();
  const { field: categoryField, fieldState } = useController({ control, name: 'category' });
  const categoryRef = useScrollOnFocus(categoryField.ref);
  const frameProps = { ref: categoryRef, label: 'Category', errorMessage: fieldState.error?.message };
  const categoryProps = {
    options: CATEGORY_OPTIONS,
    value: categoryField.value as ExpenseCategory,
    onChange: selectCategory.run,
  };

  return (
    <Card>
      <Column>
        <FieldRow>
          <MoneyField control={control} name="amountPence" label="Amount paid" />
          <DateField control={control} name="date" label="Date paid" maxDate={today} />
        </FieldRow>
        <TextField
          control={control}
          name="description"
          label="What was it? (optional)"
          placeholder="Fruit and milk, poster paints…"
        />
        {isPhone ? (
          <Select {...frameProps} {...categoryProps} placeholder="Choose a category" />
        ) : (
          <FieldFrame {...frameProps}>
            <ChoiceChips label={frameProps.label} {...categoryProps} />
          </FieldFrame>
        )}
        <TextField
          control={control}
          name="businessPercent"
          label="Business share"
          suffix="%"
          inputMode="numeric"
          selectTextOnFocus
          hint={SHARE_HINTS[categoryField.value] ?? DEFAULT_SHARE_HINT}
        />
      </Column>
    </Card>
  );
}
