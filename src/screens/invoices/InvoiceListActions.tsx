import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/layout/Stack';
import { hasFundedContract } from '@/database/queries/funding';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';

export function InvoiceListActions({ onNewInvoice }: { onNewInvoice: () => void }) {
  const navigation = useAppNavigation();
  return (
    <Row isWrapping>
      <Button label="New invoice" icon="add" variant="outline" onPress={onNewInvoice} style={styles.button} />
      <Button
        label="Bill everyone"
        icon="people"
        onPress={() => navigation.navigate('BillingRun')}
        style={styles.button}
      />
    </Row>
  );
}

/** Appears once a contract has funding. */
export function FundingButton() {
  const navigation = useAppNavigation();
  const { data: hasFunding } = useLiveQuery(hasFundedContract);
  return hasFunding ? (
    <IconButton icon="school" label="Funding" variant="soft" onPress={() => navigation.navigate('Funding', {})} />
  ) : null;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
