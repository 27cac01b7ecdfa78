import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardStyles } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Grid } from '@/components/layout/Grid';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ProgressChecksCard } from '@/screens/progressCheck/ProgressChecksCard';
import { RenewalsCard } from '@/screens/renewals/RenewalsCard';
import { HistoryGate } from '@/screens/sync/syncGates';
import { colors, spacing } from '@/styles/tokens';

import { ReportDialog } from './ReportDialog';
import { REPORT_KINDS, type ReportKind } from './reportKinds';

function ReportCard({ kind, onPress }: { kind: ReportKind; onPress: () => void }) {
  return (
    <Touchable
      aria-label={`${kind.title}, ${kind.description}`}
      onPress={onPress}
      style={[cardStyles.card, styles.card]}
    >
      <IconTile icon={kind.icon} tone={kind.tone} size={52} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{kind.title}</Text>
        <Text variant="caption" color={colors.textMuted}>
          {kind.description}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color={colors.textMuted} />
    </Touchable>
  );
}

export function ReportsScreen() {
  const [openKind, setOpenKind] = useState<ReportKind>();
  return (
    <Screen
      header={<ScreenHeader title="Reports" subtitle="PDFs for an inspection, or for a family" />}
      sidePanel={<RenewalsCard />}
    >
      <HistoryGate>
        <Grid minColumnWidth={280} maxColumnCount={2}>
          {REPORT_KINDS.map((kind) => (
            <ReportCard key={kind.title} kind={kind} onPress={() => setOpenKind(kind)} />
          ))}
        </Grid>
      </HistoryGate>
      <ProgressChecksCard />
      {openKind && <ReportDialog kind={openKind} onClose={() => setOpenKind(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', flexGrow: 1, gap: spacing.lg },
  text: { flex: 1, gap: 2 },
});
