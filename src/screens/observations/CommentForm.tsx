import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { addComment } from '@/database/commands/observations';
import { freeTextSchema } from '@/domain/validation/fieldSchemas';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useWorkspace } from '@/hooks/useWorkspace';
import { colors } from '@/styles/tokens';
import type { Observation } from '@/types/api';
import { useAuthorship } from './useAuthorship';

const commentSchema = z.object({ text: freeTextSchema });

export function CommentForm({ observation }: { observation: Observation }) {
  const { database } = useWorkspace();
  const getAuthorship = useAuthorship();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { text: '' },
    resolver: zodResolver(commentSchema),
  });
  const hasText = useWatch({ control, name: 'text' }).trim() !== '';
  useUnsavedChangesGuard(hasText);

  const submission = useAsyncAction(() =>
    handleSubmit(async ({ text }) => {
      await database.write((writer) => addComment(writer, observation, getAuthorship(), text));
      reset();
    })(),
  );

  return (
    <TextField
      control={control}
      name="text"
      label="Add a comment"
      isLabelHidden
      placeholder="Add a comment"
      multiline
      trailingButton={
        <IconButton
          icon="send"
          label="Send comment"
          color={colors.primary}
          isDisabled={!hasText}
          onPress={submission.run}
        />
      }
    />
  );
}
