import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { listUnpaidInvoices } from '@/database/queries/parentInvoices';
import { formatDueDate, getBalancePence, isOverdue } from '@/domain/invoice/invoiceStatus';
import { formatPence } from '@/domain/money/pence';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { colors } from '@/styles/tokens';
import type { ParentInvoice } from '@/types/api';

function UnpaidInvoiceCard({ invoice }: { invoice: ParentInvoice }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const hasPassedDueDate = isOverdue(invoice, today);
  return (
    <Card>
      <Row>
        <IconTile icon="receipt" tone={hasPassedDueDate ? 'red' : 'yellow'} size={42} />
        <View style={styles.text}>
          <Text variant="label">{formatPence(getBalancePence(invoice))} to pay</Text>
          <Text variant="caption" color={hasPassedDueDate ? colors.danger : colors.textMuted}>
            {invoice.number} · {formatDueDate(invoice.dueDate, today)}
          </Text>
        </View>
        <Button
          label="Pay"
          aria-label={`Pay ${invoice.number}`}
          onPress={() => navigation.navigate('ParentInvoice', { invoiceId: invoice.id })}
        />
      </Row>
    </Card>
  );
}

/** Renders one card for each invoice with a balance, for Parent home. */
export function UnpaidInvoiceCards() {
  const { data: invoices = [] } = useLiveQuery(listUnpaidInvoices);
  return invoices.map((invoice) => <UnpaidInvoiceCard key={invoice.id} invoice={invoice} />);
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
