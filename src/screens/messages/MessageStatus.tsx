import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatReadReceipt, type Participant } from '@/domain/message/thread';
import { toLocalTime } from '@/domain/time/londonTime';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline, useRecordSyncState } from '@/hooks/useSyncState';
import { useWorkspace } from '@/hooks/useWorkspace';
import { colors, sizes, spacing, type Color } from '@/styles/tokens';
import type { Message } from '@/types/api';

function StatusLine({ text, icon, color = colors.textMuted }: { text: string; icon: IconName; color?: Color }) {
  return (
    <Row gap="xs">
      <Text variant="caption" color={colors.textMuted} style={styles.text}>
        {text}
      </Text>
      <Icon name={icon} size={16} color={color} />
    </Row>
  );
}

function StatusButton({ label, icon, onPress }: { label: string; icon: IconName; onPress: () => void }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={16} color={colors.danger} />
      <Text variant="captionStrong" color={colors.danger} style={styles.text}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The delivery state of a message that the user sent. */
export function MessageStatus({ message, recipients }: { message: Message; recipients: readonly Participant[] }) {
  const { syncScheduler } = useWorkspace();
  const navigation = useAppNavigation();
  const syncState = useRecordSyncState(message.id);
  const isOnline = useIsOnline();
  const time = toLocalTime(message.sentAt);

  if (syncState === 'refused') {
    return (
      <StatusButton
        label="Not sent. See why"
        icon="alert-circle"
        onPress={() => navigation.navigate('RefusedChanges')}
      />
    );
  }
  if (message.sequence === undefined) {
    return syncState === 'failed' || !isOnline ? (
      <StatusButton label="Not sent yet. Tap to retry" icon="refresh" onPress={() => syncScheduler.requestRun()} />
    ) : (
      <StatusLine text={`${time} · Sending`} icon="time-outline" />
    );
  }
  const receipt = formatReadReceipt(message.sequence, recipients);
  return receipt ? (
    <StatusLine text={`${time} · ${receipt}`} icon="checkmark-done" color={colors.primary} />
  ) : (
    <StatusLine text={`${time} · Sent`} icon="checkmark" />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    marginVertical: -spacing.md,
    minHeight: sizes.touchTarget,
  },
});
