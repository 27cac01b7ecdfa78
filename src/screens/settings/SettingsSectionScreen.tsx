import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ScreenProps } from '@/navigation/routes';

import { SETTINGS_SECTIONS, type SettingsSection, type SettingsSectionName } from './settingsSections';

export function SettingsSectionPane({ section, onBack }: { section: SettingsSectionName; onBack?: () => void }) {
  const { title, isList, component: Content }: SettingsSection = SETTINGS_SECTIONS[section];
  return (
    <Screen variant={isList ? 'fixed' : 'form'} header={<ScreenHeader title={title} onBack={onBack} />}>
      <Content />
    </Screen>
  );
}

export function SettingsSectionScreen({ route }: ScreenProps<{ section: SettingsSectionName }>) {
  const navigation = useAppNavigation();
  return <SettingsSectionPane section={route.params.section} onBack={navigation.goBack} />;
}
