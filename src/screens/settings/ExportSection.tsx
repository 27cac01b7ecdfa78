import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RetainedRecordsNotice } from '@/screens/sync/RetainedRecordsNotice';

import { ExportButton } from './ExportButton';

export function ExportSection() {
  return (
    <>
      <Card variant="list" title="One ZIP file, with everything in it">
        <DividedList>
          <ListRow
            title="Every record"
            subtitle="As CSV for spreadsheets, and as JSON"
            leading={<IconTile icon="grid" tone="teal" />}
          />
          <ListRow
            title="Every photo"
            subtitle="From observations, messages and receipts"
            leading={<IconTile icon="images" tone="pink" />}
          />
          <ListRow
            title="Every invoice you’ve sent"
            subtitle="As a PDF"
            leading={<IconTile icon="receipt" tone="yellow" />}
          />
        </DividedList>
      </Card>
      <Notice
        variant="info"
        icon="lock-closed"
        message="The file holds children’s personal details, so keep it somewhere private."
      />
      <RetainedRecordsNotice />
      <ExportButton />
    </>
  );
}
