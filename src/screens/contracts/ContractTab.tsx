import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, type ChipProps } from '@/components/Chip';
import { DividedList } from '@/components/DividedList';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { showActionMenu } from '@/components/overlay/actionMenu';
import { QueryFallback } from '@/components/QueryFallback';
import { Text } from '@/components/Text';
import { listContracts } from '@/database/queries/contracts';
import type { RecordReader } from '@/database/RecordReader';
import { formatBookedDays } from '@/domain/child/bookings';
import { formatContractDates, runsOnOrAfter } from '@/domain/contract/contractDates';
import { formatPence } from '@/domain/money/pence';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { SyncMark } from '@/screens/sync/SyncMark';
import { spacing } from '@/styles/tokens';
import type { Child, Contract, Id, LocalDate } from '@/types/api';
import { ContractCards } from './ContractCards';
import { EndContractDialog } from './EndContractDialog';

function listChildContracts(reader: RecordReader, childId: Id): Promise<Contract[]> {
  return listContracts(reader, childId);
}

function getStatusChip(contract: Contract, today: LocalDate): ChipProps {
  if (contract.startsOn > today) {
    return { label: 'Upcoming', tone: 'yellow', icon: 'hourglass' };
  }
  return runsOnOrAfter(contract, today)
    ? { label: 'Current', tone: 'teal', icon: 'checkmark-circle' }
    : { label: 'Ended', tone: 'grey', icon: 'archive' };
}

export function ContractTab({ child }: { child: Child }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { data: contracts, error, retry } = useLiveQuery(listChildContracts, child.id);
  const [selectedId, setSelectedId] = useState<Id | null>(null);
  const [isEndDialogOpen, setIsEndDialogOpen] = useState(false);

  if (!contracts) {
    return <QueryFallback error={error} onRetry={retry} />;
  }
  const contract =
    contracts.find(({ id }) => id === selectedId) ??
    contracts.find((candidate) => runsOnOrAfter(candidate, today)) ??
    contracts[contracts.length - 1];
  if (!contract) {
    return (
      <EmptyState
        isCompact
        title="Billed from the register"
        message={`Add a contract to bill ${child.firstName}’s booked hours in advance, with any funded hours taken off.`}
      >
        <Button
          label="Add a contract"
          icon="add"
          onPress={() => navigation.navigate('ContractForm', { childId: child.id })}
        />
      </EmptyState>
    );
  }

  const formParams = { childId: child.id, contractId: contract.id };
  const otherContracts = contracts.filter(({ id }) => id !== contract.id).reverse();
  const showChangeMenu = () =>
    showActionMenu({
      title: `Change ${child.firstName}’s contract`,
      actions: [
        {
          label: 'New terms from a date',
          description: 'New days, rate or funding. Earlier days stay as they are.',
          icon: 'calendar',
          onPress: () => navigation.navigate('ContractForm', { ...formParams, isChange: true }),
        },
        {
          label: 'Correct a mistake',
          description: 'Changes every day of this contract.',
          icon: 'create',
          tone: 'purple',
          onPress: () => navigation.navigate('ContractForm', formParams),
        },
        {
          label: 'Set a last day',
          description: `For when ${child.firstName} is leaving.`,
          icon: 'exit',
          tone: 'yellow',
          onPress: () => setIsEndDialogOpen(true),
        },
      ],
    });

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Row justify="space-between" isWrapping>
        <Row isWrapping style={styles.heading}>
          <Text variant="subheading" role="heading">
            {formatContractDates(contract)}
          </Text>
          <Chip {...getStatusChip(contract, today)} />
          <SyncMark recordId={contract.id} />
        </Row>
        <Button label="Change" aria-label="Change contract" icon="create-outline" onPress={showChangeMenu} />
      </Row>
      <ContractCards contract={contract} />
      {otherContracts.length > 0 && (
        <Card variant="list" title="Other contracts">
          <DividedList>
            {otherContracts.map((other) => (
              <ListRow
                key={other.id}
                title={formatContractDates(other)}
                subtitle={`${formatBookedDays(other.bookings)} · ${formatPence(other.ratePence)} an hour`}
                trailing={<Chip {...getStatusChip(other, today)} />}
                onPress={() => setSelectedId(other.id)}
              />
            ))}
          </DividedList>
        </Card>
      )}
      {isEndDialogOpen && (
        <EndContractDialog
          child={child}
          contract={contract}
          nextContract={contracts.find(({ startsOn }) => startsOn > contract.startsOn)}
          onClose={() => setIsEndDialogOpen(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.lg },
  heading: { flexBasis: 160, flexGrow: 1, flexShrink: 1, rowGap: spacing.xs },
});
