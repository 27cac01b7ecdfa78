import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function AccountScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen variant="form" header={<ScreenHeader title="Account" />}>
      <Card variant="list">
        <ListRow
          title="Your privacy"
          subtitle="What is stored, and who sees it"
          leading={<IconTile icon="shield-checkmark" tone="lime" />}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
    </Screen>
  );
}
