import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { showToast } from '@/components/overlay/toast';
import { saveExpense } from '@/database/commands/bookkeeping';
import { findLatestExpense } from '@/database/queries/bookEntries';
import {
  buildExpenseFormValues,
  createExpenseSchema,
  type ExpenseFormValues,
} from '@/domain/bookkeeping/bookkeepingSchemas';
import { HOUSEHOLD_CATEGORIES } from '@/domain/bookkeeping/expenseCategories';
import { formatPence } from '@/domain/money/pence';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useNow';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useWorkspace } from '@/hooks/useWorkspace';
import { usePhotoPicker } from '@/screens/photos/usePhotoPicker';
import type { ImageSource } from '@/services/device/adapters';
import { runResumablePick } from '@/services/photos/interruptedPick';
import type { Expense, ExpenseCategory, Id } from '@/types/api';
import { useRecordDeletion } from './useRecordDeletion';

export function useExpenseForm(expense: Expense | null, recoveredValues?: ExpenseFormValues) {
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const today = useToday();
  const picker = usePhotoPicker();
  const [loadedExpense] = useState(expense);
  const form = useForm({
    resolver: zodResolver(createExpenseSchema(today)),
    defaultValues: recoveredValues ?? buildExpenseFormValues(expense, today),
  });
  const { allowRemoval } = useUnsavedChangesGuard(form.formState.isDirty || recoveredValues !== undefined);

  function closeEditor() {
    allowRemoval();
    navigation.goBack();
  }

  function setPhotoId(photoId: Id | null) {
    form.setValue('photoId', photoId, { shouldDirty: true });
  }

  /** A household bill is rarely all business, so its share starts blank until one has been saved. */
  const selectCategory = useAsyncAction(async (category: ExpenseCategory) => {
    form.setValue('category', category, { shouldDirty: true, shouldValidate: true });
    if (!expense && !form.getFieldState('businessPercent').isDirty) {
      const isHousehold = HOUSEHOLD_CATEGORIES.includes(category);
      const latest = isHousehold
        ? await workspace.database.read((reader) => findLatestExpense(reader, category))
        : null;
      const defaultValue = isHousehold ? String(latest?.businessPercent ?? '') : '100';
      form.resetField('businessPercent', { defaultValue });
    }
  });

  const pickReceipt = useAsyncAction(async (source: ImageSource) => {
    const pendingPick = {
      ownerEntity: 'expense',
      expenseId: expense?.id,
      values: form.getValues(),
      maxCount: 1,
    } as const;
    const [photoId] = await runResumablePick(workspace, pendingPick, () => picker.pick(source, pendingPick.maxCount));
    if (photoId) {
      setPhotoId(photoId);
    }
  });

  const save = useAsyncAction(
    form.handleSubmit(async (fields) => {
      await workspace.database.write((writer) => saveExpense(writer, fields, loadedExpense));
      closeEditor();
      showToast({ message: `${formatPence(fields.amountPence)} expense saved` });
    }),
  );

  return {
    control: form.control,
    deniedSource: picker.deniedSource,
    selectCategory,
    pickReceipt,
    removeReceipt: () => setPhotoId(null),
    save,
    deletion: useRecordDeletion('expense', closeEditor),
  };
}

export type ExpenseForm = ReturnType<typeof useExpenseForm>;
