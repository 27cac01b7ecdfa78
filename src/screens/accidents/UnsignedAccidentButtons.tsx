import { FooterButton } from '@/components/layout/FooterButtons';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { deleteAccident } from '@/database/commands/accidents';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Accident } from '@/types/api';

export function UnsignedAccidentButtons({ accident: { id, childId, injury } }: { accident: Accident }) {
  const navigation = useAppNavigation();
  const { database } = useWorkspace();
  const remove = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${injury}”?`,
      message: 'Only delete a record that was made by mistake. The family may already have had the email.',
      confirmLabel: 'Delete record',
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.write((writer) => deleteAccident(writer, id));
      navigation.goBack();
    }
  });

  return (
    <>
      <FooterButton
        isCompact
        label="Edit"
        icon="create-outline"
        variant="outline"
        onPress={() => navigation.navigate('AccidentForm', { childId, accidentId: id })}
      />
      <FooterButton isCompact label="Delete" icon="trash-outline" variant="dangerSoft" onPress={remove.run} />
    </>
  );
}
