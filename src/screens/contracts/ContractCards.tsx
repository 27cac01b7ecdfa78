import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Grid } from '@/components/layout/Grid';
import { ValueRow } from '@/components/ValueRow';
import { formatWeekdayBookings, getWeekdayName, listBookedWeekdays } from '@/domain/child/bookings';
import { formatHundredths, formatPence } from '@/domain/money/pence';
import { formatDate } from '@/domain/time/formatDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Contract, Funding } from '@/types/api';
import { MISSED_DAY_CHARGES } from './missedDayCharges';
import { TypicalWeekCard } from './TypicalWeekCard';

function formatCharge(percent: number): string {
  if (percent === 0) {
    return 'No charge';
  }
  return percent === 100 ? 'Full rate' : `${percent}% of the rate`;
}

function FundingCard({ funding }: { funding: Funding }) {
  const navigation = useAppNavigation();
  return (
    <Card title="Funded hours" style={styles.card}>
      <ValueRow
        label="Each week"
        value={`${formatHundredths(funding.weeklyHoursHundredths)} h, ${funding.weeks === 'term' ? 'term time' : 'stretched'}`}
      />
      <ValueRow label="Code" value={funding.code} placeholder="Not added" />
      {funding.reconfirmBy !== null && (
        <ValueRow label="Reconfirm by" value={formatDate(funding.reconfirmBy, 'year')} />
      )}
      <ValueRow
        label="Council’s rate"
        value={funding.councilRatePence > 0 ? formatPence(funding.councilRatePence) : ''}
        placeholder="Not added"
      />
      <Button label="Term summary" icon="school" variant="soft" onPress={() => navigation.navigate('Funding', {})} />
    </Card>
  );
}

export function ContractCards({ contract }: { contract: Contract }) {
  const { bookings, funding, ratePence, foodPencePerDay, consumablesPencePerDay, chargePercent } = contract;
  return (
    <Grid minColumnWidth={290} maxColumnCount={2}>
      <TypicalWeekCard contract={contract} />
      <Card title="Booked days" style={styles.card}>
        {listBookedWeekdays(bookings).map((weekday) => (
          <ValueRow key={weekday} label={getWeekdayName(weekday)} value={formatWeekdayBookings(bookings, weekday)} />
        ))}
      </Card>
      <Card title="Charges" style={styles.card}>
        <ValueRow label="Hourly rate" value={formatPence(ratePence)} />
        {foodPencePerDay > 0 && <ValueRow label="Food" value={`${formatPence(foodPencePerDay)} a day`} />}
        {consumablesPencePerDay > 0 && (
          <ValueRow label="Consumables" value={`${formatPence(consumablesPencePerDay)} a day`} />
        )}
        {MISSED_DAY_CHARGES.map(({ kind, label }) => (
          <ValueRow key={kind} label={label} value={formatCharge(chargePercent[kind])} />
        ))}
      </Card>
      {funding && <FundingCard funding={funding} />}
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
