import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Grid } from '@/components/layout/Grid';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { partitionRegister, type RegisterEntry } from '@/domain/attendance/register';
import { useLayout } from '@/hooks/useLayout';
import { colors, radii, spacing } from '@/styles/tokens';
import type { LocalDate } from '@/types/api';

import { RegisterCard } from './RegisterCard';
import { useRegisterActions } from './useRegisterActions';

const MIN_CARD_WIDTH = 200;

export function RegisterGrid({ entries, today }: { entries: readonly RegisterEntry[]; today: LocalDate }) {
  const { isPhone } = useLayout();
  const { dialog, openCheckInOrOut, openChildPicker, openMenu } = useRegisterActions();
  const { hasBookings, displayedEntries, otherEntries } = partitionRegister(entries);

  return (
    <>
      <SectionHeader
        title={hasBookings ? 'Booked today' : 'Nobody’s booked today'}
        hint={isPhone ? 'Tap to check in or out' : 'Tap a child to check in or out'}
      />
      <Grid minColumnWidth={MIN_CARD_WIDTH} maxColumnCount={isPhone ? 1 : undefined} gap={isPhone ? 'sm' : 'lg'}>
        {displayedEntries.map((entry) => (
          <RegisterCard
            key={entry.child.id}
            entry={entry}
            today={today}
            onPress={openCheckInOrOut}
            onOpenMenu={openMenu}
          />
        ))}
        {otherEntries.length > 0 && (
          <Touchable
            aria-label="Check in another child"
            onPress={() => openChildPicker(otherEntries)}
            style={[styles.addCard, isPhone ? styles.addRow : styles.addTile]}
          >
            <Icon name="add-circle" size={isPhone ? 24 : 36} color={colors.primary} />
            <Text variant="label" color={colors.primary} align="center" style={styles.addLabel}>
              Check in another child
            </Text>
          </Touchable>
        )}
      </Grid>
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({
  addCard: {
    alignItems: 'center',
    borderColor: colors.header,
    borderRadius: radii.card,
    borderStyle: 'dashed',
    borderWidth: 2,
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    padding: spacing.md,
  },
  addLabel: { flexShrink: 1 },
  addRow: { flexDirection: 'row', minHeight: 56 },
  addTile: { minHeight: 120 },
});
