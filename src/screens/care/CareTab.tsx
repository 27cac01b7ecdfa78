import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/styles/tokens';
import type { Child } from '@/types/api';

import { CARE_SECTIONS } from './careSections';

export function CareTab({ child }: { child: Child }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {CARE_SECTIONS.map((Section, index) => (
        <Section key={index} child={child} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingBottom: spacing.xl },
});
