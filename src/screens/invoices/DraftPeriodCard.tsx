import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { DateInput } from '@/components/form/DateField';
import { Select } from '@/components/form/SelectField';
import { Row } from '@/components/layout/Stack';
import type { Option } from '@/components/option';
import type { BillableChild } from '@/database/queries/billing';
import { getChildName } from '@/domain/child/childName';
import { formatCount } from '@/domain/text/formatText';
import type { Id } from '@/types/api';
import type { InvoiceDraftState } from './useInvoiceDraft';

function toChildOption({ child, unbilledCount, contract }: BillableChild): Option<Id> {
  const name = getChildName(child);
  const noVisitsText = contract ? 'Billed from their contract' : 'No visits to invoice';
  const unbilledText = unbilledCount > 0 ? `${formatCount(unbilledCount, 'visit')} to invoice` : noVisitsText;
  return {
    value: child.id,
    label: name,
    description: child.archived ? `Archived · ${unbilledText}` : unbilledText,
    leading: <Avatar id={child.id} name={name} size={32} />,
  };
}

interface DraftPeriodCardProps {
  state: InvoiceDraftState;
  billableChildren: BillableChild[];
  /** A saved draft stays with its child. */
  isChildLocked: boolean;
}

export function DraftPeriodCard({ state, billableChildren, isChildLocked }: DraftPeriodCardProps) {
  const { period, periodErrors, setPeriod } = state;
  const childOptions = billableChildren.map(toChildOption);

  return (
    <Card>
      <Row gap="md" align="flex-start" isWrapping>
        <View style={styles.childField}>
          <Select
            label="Child"
            placeholder="Choose a child"
            options={isChildLocked ? childOptions.filter(({ value }) => value === state.childId) : childOptions}
            value={state.childId}
            onChange={state.setChildId}
          />
        </View>
        {period && (
          <>
            <View style={styles.dateField}>
              <DateInput
                label="From"
                value={period.start}
                errorMessage={periodErrors?.start}
                onChange={(start) => setPeriod({ ...period, start })}
              />
            </View>
            <View style={styles.dateField}>
              <DateInput
                label="To"
                value={period.end}
                errorMessage={periodErrors?.end}
                onChange={(end) => setPeriod({ ...period, end })}
              />
            </View>
          </>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  childField: { flexBasis: 240, flexGrow: 4, flexShrink: 1 },
  dateField: { flexBasis: 170, flexGrow: 1, flexShrink: 1 },
});
