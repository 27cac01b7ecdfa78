import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { PrivacySection } from './PrivacySection';

export function PrivacyScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen variant="form" header={<ScreenHeader title="Your privacy" onBack={navigation.goBack} />}>
      <PrivacySection />
    </Screen>
  );
}
