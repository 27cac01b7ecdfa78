import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { showToast } from '@/components/overlay/toast';
import { changeContract, correctContract, createContract } from '@/database/commands/contracts';
import type { RecordWriter } from '@/database/RecordWriter';
import { ADJUSTMENT_MONTH_COUNT } from '@/domain/billing/ledger';
import { contractFormSchema, toContractFormValues, type ContractTerms } from '@/domain/contract/contractForm';
import {
  ContractDateError,
  getDefaultTerms,
  getFollowingTerms,
  toContractTerms,
} from '@/domain/contract/contractTerms';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useNow';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Child, Contract, LocalDate, Pence } from '@/types/api';

export interface ContractFormData {
  child: Child;
  defaultRatePence: Pence;
  /** Null for the child's first contract. */
  contract: Contract | null;
  /** True if the form starts the contract that follows contract, and false if it corrects contract. */
  isChange: boolean;
}

function getInitialTerms(
  { child, defaultRatePence, contract, isChange }: ContractFormData,
  today: LocalDate,
): ContractTerms {
  if (!contract) {
    return getDefaultTerms(child, defaultRatePence, today);
  }
  return isChange ? getFollowingTerms(contract, today) : toContractTerms(contract);
}

function saveTerms(
  writer: RecordWriter,
  { child, contract, isChange }: ContractFormData,
  terms: ContractTerms,
): Promise<Contract> {
  if (!contract) {
    return createContract(writer, child.id, terms);
  }
  return isChange ? changeContract(writer, contract.id, terms) : correctContract(writer, contract, terms);
}

export function useContractForm(data: ContractFormData) {
  const navigation = useAppNavigation();
  const { database } = useWorkspace();
  const today = useToday();
  const form = useForm({
    defaultValues: toContractFormValues(getInitialTerms(data, today)),
    resolver: zodResolver(contractFormSchema),
  });
  const { allowRemoval } = useUnsavedChangesGuard(form.formState.isDirty);
  const { firstName } = data.child;

  function leaveForm(message: string) {
    allowRemoval();
    showToast({ message });
    navigation.goBack();
  }

  const saving = useAsyncAction(async (terms: ContractTerms) => {
    try {
      await database.write((writer: RecordWriter) => saveTerms(writer, data, terms));
      leaveForm(`${firstName}’s contract saved`);
    } catch (error) {
      if (!(error instanceof ContractDateError)) {
        throw error;
      }
      form.setError(error.field, { message: error.message }, { shouldFocus: true });
    }
  });

  const deleting = useAsyncAction(async ({ id }: Contract) => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${firstName}’s contract?`,
      message: `Its days will be billed from the register instead, and whatever it charged in the last ${ADJUSTMENT_MONTH_COUNT} months will be credited. If ${firstName} is leaving, set a last day instead.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.write((writer: RecordWriter) => writer.delete('contract', id));
      leaveForm('Contract deleted');
    }
  });

  return { form, isSaving: saving.isRunning, submit: form.handleSubmit(saving.run), remove: deleting.run };
}
