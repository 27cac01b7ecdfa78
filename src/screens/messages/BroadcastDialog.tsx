import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { ChoiceField } from '@/components/form/ChoiceField';
import { FormDialog } from '@/components/form/FormDialog';
import { TextField } from '@/components/form/TextField';
import { showToast } from '@/components/overlay/toast';
import { broadcastMessage } from '@/database/commands/messages';
import { listActiveChildren } from '@/database/queries/children';
import { getShortChildName } from '@/domain/child/childName';
import { broadcastSchema, type Broadcast } from '@/domain/message/broadcastSchema';
import { formatCount } from '@/domain/text/formatText';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Child } from '@/types/api';

import { useMessageOrigin } from './useMessageOrigin';

interface BroadcastDialogProps {
  /** Text to start from, such as an announcement that the user can edit. */
  initialText?: string;
  onClose: () => void;
}

function BroadcastForm({
  activeChildren,
  initialText = '',
  onClose,
}: BroadcastDialogProps & { activeChildren: Child[] }) {
  const { database } = useWorkspace();
  const getOrigin = useMessageOrigin();
  const form = useForm({
    resolver: zodResolver(broadcastSchema),
    defaultValues: { text: initialText, childIds: activeChildren.map((child) => child.id) },
  });

  async function sendBroadcast({ childIds, text }: Broadcast) {
    await database.write((writer) => broadcastMessage(writer, childIds, text, getOrigin()));
    showToast({ message: `Message added to ${formatCount(childIds.length, 'conversation')}` });
    onClose();
  }

  return (
    <FormDialog
      title="Message all families"
      subtitle="Each family gets its own copy. Other families never see their replies."
      width="wide"
      form={form}
      submitLabel="Send message"
      onSubmit={sendBroadcast}
      onClose={onClose}
    >
      <TextField control={form.control} name="text" label="Your message" multiline />
      <ChoiceField
        control={form.control}
        name="childIds"
        label="Send to the families of"
        variant="multiple"
        options={activeChildren.map((child) => ({ value: child.id, label: getShortChildName(child) }))}
      />
    </FormDialog>
  );
}

/** Writes one text to the threads of the chosen children. Every child who is not archived starts as chosen. */
export function BroadcastDialog(props: BroadcastDialogProps) {
  const activeChildren = useLiveQuery(listActiveChildren).data;
  return activeChildren ? <BroadcastForm activeChildren={activeChildren} {...props} /> : null;
}
