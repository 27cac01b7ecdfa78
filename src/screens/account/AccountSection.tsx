import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useAuth } from '@/hooks/useAuth';
import { useIsOnline } from '@/hooks/useSyncState';
import { useWorkspace } from '@/hooks/useWorkspace';
import { colors } from '@/styles/tokens';

import { ChangePasswordDialog } from './ChangePasswordDialog';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { JoinSettingDialog } from './JoinSettingDialog';
import { MembershipsCard, ROLE_NAMES } from './MembershipsCard';
import { useSignOut } from './useSignOut';

function ProfileCard() {
  const { user, membership } = useWorkspace();
  const { session } = useAuth();
  // A renewed session carries newer names than the workspace was opened with.
  const { displayName, role } = session?.membership ?? membership;
  return (
    <Card variant="lead">
      <Row gap="lg">
        <Avatar id={user.id} name={displayName} size={64} />
        <View style={styles.profileText}>
          <Text variant="eyebrow">{ROLE_NAMES[role]}</Text>
          <Text variant="subheading">{displayName}</Text>
          <Text variant="bodySmall" color={colors.textMuted}>
            {user.email}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

/** The account cards of both roles. `extraRow` is a ListRow that joins the account's actions. */
export function AccountSection({ extraRow }: { extraRow?: ReactNode }) {
  const { session } = useAuth();
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  const [openDialog, setOpenDialog] = useState<'joinSetting' | 'changePassword' | 'deleteAccount' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      <ProfileCard />
      <MembershipsCard />
      <Card variant="list">
        <DividedList>
          <ListRow
            title="Join another setting"
            subtitle="With an invitation code"
            leading={<IconTile icon="mail-open" tone="purple" />}
            onPress={() => setOpenDialog('joinSetting')}
          />
          <ListRow
            title="Change password"
            leading={<IconTile icon="key" tone="yellow" />}
            onPress={() => setOpenDialog('changePassword')}
          />
          {extraRow}
          <ListRow
            title="Delete account"
            titleColor={colors.danger}
            leading={<IconTile icon="trash" tone="red" />}
            onPress={() => setOpenDialog('deleteAccount')}
          />
        </DividedList>
      </Card>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="outline"
        isLoading={signOut.isRunning}
        onPress={signOut.run}
      />
      {openDialog === 'joinSetting' && <JoinSettingDialog onClose={closeDialog} />}
      {openDialog === 'changePassword' && <ChangePasswordDialog onClose={closeDialog} />}
      {openDialog === 'deleteAccount' && session && (
        <DeleteAccountDialog session={session} isOnline={isOnline} onClose={closeDialog} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  profileText: { flex: 1, gap: 2 },
});
