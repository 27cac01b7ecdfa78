import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SplitView } from '@/components/layout/SplitView';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';

import { SETTINGS_GROUPS, SETTINGS_SECTIONS, type SettingsSectionName } from './settingsSections';
import { SettingsSectionPane } from './SettingsSectionScreen';

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const { hasTwoPanes } = useLayout();
  const [selectedSection, setSelectedSection] = useState<SettingsSectionName>('details');

  function renderRow(section: SettingsSectionName) {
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
  }

  return (
    <SplitView
      list={
        <Screen header={<ScreenHeader title="Settings" />}>
          {SETTINGS_GROUPS.map(({ title, sections }) => (
            <Column key={title} gap={hasTwoPanes ? 'xs' : 'sm'}>
              <Text variant="eyebrow" role="heading">
                {title}
              </Text>
              {hasTwoPanes ? (
                <View>{sections.map(renderRow)}</View>
              ) : (
                <Card variant="list">
                  <DividedList>{sections.map(renderRow)}</DividedList>
                </Card>
              )}
            </Column>
          ))}
        </Screen>
      }
      detail={<SettingsSectionPane key={selectedSection} section={selectedSection} />}
    />
  );
}
