import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { usePane } from '@/components/layout/SplitView';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCount } from '@/domain/text/formatText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSyncState } from '@/hooks/useSyncState';
import { useWorkspace } from '@/hooks/useWorkspace';
import { sizes, spacing, tones, type Tone } from '@/styles/tokens';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  actionIcon: IconName;
  actionLabel: string;
  onPress: () => void;
}

function Banner({ tone, icon, message, actionIcon, actionLabel, onPress }: BannerProps) {
  const { text, fill } = tones[tone];
  const { gutter } = usePane();
  return (
    <View aria-live="polite" style={{ backgroundColor: fill }}>
      <Touchable
        aria-label={`${message}. ${actionLabel}`}
        onPress={onPress}
        style={[styles.banner, { paddingHorizontal: gutter }]}
      >
        <Icon name={icon} color={text} />
        <Text variant="label" color={text} style={styles.message}>
          {message}
        </Text>
        <Icon name={actionIcon} color={text} />
      </Touchable>
    </View>
  );
}

function ConnectionBanner() {
  const { syncScheduler } = useWorkspace();
  const isOnline = useSyncState((state) => state.isOnline);
  const hasFailed = useSyncState((state) => state.lastError !== null);
  const pendingCount = useSyncState((state) => state.pendingCount);
  if (isOnline && !hasFailed) {
    return null;
  }
  const cause = isOnline ? 'Can’t update just now' : 'Offline';
  return (
    <Banner
      tone="yellow"
      icon="cloud-offline"
      message={pendingCount > 0 ? `${cause} – ${formatCount(pendingCount, 'change')} waiting` : cause}
      actionIcon="refresh"
      actionLabel="Retry now"
      onPress={() => syncScheduler.requestRun()}
    />
  );
}

function RefusedChangesBanner() {
  const navigation = useAppNavigation();
  const refusedCount = useSyncState((state) => state.refusedCount);
  if (refusedCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="red"
      icon="alert-circle"
      message={formatCount(refusedCount, 'change needs a look', 'changes need a look')}
      actionIcon="chevron-forward"
      actionLabel="Review"
      onPress={() => navigation.navigate('RefusedChanges')}
    />
  );
}

function RestoreBanner() {
  const navigation = useAppNavigation();
  const offeredCount = useSyncState((state) => state.offeredCount);
  if (offeredCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="purple"
      icon="cloud-upload"
      message={formatCount(offeredCount, 'record needs uploading again', 'records need uploading again')}
      actionIcon="chevron-forward"
      actionLabel="Review"
      onPress={() => navigation.navigate('RestoredRecords')}
    />
  );
}

export function SyncBanner() {
  return (
    <>
      <ConnectionBanner />
      <RestoreBanner />
      <RefusedChangesBanner />
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  message: { flex: 1 },
});
