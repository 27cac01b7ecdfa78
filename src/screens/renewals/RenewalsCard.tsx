import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryFallback } from '@/components/QueryFallback';
import { listRenewals } from '@/database/queries/renewals';
import { formatRenewalDate, getRenewalState, SUGGESTED_RENEWAL_NAMES } from '@/domain/renewal/renewal';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { SyncMark } from '@/screens/sync/SyncMark';
import { colors, spacing } from '@/styles/tokens';
import type { Renewal } from '@/types/api';

import { RenewalDialog } from './RenewalDialog';
import { RENEWAL_ICONS } from './renewalIcons';

export function RenewalsCard() {
  const today = useToday();
  const { data: renewals, error, retry } = useLiveQuery(listRenewals);
  const [editedRenewal, setEditedRenewal] = useState<Partial<Renewal>>();
  if (!renewals) {
    return (
      <Card title="Renewals">
        <QueryFallback error={error} onRetry={retry} />
      </Card>
    );
  }
  const suggestedNames = SUGGESTED_RENEWAL_NAMES.filter((name) => !renewals.some((renewal) => renewal.name === name));

  return (
    <Card variant="list" title="Renewals">
      <DividedList>
        {renewals.map((renewal) => (
          <ListRow
            key={renewal.id}
            title={renewal.name}
            subtitle={formatRenewalDate(renewal, today)}
            leading={<IconTile {...RENEWAL_ICONS[getRenewalState(renewal, today)]} />}
            trailing={
              <>
                <SyncMark recordId={renewal.id} />
                <Icon name="chevron-forward" size={18} color={colors.textMuted} />
              </>
            }
            onPress={() => setEditedRenewal(renewal)}
          />
        ))}
        {suggestedNames.map((name) => (
          <ListRow
            key={name}
            title={name}
            subtitle="Add the date to get a reminder"
            leading={<IconTile icon="add" tone="grey" />}
            onPress={() => setEditedRenewal({ name })}
          />
        ))}
      </DividedList>
      <Button
        label="Add another"
        icon="add"
        variant="dashed"
        onPress={() => setEditedRenewal({})}
        style={styles.addButton}
      />
      {editedRenewal && <RenewalDialog renewal={editedRenewal} onClose={() => setEditedRenewal(undefined)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  addButton: { marginBottom: spacing.md, marginTop: spacing.xs },
});
