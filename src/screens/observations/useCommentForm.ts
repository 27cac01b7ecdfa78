import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { freeTextSchema } from '@/domain/validation/fieldSchemas';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';

const commentSchema = z.object({ text: freeTextSchema });

export type CommentFormState = ReturnType<typeof useCommentForm>;

export function useCommentForm() {
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { text: '' },
    resolver: zodResolver(commentSchema),
  });
  const hasText = useWatch({ control, name: 'text' }).trim() !== '';
  useUnsavedChangesGuard(hasText);
  return { control, handleSubmit, reset, hasText };
}
