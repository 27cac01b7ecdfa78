import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Chip, type ChipProps } from '@/components/Chip';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { getInvitationState, type InvitationState } from '@/domain/invitation/invitationState';
import { formatDate } from '@/domain/time/formatDate';
import { toLocalDate } from '@/domain/time/londonTime';
import { useLayout } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';
import { useIsOnline } from '@/hooks/useSyncState';
import { colors, spacing } from '@/styles/tokens';
import type { Guardian } from '@/types/api';

import { useInvitationActions } from './useInvitationActions';

const AVATAR_SIZE = 44;

const STATE_CHIPS: Record<InvitationState, ChipProps> = {
  none: { label: 'Not invited', tone: 'grey', icon: 'remove-circle' },
  invited: { label: 'Invited', tone: 'yellow', icon: 'mail' },
  undelivered: { label: 'Not delivered', tone: 'red', icon: 'alert-circle' },
  expired: { label: 'Code ran out', tone: 'red', icon: 'time' },
  joined: { label: 'Joined', tone: 'teal', icon: 'checkmark-circle' },
};

function InvitationButtons({ guardian, state }: { guardian: Guardian; state: InvitationState }) {
  const { isPhone } = useLayout();
  const isOnline = useIsOnline();
  const { invitation, revocation } = useInvitationActions(guardian);
  const inviteLabel = state === 'none' ? 'Invite' : 'Resend';
  const revokeLabel = state === 'joined' ? 'Remove access' : 'Cancel';

  if (!isOnline) {
    const label = state === 'joined' ? 'Connect to change' : 'Connect to send';
    return (
      <Row style={isPhone && styles.phoneButtons}>
        <Chip label={label} tone="yellow" icon="cloud-offline" />
      </Row>
    );
  }
  return (
    <Row isWrapping style={isPhone && styles.phoneButtons}>
      {state !== 'none' && (
        <Button
          label={revokeLabel}
          aria-label={
            state === 'joined' ? `Remove access for ${guardian.name}` : `Cancel invitation to ${guardian.name}`
          }
          variant={isPhone ? 'outline' : 'muted'}
          isLoading={revocation.isRunning}
          onPress={revocation.run}
          style={styles.button}
        />
      )}
      {state !== 'joined' && (
        <Button
          label={inviteLabel}
          aria-label={state === 'none' ? `Invite ${guardian.name}` : `Resend invitation to ${guardian.name}`}
          icon="paper-plane"
          variant={state === 'invited' ? 'soft' : 'primary'}
          isLoading={invitation.isRunning}
          onPress={invitation.run}
          style={styles.button}
        />
      )}
    </Row>
  );
}

/** A guardian's access to the app, with the buttons that change it. detail says how they relate to the children. */
export function InvitationRow({ guardian, detail }: { guardian: Guardian; detail: string }) {
  const state = getInvitationState(guardian, useNow());
  return (
    <Row isWrapping justify="flex-end" style={styles.row}>
      <Row gap="md" align="flex-start" style={styles.person}>
        <Avatar id={guardian.id} name={guardian.name} size={AVATAR_SIZE} />
        <Column gap="xs" style={styles.text}>
          <Row isWrapping>
            <Text variant="label" style={styles.name}>
              {guardian.name}
            </Text>
            <Chip {...STATE_CHIPS[state]} />
          </Row>
          <Text variant="caption" color={colors.textMuted}>
            {[detail, guardian.email].filter(Boolean).join(' · ')}
            {state === 'invited' &&
              guardian.inviteExpiresAt !== undefined &&
              `\nCode works until ${formatDate(toLocalDate(guardian.inviteExpiresAt))}`}
            {state === 'undelivered' && '\nCheck this address in the child’s details, then send it again.'}
          </Text>
        </Column>
      </Row>
      <InvitationButtons guardian={guardian} state={state} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  person: { flexBasis: 280, flexGrow: 1, flexShrink: 1 },
  phoneButtons: { paddingLeft: AVATAR_SIZE + spacing.md, width: '100%' },
  button: { flexGrow: 1 },
  text: { flex: 1 },
  name: { flexShrink: 1 },
});
