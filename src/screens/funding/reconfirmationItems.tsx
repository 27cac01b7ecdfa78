import { listReconfirmationsDue } from '@/database/queries/funding';
import type { RecordReader } from '@/database/RecordReader';
import { formatDate } from '@/domain/time/formatDate';
import type { ActionItem, ActionItemContext } from '@/screens/today/actionItem';
import { ReconfirmationDialog } from './ReconfirmationDialog';

export async function listReconfirmationItems(
  reader: RecordReader,
  { today }: ActionItemContext,
): Promise<ActionItem[]> {
  const reconfirmations = await listReconfirmationsDue(reader, today);
  return reconfirmations.map(({ child, contract }) => {
    const reconfirmBy = contract.funding?.reconfirmBy ?? today;
    const isOverdue = reconfirmBy < today;
    return {
      key: contract.id,
      title: `${child.firstName}’s funding code`,
      subtitle: `${isOverdue ? 'Needed reconfirming by' : 'Reconfirm by'} ${formatDate(reconfirmBy)}`,
      icon: 'school',
      tone: isOverdue ? 'red' : 'lime',
      urgency: isOverdue ? 'overdue' : 'routine',
      renderDialog: (onClose) => (
        <ReconfirmationDialog child={child} contract={contract} reconfirmBy={reconfirmBy} onClose={onClose} />
      ),
    };
  });
}
