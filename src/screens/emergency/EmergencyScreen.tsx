import { useState } from 'react';

import { Button } from '@/components/Button';
import { Grid } from '@/components/layout/Grid';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryFallback';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { getChildRecord, partitionChildrenByPresence } from '@/database/queries/childRecords';
import { getSetting } from '@/database/queries/setting';
import type { RecordReader } from '@/database/RecordReader';
import { formatAddress } from '@/domain/care/contacts';
import { formatCount } from '@/domain/text/formatText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { callContact } from '@/screens/children/callContact';
import type { Child, LocalDate } from '@/types/api';

import { EmergencyCard, type EmergencyEntry } from './EmergencyCard';

const EMERGENCY_SERVICES = { name: 'the emergency services', phone: '999' };

async function loadEmergencyList(reader: RecordReader, today: LocalDate) {
  const { presentChildren, absentChildren } = await partitionChildrenByPresence(reader, today);
  const doses = await reader.list('medicineDose', { fromDate: today, toDate: today, orderBy: `data ->> 'givenAt'` });
  const loadEntry = async (child: Child): Promise<EmergencyEntry> => ({
    ...(await getChildRecord(reader, child.id)),
    child,
    todayDoses: doses.filter(({ childId }) => childId === child.id),
  });
  return {
    address: (await getSetting(reader)).address,
    presentEntries: await Promise.all(presentChildren.map(loadEntry)),
    absentEntries: await Promise.all(absentChildren.map(loadEntry)),
  };
}

function EmergencyGrid({ entries, today }: { entries: readonly EmergencyEntry[]; today: LocalDate }) {
  return (
    <Grid minColumnWidth={300}>
      {entries.map((entry) => (
        <EmergencyCard key={entry.child.id} entry={entry} today={today} />
      ))}
    </Grid>
  );
}

export function EmergencyScreen() {
  const navigation = useAppNavigation();
  const today = useToday();
  const { latestData: list, error, retry } = useLiveQuery(loadEmergencyList, today);
  const [isExpanded, setIsExpanded] = useState(false);
  const presentCount = list?.presentEntries.length ?? 0;

  return (
    <Screen
      header={
        <ScreenHeader
          title="Emergency"
          subtitle={
            list && `${presentCount === 0 ? 'Nobody' : formatCount(presentCount, 'child', 'children')} checked in`
          }
          onBack={navigation.goBack}
          actions={
            <Button label="Call 999" icon="call" variant="danger" onPress={() => callContact(EMERGENCY_SERVICES)} />
          }
        />
      }
    >
      {!list && <QueryFallback error={error} onRetry={retry} skeleton={<Skeleton height={320} />} />}
      {list && list.address !== '' && (
        <Notice variant="info" icon="location" message={`Your address: ${formatAddress(list.address)}`} />
      )}
      {list && presentCount > 0 && <EmergencyGrid entries={list.presentEntries} today={today} />}
      {list &&
        list.absentEntries.length > 0 &&
        (isExpanded || presentCount === 0 ? (
          <>
            <SectionHeader title="Not checked in" />
            <EmergencyGrid entries={list.absentEntries} today={today} />
          </>
        ) : (
          <Button label="Show children who aren’t checked in" variant="dashed" onPress={() => setIsExpanded(true)} />
        ))}
    </Screen>
  );
}
