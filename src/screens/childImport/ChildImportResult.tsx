import type { ReactNode } from 'react';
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
  return (
    <Screen variant="form" header={header} footer={<Button label="Done" size="large" onPress={navigation.goBack} />}>
      <Card>
        <EmptyState
          isCompact
          title={`${formatCount(counts.addedCount, 'child', 'children')} added`}
          message="They’ll be on Today on their booked days. Invite their families whenever you’re ready."
        />
      </Card>
      {counts.invalidCount > 0 && (
        <Notice
          variant="warning"
          title={`${formatCount(counts.invalidCount, 'row')} left out`}
          message="Fix your spreadsheet and import it again, or add them by hand."
        />
      )}
      <InvoiceNumberCard />
    </Screen>
  );
}
