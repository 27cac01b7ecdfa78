import { ActionTile } from '@/components/ActionTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function ObservationTile() {
  const navigation = useAppNavigation();
  return (
    <ActionTile
      label="Observation"
      icon="camera"
      color="pink"
      onPress={() => navigation.navigate('ObservationEditor', {})}
    />
  );
}
