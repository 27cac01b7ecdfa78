import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { showActionMenu } from '@/components/overlay/actionMenu';
import { formatPence } from '@/domain/money/pence';
import { hasRefundDue } from '@/domain/payment/allocatePayments';
import { describePayment, getPaymentTitle } from '@/domain/payment/describePayment';
import { useToday } from '@/hooks/useNow';
import { SyncMark } from '@/screens/sync/SyncMark';
import { colors, spacing } from '@/styles/tokens';
import type { Invoice, Payment } from '@/types/api';
import { PAYMENT_METHOD_ICONS } from './paymentIcons';
import { usePaymentActions } from './usePaymentActions';

export function PaymentRow({ invoice, payment }: { invoice: Invoice; payment: Payment }) {
  const today = useToday();
  const { menuActions, markRefunded } = usePaymentActions(invoice, payment);
  const { icon, tone } = PAYMENT_METHOD_ICONS[payment.method];
  const isReversed = payment.reversedAt !== null;
  const title = getPaymentTitle(payment);
  const subtitle = describePayment(payment, today);

  return (
    <View>
      <ListRow
        title={title}
        titleColor={isReversed ? colors.textMuted : undefined}
        subtitle={subtitle}
        leading={<IconTile icon={icon} tone={isReversed ? 'grey' : tone} />}
        trailing={<SyncMark recordId={payment.id} />}
        action={
          isReversed ? (
            <Chip label="Reversed" tone="grey" icon="arrow-undo" />
          ) : (
            <IconButton
              icon="ellipsis-horizontal"
              label={`Options for ${title}`}
              onPress={() => showActionMenu({ title, subtitle, actions: menuActions })}
            />
          )
        }
      />
      {hasRefundDue(payment) && (
        <View style={styles.refundNotice}>
          <Notice
            variant="warning"
            icon="arrow-undo"
            title={`${formatPence(payment.refundDuePence ?? 0)} refund due`}
            message={invoice.status === 'void' ? 'This invoice is void.' : 'The family paid more than they owed.'}
            action={<Button label="Mark refunded" variant="surface" onPress={markRefunded} />}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  refundNotice: { paddingBottom: spacing.md },
});
