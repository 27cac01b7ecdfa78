import type { ReactElement, ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { useLayout } from '@/hooks/useLayout';

interface ReviewScreenProps {
  header: ReactNode;
  summary: ReactNode;
  /** Rendered directly above the rows. */
  filter?: ReactNode;
  footer: ReactNode;
  /** Returns a virtualised list that starts with listHeader. */
  renderList: (listHeader: ReactElement) => ReactNode;
}

/** Shows an importer's rows with their summary: beside them with two panes, and scrolling above them otherwise. */
export function ReviewScreen({ header, summary, filter, footer, renderList }: ReviewScreenProps) {
  const { hasTwoPanes } = useLayout();
  return (
    <Screen variant="fixed" header={header} footer={footer} sidePanel={hasTwoPanes && <Column>{summary}</Column>}>
      {renderList(
        <Column gap="md">
          {!hasTwoPanes && summary}
          {filter}
        </Column>,
      )}
    </Screen>
  );
}
