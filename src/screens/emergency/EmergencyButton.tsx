import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { tones } from '@/styles/tokens';

export function EmergencyButton() {
  const navigation = useAppNavigation();
  const openScreen = () => navigation.navigate('Emergency');
  return useLayout().isPhone ? (
    <IconButton
      icon="medical"
      label="Emergency"
      color={tones.red.text}
      onPress={openScreen}
      style={styles.iconButton}
    />
  ) : (
    <Button label="Emergency" icon="medical" variant="dangerSoft" onPress={openScreen} />
  );
}

const styles = StyleSheet.create({
  iconButton: { backgroundColor: tones.red.fill },
});
