import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { useRecordSyncState } from '@/hooks/useSyncState';
import { colors, tones } from '@/styles/tokens';
import type { Id } from '@/types/api';

const MARKS = {
  pending: { icon: 'cloud-upload-outline', color: colors.textMuted, label: 'Waiting to upload' },
  failed: { icon: 'refresh', color: tones.yellow.text, label: 'Not uploaded yet, retrying' },
  refused: { icon: 'alert-circle', color: tones.red.text, label: 'Not accepted, needs a look' },
} as const;

/** Marks a record that the server does not have yet. It is not a control, so it can sit inside one; SyncBanner acts. */
export function SyncMark({ recordId }: { recordId: Id | undefined }) {
  const syncState = useRecordSyncState(recordId);
  if (syncState === 'synced') {
    return null;
  }
  const { icon, color, label } = MARKS[syncState];
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} size={18} color={color} />
    </View>
  );
}
