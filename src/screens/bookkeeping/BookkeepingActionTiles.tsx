import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionTile } from '@/components/ActionTile';
import { Row } from '@/components/layout/Stack';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { JourneyDialog } from './JourneyDialog';
import { OtherIncomeDialog } from './OtherIncomeDialog';

export function BookkeepingActionTiles() {
  const navigation = useAppNavigation();
  const [dialog, setDialog] = useState<'journey' | 'otherIncome' | null>(null);
  const closeDialog = () => setDialog(null);
  const tiles: ComponentProps<typeof ActionTile>[] = [
    { label: 'Expense', icon: 'cart', color: 'pink', onPress: () => navigation.navigate('ExpenseEditor', {}) },
    { label: 'Mileage', icon: 'car', color: 'lime', onPress: () => setDialog('journey') },
    { label: 'Other income', icon: 'cash', color: 'yellow', onPress: () => setDialog('otherIncome') },
    { label: 'Funding', icon: 'school', color: 'purple', onPress: () => navigation.navigate('Funding', {}) },
    {
      label: 'Bank statement',
      icon: 'git-compare',
      color: 'teal',
      onPress: () => navigation.navigate('StatementImport'),
    },
  ];

  return (
    <Row align="stretch" isWrapping>
      {tiles.map((tile) => (
        <View key={tile.label} style={styles.tile}>
          <ActionTile {...tile} />
        </View>
      ))}
      {dialog === 'journey' && <JourneyDialog onClose={closeDialog} />}
      {dialog === 'otherIncome' && <OtherIncomeDialog onClose={closeDialog} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: 96 },
});
