import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useWorkspace } from '@/hooks/useWorkspace';

import { AccountSection } from './AccountSection';

export function AccountScreen() {
  const navigation = useAppNavigation();
  const { membership } = useWorkspace();
  return (
    <Screen variant="form" header={<ScreenHeader eyebrow={membership.settingName} title="Account" />}>
      <AccountSection
        extraRow={
          <ListRow
            title="Your privacy"
            leading={<IconTile icon="shield-checkmark" tone="lime" />}
            onPress={() => navigation.navigate('Privacy')}
          />
        }
      />
    </Screen>
  );
}
