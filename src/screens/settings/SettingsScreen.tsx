import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SplitView } from '@/components/layout/SplitView';
import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';

import { SETTINGS_SECTIONS, type SettingsSectionName } from './settingsSections';
import { SettingsSectionPane } from './SettingsSectionScreen';

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const { hasTwoPanes } = useLayout();
  const [selectedSection, setSelectedSection] = useState<SettingsSectionName>('details');

  const rows = (Object.keys(SETTINGS_SECTIONS) as SettingsSectionName[]).map((section) => {
    const { title, subtitle, icon, tone } = SETTINGS_SECTIONS[section];
    return (
      <ListRow
        key={section}
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={icon} tone={tone} />}
        isSelected={hasTwoPanes ? section === selectedSection : undefined}
        onPress={() =>
          hasTwoPanes ? setSelectedSection(section) : navigation.navigate('SettingsSection', { section })
        }
      />
    );
  });

  return (
    <SplitView
      list={
        <Screen header={<ScreenHeader title="Settings" />}>
          {hasTwoPanes ? (
            <View>{rows}</View>
          ) : (
            <Card variant="list">
              <DividedList>{rows}</DividedList>
            </Card>
          )}
        </Screen>
      }
      detail={<SettingsSectionPane key={selectedSection} section={selectedSection} />}
    />
  );
}
