import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { DividedList } from '@/components/DividedList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { RunItem } from '@/domain/billing/billingRun';
import { getChildName } from '@/domain/child/childName';
import { formatPence } from '@/domain/money/pence';
import { formatCount } from '@/domain/text/formatText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import { colors } from '@/styles/tokens';
import { sumTotals, type Batch, type SendResult } from './useBillingRun';

function ResultRow({ item: { child, fields }, result }: { item: RunItem; result: SendResult | undefined }) {
  const navigation = useAppNavigation();
  const rowProps = { title: getChildName(child), leading: <ChildAvatar child={child} size={44} /> };
  const total = formatPence(fields.totalPence);
  if (!result) {
    return <ListRow {...rowProps} subtitle={total} trailing={<Chip label="Waiting" tone="grey" icon="hourglass" />} />;
  }
  if (result.kind === 'failed') {
    return (
      <ListRow
        {...rowProps}
        subtitle={result.message}
        trailing={<Chip label="Not sent" tone="red" icon="alert-circle" />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={`${result.number} · ${total}`}
      trailing={<Chip label="Sent" tone="teal" icon="checkmark-circle" />}
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: result.invoiceId })}
    />
  );
}

export function BatchResults({ batch: { items, results }, onReview }: { batch: Batch; onReview: () => void }) {
  const navigation = useAppNavigation();
  const isFinished = results.length === items.length;
  const sentItems = items.filter((_, index) => results[index]?.kind === 'sent');
  const failedCount = results.length - sentItems.length;
  const outcome =
    failedCount > 0
      ? `${sentItems.length} sent, ${failedCount} not sent`
      : `${formatCount(items.length, 'invoice')} sent`;

  return (
    <Screen
      variant="form"
      header={<ScreenHeader eyebrow="Invoices" title="Bill everyone" onBack={navigation.goBack} />}
      footer={
        isFinished &&
        (failedCount > 0 ? (
          <Button label="Review and try again" size="large" onPress={onReview} />
        ) : (
          <Button label="Done" icon="checkmark" size="large" onPress={navigation.goBack} />
        ))
      }
    >
      <Card variant="lead" eyebrow="Billed">
        <Text variant="display">{formatPence(sumTotals(sentItems))}</Text>
        <ProgressBar label="Sending invoices" progress={sentItems.length / items.length} />
        <Text variant="labelMedium" color={colors.textMuted} aria-live="polite">
          {isFinished ? outcome : `Sending ${results.length + 1} of ${items.length}…`}
        </Text>
      </Card>
      <Card variant="list">
        <DividedList>
          {items.map((item, index) => (
            <ResultRow key={item.child.id} item={item} result={results[index]} />
          ))}
        </DividedList>
      </Card>
    </Screen>
  );
}
