import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/layout/Stack';
import { QueryFallback } from '@/components/QueryFallback';
import { Text } from '@/components/Text';
import { toManualLineValues, type ManualLineValues } from '@/domain/invoice/manualLine';
import { formatPenceAsDecimal } from '@/domain/money/pence';
import { colors, sizes } from '@/styles/tokens';
import type { InvoiceLine, Pence } from '@/types/api';
import { InvoiceLineList } from './InvoiceLineList';
import { ManualLineDialog } from './ManualLineDialog';
import type { InvoiceDraftState } from './useInvoiceDraft';

interface LineEditor {
  /** Null for a new line. */
  line: InvoiceLine | null;
  initialValues: ManualLineValues;
}

/** Maps the label of each "add" button to the values that its form starts with. A contract has its own funding. */
function getLineTemplates(ratePence: Pence, hasContract: boolean): Record<string, ManualLineValues> {
  const item = { unit: 'items', quantity: '1', unitPrice: '' } as const;
  const hours = { unit: 'hours', quantity: '', unitPrice: formatPenceAsDecimal(ratePence) } as const;
  return {
    Meals: { ...item, category: 'food', label: 'Meals' },
    Trip: { ...item, category: 'activities', label: 'Trip' },
    ...(hasContract
      ? { Discount: { ...item, category: 'deduction', label: 'Discount' } }
      : { 'Funded hours': { ...hours, category: 'deduction', label: 'Funded hours' } }),
    Other: { ...item, category: 'other', label: '' },
  };
}

function isWaivable({ category, source, amountPence }: InvoiceLine): boolean {
  return category === 'lateFee' && source !== 'adjustment' && amountPence > 0;
}

interface DraftLinesProps {
  state: InvoiceDraftState;
  hasContract: boolean;
}

function DraftLines({ state, hasContract, onEdit }: DraftLinesProps & { onEdit: (line: InvoiceLine) => void }) {
  const { childId, draft, periodErrors, recordsQuery } = state;

  function renderAction(line: InvoiceLine) {
    if (line.source === 'manual') {
      const label = `Edit ${line.label}`;
      return <IconButton icon="create-outline" label={label} color={colors.primary} onPress={() => onEdit(line)} />;
    }
    if (isWaivable(line)) {
      const label = `Remove ${line.label}`;
      return (
        <IconButton icon="close" label={label} color={colors.textMuted} onPress={() => state.waiveLateFee(line)} />
      );
    }
    return <View style={styles.actionSpacer} />;
  }

  if (childId === null) {
    return <EmptyState isCompact title="Who is this invoice for?" message="Choose a child to fill in their hours." />;
  }
  if (periodErrors) {
    return <EmptyState isCompact title="Check the dates" message="The lines come back once both dates are right." />;
  }
  if (!draft) {
    return <QueryFallback error={recordsQuery.error} onRetry={recordsQuery.retry} />;
  }
  const { lines } = draft.fields;
  if (lines.length === 0) {
    return (
      <EmptyState
        isCompact
        title={hasContract ? 'Nothing left to invoice' : 'No visits to invoice'}
        message="Choose other dates, or add a line yourself."
      />
    );
  }
  const hasActions = lines.some((line) => line.source === 'manual' || isWaivable(line));
  return <InvoiceLineList lines={lines} renderAction={hasActions ? renderAction : undefined} />;
}

export function DraftLinesCard({ state, hasContract, ratePence }: DraftLinesProps & { ratePence: Pence }) {
  const [editor, setEditor] = useState<LineEditor | null>(null);
  const editedLine = editor?.line ?? null;

  return (
    <Card
      title="Lines"
      action={
        <Text variant="caption" color={colors.textMuted}>
          Filled in from the {hasContract ? 'contract' : 'register'}
        </Text>
      }
      style={styles.fill}
    >
      <View style={styles.fill}>
        <DraftLines
          state={state}
          hasContract={hasContract}
          onEdit={(line) => setEditor({ line, initialValues: toManualLineValues(line) })}
        />
      </View>
      <Row isWrapping>
        {Object.entries(getLineTemplates(ratePence, hasContract)).map(([label, initialValues]) => (
          <Button
            key={label}
            label={label}
            aria-label={`Add ${label.toLowerCase()}`}
            icon="add"
            variant="dashed"
            isDisabled={!state.draft}
            onPress={() => setEditor({ line: null, initialValues })}
            style={styles.addButton}
          />
        ))}
      </Row>
      {editor && (
        <ManualLineDialog
          initialValues={editor.initialValues}
          onSave={(line) => state.saveManualLine(editedLine, line)}
          onRemove={editedLine ? () => state.removeManualLine(editedLine) : undefined}
          onClose={() => setEditor(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actionSpacer: { width: sizes.touchTarget },
  addButton: { flexGrow: 1, minWidth: 130 },
  fill: { flexGrow: 1 },
});
