import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { colors } from '@/styles/tokens';

export function EmergencyButton() {
  const navigation = useAppNavigation();
  const openScreen = () => navigation.navigate('Emergency');
  return useLayout().isPhone ? (
    <IconButton icon="medical" label="Emergency" variant="filled" color={colors.danger} onPress={openScreen} />
  ) : (
    <Button label="Emergency" icon="medical" variant="dangerSoft" onPress={openScreen} />
  );
}
