import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { PagedList } from '@/components/layout/PagedList';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { SectionHeader } from '@/components/SectionHeader';
import { listChildAttendance } from '@/database/queries/attendance';
import { formatDate } from '@/domain/time/formatDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { spacing } from '@/styles/tokens';
import type { Attendance, Child } from '@/types/api';

import { AttendanceRow } from './AttendanceRow';
import { VisitFormDialog } from './VisitFormDialog';

function formatMonth(record: Attendance | undefined): string | undefined {
  return record && formatDate(record.date, 'monthYear');
}

export function AttendanceTab({ child }: { child: Child }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { data: records, error, retry, loadMore } = usePagedQuery(listChildAttendance, child.id);
  const [editor, setEditor] = useState<{ record?: Attendance }>();
  const addButton = <Button label="Add attendance" icon="add" onPress={() => setEditor({})} />;

  async function openRecord(record: Attendance) {
    if (!record.invoiceId) {
      return setEditor({ record });
    }
    const isInvoiceRequested = await requestConfirmation({
      title: 'This visit is locked',
      message: `${formatDate(record.date)} is on an invoice that you’ve sent. To change it, void that invoice first.`,
      confirmLabel: 'View invoice',
      cancelLabel: 'Close',
    });
    if (isInvoiceRequested) {
      navigation.navigate('InvoiceDetail', { invoiceId: record.invoiceId });
    }
  }

  function renderRecord(record: Attendance, index: number) {
    const month = formatDate(record.date, 'monthYear');
    const startsMonth = index > 0 && month !== formatMonth(records?.[index - 1]);
    return (
      <View>
        {startsMonth && (
          <View style={styles.monthHeader}>
            <SectionHeader title={month} />
          </View>
        )}
        <AttendanceRow record={record} today={today} onPress={() => openRecord(record)} />
      </View>
    );
  }

  if (error) {
    return <ErrorState onRetry={retry} />;
  }
  const firstMonth = formatMonth(records?.[0]);
  return (
    <>
      <PagedList
        items={records}
        getKey={(record) => record.id}
        renderItem={renderRecord}
        onEndReached={loadMore}
        header={firstMonth === undefined ? undefined : <SectionHeader title={firstMonth} action={addButton} />}
        emptyState={
          <EmptyState
            isCompact
            title="No attendance yet"
            message={`Check ${child.firstName} in from Today, or add a day that’s already happened.`}
          >
            {addButton}
          </EmptyState>
        }
      />
      {editor && <VisitFormDialog child={child} record={editor.record} onClose={() => setEditor(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  monthHeader: { paddingBottom: spacing.md, paddingTop: spacing.lg },
});
