import { Button } from '@/components/Button';
import { showToast } from '@/components/overlay/toast';
import { convertEditToCorrection } from '@/database/commands/accidents';
import { useAdapters } from '@/hooks/useAdapters';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Accident, ErrorBody } from '@/types/api';

/** Offers to keep an edit that reached the server after a signature. */
export function SignedAccidentResolution({ record, error }: { record: Accident; error: ErrorBody | null }) {
  const { database } = useWorkspace();
  const { clock } = useAdapters();
  const convert = useAsyncAction(async () => {
    await database.write((writer) => convertEditToCorrection(writer, record.id, clock.getNow()));
    showToast({ message: 'Correction added' });
  });
  return error?.code === 'record_signed' ? (
    <Button label="Add my changes as a correction" icon="add" size="large" onPress={convert.run} />
  ) : null;
}
