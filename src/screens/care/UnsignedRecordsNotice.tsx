import { useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { listUnsignedEvents } from '@/database/queries/careRecords';
import { getCareTitle, getKindLabel } from '@/domain/care/describeCareRecord';
import { formatCount } from '@/domain/text/formatText';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import type { Child } from '@/types/api';

import { SignatureDialog } from './SignatureDialog';

/** Lists what the collector has yet to sign. It renders nothing otherwise, and never blocks the check-out. */
export function UnsignedRecordsNotice({ child, collectorName }: { child: Child; collectorName: string }) {
  const { data: events = [] } = useLiveQuery(listUnsignedEvents, useToday(), child.id);
  const [isSigning, setIsSigning] = useState(false);

  return (
    <>
      {events.length > 0 && (
        <Notice
          variant="warning"
          icon="create"
          title={`${formatCount(events.length, 'record')} to sign`}
          message={events.map((event) => `${getKindLabel(event)}: ${getCareTitle(event)}`).join('\n')}
          action={<Button label="Read and sign" variant="surface" onPress={() => setIsSigning(true)} />}
        />
      )}
      {isSigning && (
        <SignatureDialog
          child={child}
          careRecords={events}
          initialSignerName={collectorName}
          onClose={() => setIsSigning(false)}
        />
      )}
    </>
  );
}
