import { useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { FieldRow } from '@/components/form/FieldRow';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton } from '@/components/Skeleton';
import { findExpense } from '@/database/queries/bookEntries';
import { describeEntry } from '@/domain/bookkeeping/bookEntry';
import { expenseShareSchema, type ExpenseFormValues } from '@/domain/bookkeeping/bookkeepingSchemas';
import { getPercentOf } from '@/domain/bookkeeping/figures';
import { formatPence } from '@/domain/money/pence';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { ScreenProps } from '@/navigation/routes';
import type { Expense, Id } from '@/types/api';
import { ExpenseFields } from './ExpenseFields';
import { LeadAmount } from './LeadAmount';
import { ReceiptCard } from './ReceiptCard';
import { useExpenseForm, type ExpenseForm } from './useExpenseForm';

interface ExpenseEditorParams {
  /** Undefined for a new expense. */
  expenseId?: Id;
  /** The form as it was when Android destroyed the app with the camera open. */
  recoveredValues?: ExpenseFormValues;
}

function BusinessShareCard({ form: { control } }: { form: ExpenseForm }) {
  const { data: share } = expenseShareSchema.safeParse(useWatch({ control }));
  return (
    <Card variant="lead" eyebrow="For the business">
      <LeadAmount amount={formatPence(share ? getPercentOf(share.amountPence, share.businessPercent) : 0)} />
    </Card>
  );
}

function ExpenseEditor({ expense, recoveredValues }: { expense: Expense | null; recoveredValues?: ExpenseFormValues }) {
  const navigation = useAppNavigation();
  const { isPhone } = useLayout();
  const form = useExpenseForm(expense, recoveredValues);
  const deleteButton = expense && (
    <IconButton
      icon="trash-outline"
      label="Delete this expense"
      onPress={() => form.deletion.run(expense.id, describeEntry({ kind: 'expense', record: expense }).title)}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          eyebrow="Accounts"
          title={expense ? 'Edit expense' : 'New expense'}
          actions={deleteButton}
          onBack={navigation.goBack}
        />
      }
      sidePanel={
        <FieldRow minFieldWidth={300}>
          {!isPhone && <BusinessShareCard form={form} />}
          <ReceiptCard form={form} />
        </FieldRow>
      }
      footer={
        <Button
          label="Save expense"
          size="large"
          isLoading={form.save.isRunning}
          isDisabled={form.pickReceipt.isRunning}
          onPress={form.save.run}
        />
      }
    >
      <ExpenseFields form={form} />
    </Screen>
  );
}

export function ExpenseEditorScreen({ route }: ScreenProps<ExpenseEditorParams>) {
  const { expenseId = null, recoveredValues } = route.params;
  const navigation = useAppNavigation();
  const { data: expense, error, retry } = useLiveQuery(findExpense, expenseId);

  if (expenseId === null || expense) {
    return <ExpenseEditor expense={expense ?? null} recoveredValues={recoveredValues} />;
  }
  return (
    <Screen header={<ScreenHeader eyebrow="Accounts" title="Edit expense" onBack={navigation.goBack} />}>
      {expense === null && <EmptyState title="This expense has been deleted" />}
      {expense === undefined && <QueryFallback error={error} onRetry={retry} skeleton={<Skeleton height={420} />} />}
    </Screen>
  );
}
