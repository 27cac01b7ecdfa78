import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { addComment } from '@/database/commands/observations';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import { colors } from '@/styles/tokens';
import type { Observation } from '@/types/api';
import { useAuthorship } from './useAuthorship';
import type { CommentFormState } from './useCommentForm';

export function CommentForm({ observation, form }: { observation: Observation; form: CommentFormState }) {
  const { database } = useWorkspace();
  const getAuthorship = useAuthorship();
  const { control, handleSubmit, reset, hasText } = form;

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
