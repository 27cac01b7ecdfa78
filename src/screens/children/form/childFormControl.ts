import type { Control } from 'react-hook-form';

import type { ChildFormOutput, ChildFormValues } from '@/domain/child/childForm';

export type ChildFormControl = Control<ChildFormValues, unknown, ChildFormOutput>;
