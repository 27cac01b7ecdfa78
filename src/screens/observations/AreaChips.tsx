import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/layout/Stack';
import { getAreaColors } from './areaColors';

export function AreaChips({ areaNames }: { areaNames: string[] }) {
  if (areaNames.length === 0) {
    return null;
  }
  return (
    <Row isWrapping style={styles.chips}>
      {areaNames.map((areaName) => (
        <Chip key={areaName} label={areaName} lineCount={2} tone={getAreaColors(areaName).tone} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flexShrink: 1 },
});
