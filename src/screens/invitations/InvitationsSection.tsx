import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryFallback } from '@/components/QueryFallback';
import { Text } from '@/components/Text';
import { listGuardianAccess } from '@/database/queries/invitations';
import { formatList } from '@/domain/text/formatText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { colors } from '@/styles/tokens';

import { InvitationRow } from './InvitationRow';

export function InvitationsSection() {
  const navigation = useAppNavigation();
  const { data: entries, error, retry } = useLiveQuery(listGuardianAccess);

  if (!entries) {
    return <QueryFallback error={error} onRetry={retry} />;
  }
  if (entries.length === 0) {
    return (
      <EmptyState title="Nobody to invite yet" message="Add a child with their parents or carers first." isCompact>
        <Button label="Add a child" icon="add" onPress={() => navigation.navigate('ChildForm', {})} />
      </EmptyState>
    );
  }
  const joinedCount = entries.filter(({ guardian }) => guardian.inviteStatus === 'joined').length;
  return (
    <>
      <Card variant="lead">
        <Text variant="subheading">{`${joinedCount} of ${entries.length} joined`}</Text>
        <ProgressBar label="Parents and carers who have joined" progress={joinedCount / entries.length} />
        <Text variant="bodySmall" color={colors.textMuted}>
          We email each person a code that works once, for 7 days. They see only their own child’s days, shared
          observations, invoices and messages. Never your drafts or medical notes.
        </Text>
      </Card>
      <Card variant="list">
        <DividedList>
          {entries.map(({ guardian, childNames }) => (
            <InvitationRow key={guardian.id} guardian={guardian} detail={formatList(childNames)} />
          ))}
        </DividedList>
      </Card>
    </>
  );
}
