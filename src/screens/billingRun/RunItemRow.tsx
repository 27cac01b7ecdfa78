import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ToggleRow } from '@/components/form/ToggleField';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { RunItem } from '@/domain/billing/billingRun';
import { getChildName } from '@/domain/child/childName';
import { summarizeLines } from '@/domain/invoice/invoiceLines';
import { formatPence } from '@/domain/money/pence';
import { formatDate, formatDateRange } from '@/domain/time/formatDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import { colors, radii, spacing, tones } from '@/styles/tokens';
import type { BillingRunState } from './useBillingRun';

interface RunItemRowProps {
  item: RunItem;
  run: BillingRunState;
}

function WarningRow({
  message,
  needsReview = false,
  action,
}: {
  message: string;
  needsReview?: boolean;
  action?: ReactNode;
}) {
  const tone = needsReview ? tones.red : tones.yellow;
  return (
    <Row style={[styles.warning, { backgroundColor: tone.fill }]}>
      <Icon name="warning" size={16} color={tone.text} />
      <Text variant="caption" color={tone.text} style={styles.fill}>
        {message}
      </Text>
      {action}
    </Row>
  );
}

function DraftRow({ item, run }: RunItemRowProps) {
  const navigation = useAppNavigation();
  const { isPhone } = useLayout();
  const { child, fields, savedDraft } = item;
  const period = { start: fields.periodStart, end: fields.periodEnd };
  const periodText = period.start === run.period?.start ? '' : `${formatDateRange(period)} · `;

  return (
    <Row gap={isPhone ? 'sm' : 'md'}>
      <View style={styles.fill}>
        <ToggleRow
          role="checkbox"
          label={getChildName(child)}
          description={periodText + summarizeLines(fields.lines)}
          leading={!isPhone && <ChildAvatar child={child} size={44} />}
          value={run.isSelected(item)}
          onChange={(value) => run.setSelected(child.id, value)}
        />
      </View>
      <Text variant="label">{formatPence(fields.totalPence)}</Text>
      <IconButton
        icon="create-outline"
        variant="soft"
        label={`Adjust ${getChildName(child)}’s invoice`}
        onPress={() => navigation.navigate('InvoiceBuilder', { childId: child.id, invoiceId: savedDraft?.id, period })}
      />
    </Row>
  );
}

function SkippedRow({ item: { child, state, issuedInvoice, fields } }: Pick<RunItemRowProps, 'item'>) {
  const navigation = useAppNavigation();
  const { isPhone } = useLayout();
  // The icon takes the position of a DraftRow's checkbox, so that the names line up.
  const leading = (
    <>
      <Icon name="remove" size={26} color={colors.inputBorder} />
      {!isPhone && <ChildAvatar child={child} size={44} />}
    </>
  );
  const rowProps = { title: getChildName(child), leading };
  if (state !== 'billed' || !issuedInvoice) {
    return <ListRow {...rowProps} subtitle="Nothing to bill for these dates" />;
  }
  const changesText = fields.lines.length > 0 ? ' · Later changes go on the next invoice' : '';
  return (
    <ListRow
      {...rowProps}
      subtitle={`${issuedInvoice.number} · ${formatPence(issuedInvoice.totalPence)}${changesText}`}
      trailing={<Chip label="Billed" tone="teal" icon="checkmark-circle" />}
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: issuedInvoice.id })}
    />
  );
}

export function RunItemRow({ item, run }: RunItemRowProps) {
  const navigation = useAppNavigation();
  const { child, state, warnings, earliestUnbilledDate } = item;
  const registerButton = (
    <Button
      label="Open register"
      aria-label={`Open register for ${child.firstName}`}
      variant="surface"
      onPress={() => navigation.push('ChildDetail', { childId: child.id })}
    />
  );
  return (
    <View style={(state === 'ready' || warnings.length > 0 || earliestUnbilledDate !== undefined) && styles.draft}>
      {state === 'ready' ? <DraftRow item={item} run={run} /> : <SkippedRow item={item} />}
      {warnings.map((warning) => (
        <WarningRow key={warning.message} {...warning} action={warning.isAboutAttendance && registerButton} />
      ))}
      {earliestUnbilledDate && (
        <WarningRow
          message={`Earlier care isn’t invoiced yet, from ${formatDate(earliestUnbilledDate)}`}
          action={
            <Button
              label="Include"
              aria-label={`Include ${child.firstName}’s earlier care`}
              variant="surface"
              onPress={() => run.setStart(child.id, earliestUnbilledDate)}
            />
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  draft: { gap: spacing.xs, paddingVertical: spacing.sm },
  fill: { flex: 1 },
  warning: {
    borderRadius: radii.field,
    minHeight: 32,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
