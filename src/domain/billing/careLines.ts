import { groupBy } from '@/domain/groupBy';
import { MISSED_DAY_LABELS } from '@/domain/planner/missedDays';
import { CATEGORY_LABELS, createLine, isHourlyCategory } from '@/domain/invoice/invoiceLines';
import { formatCount, formatList } from '@/domain/text/formatText';
import { formatDate, formatDateRange } from '@/domain/time/formatDate';
import type { InvoiceDay, InvoiceLineCategory, LocalDate } from '@/types/api';
import { getPriceKey, subtractCharges, sumQuantities, type Charge, type ChargedLine } from './charges';
import { isInvoiced, type Ledger } from './ledger';
import type { PricedDay } from './priceDays';

const MAX_LISTED_DATE_COUNT = 6;

/** The categories that priceDays charges, in display order. */
const CARE_CATEGORIES: readonly InvoiceLineCategory[] = [
  'fundedHours',
  'paidHours',
  'extraHours',
  'lateFee',
  'food',
  'consumables',
];

interface DayCharge {
  charge: Charge;
  day: PricedDay;
  /** Why an invoiced date's price changed, or null if the charge is billed for the first time. */
  adjustmentReason: string | null;
}

export function isVisitCharge({ category }: Charge): boolean {
  return category === 'extraHours' || category === 'lateFee';
}

/** Returns "1 Feb and 2 Feb" or, for many dates, "8 days, 1–24 Feb 2027". dates are in order. */
function formatDates(dates: readonly LocalDate[]): string {
  const [start, end] = [dates[0], dates[dates.length - 1]];
  return start && end && dates.length > MAX_LISTED_DATE_COUNT
    ? `${dates.length} days, ${formatDateRange({ start, end })}`
    : formatList(dates.map((date) => formatDate(date, 'dayMonth')));
}

function getAdjustmentReason(day: PricedDay, billedDay: InvoiceDay | undefined, charge: Charge): string {
  if (!day.contract) {
    return 'Outside the contract';
  }
  if (isVisitCharge(charge)) {
    return 'Times or booking changed';
  }
  if (!day.isBooked) {
    return 'No longer booked';
  }
  if (!billedDay) {
    return 'Extra day';
  }
  if (day.missedKind !== billedDay.missedKind) {
    return day.missedKind === null ? 'No longer missed' : MISSED_DAY_LABELS[day.missedKind];
  }
  return day.fundedHundredths === billedDay.fundedHundredths ? 'Booking or price changed' : 'Funded hours changed';
}

/** A waived fee is billed at no charge, which keeps it from coming back on the next invoice. */
function listDueCharges(day: PricedDay, billedCharges: Charge[], waivedDates: readonly LocalDate[]): Charge[] {
  const isWaived =
    waivedDates.includes(day.date) ||
    billedCharges.some(({ category, unitPence }) => category === 'lateFee' && unitPence === 0);
  return day.charges.map((charge) =>
    isWaived && charge.category === 'lateFee' ? { ...charge, unitPence: 0 } : charge,
  );
}

function listDayCharges(day: PricedDay, ledger: Ledger, waivedDates: readonly LocalDate[]): DayCharge[] {
  const billedCharges =
    ledger.chargesByDate.get(day.date)?.filter(({ category }) => CARE_CATEGORIES.includes(category)) ?? [];
  return subtractCharges(listDueCharges(day, billedCharges, waivedDates), billedCharges).map((charge) => {
    // Visits happen after their dates were invoiced in advance, so their first charge adjusts nothing.
    const isAdjustment = isVisitCharge(charge)
      ? billedCharges.some(({ category }) => category === charge.category)
      : isInvoiced(ledger, day.date);
    const adjustmentReason = isAdjustment
      ? getAdjustmentReason(day, ledger.calendarByDate.get(day.date), charge)
      : null;
    return { charge, day, adjustmentReason };
  });
}

function describeGroup({ charge, day, adjustmentReason }: DayCharge, group: readonly DayCharge[]) {
  const label = CATEGORY_LABELS[charge.category];
  const dates = group.map((item) => item.day.date);
  if (adjustmentReason !== null) {
    return {
      label: `${label}, ${sumQuantities(group.map((item) => item.charge)) < 0 ? 'taken off' : 'added'}`,
      detail: `${adjustmentReason}: ${formatDates(dates)}`,
    };
  }
  if (charge.category === 'lateFee') {
    return {
      label: `${label}, ${formatDate(day.date)}`,
      detail: charge.unitPence === 0 ? 'No charge' : '',
      date: day.date,
    };
  }
  if (charge.category === 'extraHours') {
    return { label, detail: `Outside booked times: ${formatDates(dates)}` };
  }
  if (charge.category === 'fundedHours') {
    return { label, detail: `${formatCount(dates.length, 'day')}, at no charge` };
  }
  if (day.missedKind !== null && group.every((item) => item.day.missedKind === day.missedKind)) {
    return { label, detail: `${MISSED_DAY_LABELS[day.missedKind]}: ${formatDates(dates)}` };
  }
  return { label, detail: formatCount(dates.length, 'day') };
}

function getLineKey({ charge, adjustmentReason }: DayCharge): string {
  if (adjustmentReason !== null) {
    return `${getPriceKey(charge)} ${adjustmentReason} ${Math.sign(charge.quantityHundredths)}`;
  }
  return charge.category === 'lateFee' ? `${getPriceKey(charge)} ${charge.date}` : getPriceKey(charge);
}

function getSortIndex({ line }: ChargedLine): number {
  return CARE_CATEGORIES.indexOf(line.category) + (line.source === 'adjustment' ? CARE_CATEGORIES.length : 0);
}

/** Returns lines for what days cost and ledger has not billed: one for each category, unit price and reason. */
export function buildCareLines(
  days: readonly PricedDay[],
  ledger: Ledger,
  waivedDates: readonly LocalDate[],
): ChargedLine[] {
  const dayCharges = days.flatMap((day) => listDayCharges(day, ledger, waivedDates));
  return [...groupBy(dayCharges, getLineKey).values()]
    .map((group) => {
      const [firstItem] = group;
      const { category, unitPence } = firstItem.charge;
      const charges = group.map(({ charge }) => charge);
      const line = createLine({
        ...describeGroup(firstItem, group),
        category,
        source: firstItem.adjustmentReason === null ? 'contract' : 'adjustment',
        quantityHundredths: sumQuantities(charges),
        unit: isHourlyCategory(category) ? 'hours' : 'items',
        unitPence,
      });
      return { line, charges };
    })
    .sort((first, second) => getSortIndex(first) - getSortIndex(second));
}
