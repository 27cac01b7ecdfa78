import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { spacing } from '@/styles/tokens';

interface RoleChoicesProps {
  childminderSubtitle: string;
  onChooseChildminder: () => void;
  onChooseParent: () => void;
}

export function RoleChoices({ childminderSubtitle, onChooseChildminder, onChooseParent }: RoleChoicesProps) {
  return (
    <Card variant="list" style={styles.card}>
      <DividedList>
        <ListRow
          title="I’m a childminder"
          subtitle={childminderSubtitle}
          leading={<IconTile icon="home" tone="teal" size={42} />}
          onPress={onChooseChildminder}
        />
        <ListRow
          title="I’m a parent or carer"
          subtitle="Enter your invitation code"
          leading={<IconTile icon="heart" tone="purple" size={42} />}
          onPress={onChooseParent}
        />
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.lg },
});
