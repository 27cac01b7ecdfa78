import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { formatCount } from '@/domain/text/formatText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { InvoiceNumberCard } from '@/screens/settings/InvoiceNumberCard';

export interface ImportCounts {
  addedCount: number;
  invalidCount: number;
}

export function ChildImportResult({ header, counts }: { header: ReactNode; counts: ImportCounts }) {
  const navigation = useAppNavigation();
  const sidePanel = (
    <>
      {counts.invalidCount > 0 && (
        <Notice
          variant="warning"
          title={`${formatCount(counts.invalidCount, 'row')} left out`}
          message="Fix your spreadsheet and import it again, or add them by hand."
        />
      )}
      <InvoiceNumberCard />
    </>
  );
  return (
    <Screen
      header={header}
      sidePanel={sidePanel}
      footer={<Button label="Done" size="large" onPress={navigation.goBack} />}
    >
      <Card style={styles.card}>
        <EmptyState
          title={`${formatCount(counts.addedCount, 'child', 'children')} added`}
          message="They’ll be on Today on their booked days. Invite their families whenever you’re ready."
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
