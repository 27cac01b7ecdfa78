import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { HeaderButton } from '@/components/HeaderButton';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/layout/Stack';
import { hasFundedContract } from '@/database/queries/funding';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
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

/** Has no visible label on a phone or in the list pane, which are too narrow for it. */
function ListHeaderButton(props: ComponentProps<typeof HeaderButton>) {
  const { hasTwoPanes } = useLayout();
  return hasTwoPanes ? <IconButton {...props} variant="soft" /> : <HeaderButton {...props} />;
}

export function StatementButton() {
  const navigation = useAppNavigation();
  return (
    <ListHeaderButton
      icon="git-compare-outline"
      label="Match a bank statement"
      onPress={() => navigation.navigate('StatementImport')}
    />
  );
}

/** Appears once a contract has funding. */
export function FundingButton() {
  const navigation = useAppNavigation();
  const { data: hasFunding } = useLiveQuery(hasFundedContract);
  return hasFunding ? (
    <ListHeaderButton icon="school" label="Funding" onPress={() => navigation.navigate('Funding', {})} />
  ) : null;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
