import type { UseFormReturn } from 'react-hook-form';
import type { ContractFormValues, ContractTerms } from '@/domain/contract/contractForm';

export type ContractForm = UseFormReturn<ContractFormValues, unknown, ContractTerms>;
