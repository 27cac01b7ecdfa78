import { useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Grid } from '@/components/layout/Grid';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/overlay/toast';
import { QueryFallback } from '@/components/QueryFallback';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { listCurrentPermissions, listRecentDoses } from '@/database/queries/medicines';
import type { RecordReader } from '@/database/RecordReader';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useIsOnline } from '@/hooks/useSyncState';
import { useWorkspace } from '@/hooks/useWorkspace';
import { SignatureDialog } from '@/screens/care/SignatureDialog';
import type { Child, Id, LocalDate, MedicinePermission } from '@/types/api';

import { DoseDialog } from './DoseDialog';
import { PermissionCard } from './PermissionCard';
import { PermissionDialog } from './PermissionDialog';

async function getMedicines(reader: RecordReader, childId: Id, today: LocalDate) {
  return {
    permissions: await listCurrentPermissions(reader, today, childId),
    recentDoses: await listRecentDoses(reader, childId, today),
  };
}

/** A child's current permissions, for either role. */
export function MedicinesSection({ child }: { child: Child }) {
  const isParent = useWorkspace().membership.role === 'parent';
  const isOnline = useIsOnline();
  const { data, error, retry } = useLiveQuery(getMedicines, child.id, useToday());
  const [dialog, setDialog] = useState<{ kind: 'permission' | 'dose' | 'signature'; permissionId?: Id }>();
  const dialogPermission = data?.permissions.find(({ record }) => record.id === dialog?.permissionId);
  const closeDialog = () => setDialog(undefined);

  function finishPermission({ id, isRequestedInApp }: MedicinePermission) {
    if (isParent || isRequestedInApp) {
      closeDialog();
      const requestMessage = isOnline
        ? 'Request saved. Wait for their answer before giving it.'
        : 'Saved. The family won’t be asked until you’re back online.';
      showToast({ message: isParent ? 'Permission saved' : requestMessage });
    } else {
      setDialog({ kind: 'signature', permissionId: id });
    }
  }

  return (
    <Column gap="md">
      <SectionHeader
        title="Medicines"
        action={
          !child.archived && (
            <Button
              label="Add a medicine"
              icon="add"
              variant="soft"
              onPress={() => setDialog({ kind: 'permission' })}
            />
          )
        }
      />
      {!data && <QueryFallback error={error} onRetry={retry} skeleton={<Skeleton height={88} />} />}
      {data?.permissions.length === 0 && (
        <Card variant="list">
          <ListRow
            title={`No permission to give ${child.firstName} any medicine`}
            subtitle="Each medicine needs a parent’s written permission before the first dose."
            leading={<IconTile icon="lock-closed" tone="lime" size={42} />}
          />
        </Card>
      )}
      {data && data.permissions.length > 0 && (
        <Grid minColumnWidth={290} maxColumnCount={3}>
          {data.permissions.map((permission) => (
            <PermissionCard
              key={permission.record.id}
              permission={permission}
              recentDoses={data.recentDoses}
              onGiveDose={isParent ? undefined : () => setDialog({ kind: 'dose', permissionId: permission.record.id })}
            />
          ))}
        </Grid>
      )}
      {dialog?.kind === 'permission' && (
        <PermissionDialog child={child} onSaved={finishPermission} onClose={closeDialog} />
      )}
      {dialog?.kind === 'signature' && dialogPermission && (
        <SignatureDialog child={child} careRecords={[dialogPermission]} onClose={closeDialog} />
      )}
      {dialog?.kind === 'dose' && dialogPermission && (
        <DoseDialog
          child={child}
          permission={dialogPermission}
          onRequestSignature={() => setDialog({ ...dialog, kind: 'signature' })}
          onClose={closeDialog}
        />
      )}
    </Column>
  );
}
