import { listRenewals } from '@/database/queries/renewals';
import type { RecordReader } from '@/database/RecordReader';
import { formatRenewalDate, getRenewalState } from '@/domain/renewal/renewal';
import type { ActionItem, ActionItemContext } from '@/screens/today/actionItem';

import { RenewalDialog } from './RenewalDialog';
import { RENEWAL_ICONS } from './renewalIcons';

export async function listRenewalItems(reader: RecordReader, { today }: ActionItemContext): Promise<ActionItem[]> {
  return (await listRenewals(reader))
    .filter((renewal) => getRenewalState(renewal, today) !== 'current')
    .map((renewal) => ({
      key: renewal.id,
      title: `Renew: ${renewal.name}`,
      subtitle: formatRenewalDate(renewal, today),
      ...RENEWAL_ICONS[getRenewalState(renewal, today)],
      urgency: getRenewalState(renewal, today) === 'overdue' ? 'overdue' : 'routine',
      renderDialog: (onClose) => <RenewalDialog renewal={renewal} onClose={onClose} />,
    }));
}
