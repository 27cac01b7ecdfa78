import { buildDraft, NO_EDITS } from '@/domain/billing/buildDraft';
import { addDays, getWeekRange, type DateRange } from '@/domain/time/localDate';
import { toTimestamp } from '@/domain/time/londonTime';
import type { Invoice, InvoiceLine } from '@/types/api';
import type { ApiClient } from '../api/ApiClient';
import { buildInvoice, buildManualLine, sendDraft } from '../factories/invoices';
import type { Demo } from './Demo';
import type { ChildKey } from './families';

const SEND_TIME = '19:30';

const MANUAL_LINES: Partial<Record<ChildKey, InvoiceLine[]>> = {
  amara: [buildManualLine({ quantityHundredths: 800 })],
  theo: [
    buildManualLine({
      category: 'deduction',
      label: 'Funded hours',
      unit: 'hours',
      quantityHundredths: 1000,
      unitPence: -600,
    }),
  ],
  noah: [buildManualLine({ category: 'activities', label: 'Trip to the city farm', unitPence: 450 })],
};

export interface DemoInvoices {
  /** Past their due dates, for the demo payments to settle. */
  settled: Invoice[];
  overdue: Invoice;
  /** Sent last Sunday, and not yet due. */
  current: Record<'amara' | 'theo' | 'isla' | 'noah', Invoice>;
}

function buildDemoDraft({ children, attendance }: Demo, childKey: ChildKey, period: DateRange): Invoice {
  const child = children[childKey];
  const edits = { ...NO_EDITS, manualLines: MANUAL_LINES[childKey] ?? [] };
  return buildInvoice(child, buildDraft({ childId: child.id, period, attendance, edits }).fields);
}

/** Bills by the fortnight. Theo's last week and Freya's last fortnight are left for the builder, and Zara has a draft. */
export async function seedInvoices(demo: Demo): Promise<DemoInvoices> {
  const lastSunday = addDays(getWeekRange(demo.today).start, -1);
  const firstPeriod = { start: addDays(lastSunday, -55), end: addDays(lastSunday, -28) };
  const secondPeriod = { start: addDays(lastSunday, -27), end: addDays(lastSunday, -14) };
  const lastPeriod = { start: addDays(lastSunday, -13), end: lastSunday };

  const getApi = (period: DateRange): ApiClient => demo.childminder.api.withTime(toTimestamp(period.end, SEND_TIME));
  const sendInvoice = (childKey: ChildKey, period: DateRange, api = getApi(period)) =>
    sendDraft(api, buildDemoDraft(demo, childKey, period));

  const childKeys = Object.keys(demo.children) as ChildKey[];
  const settled: Invoice[] = [];
  for (const childKey of childKeys) {
    settled.push(await sendInvoice(childKey, firstPeriod));
  }
  const mistake = await sendInvoice('isla', secondPeriod);
  await getApi(secondPeriod).post('/invoices/{id}/void', { id: mistake.id });
  for (const childKey of childKeys.filter((key) => key !== 'freya')) {
    settled.push(await sendInvoice(childKey, secondPeriod));
  }
  const overdue = await sendInvoice('freya', secondPeriod);

  await getApi(lastPeriod).create('invoice', buildDemoDraft(demo, 'zara', lastPeriod));
  const current = {
    noah: await sendInvoice('noah', lastPeriod),
    isla: await sendInvoice('isla', lastPeriod),
    theo: await sendInvoice('theo', { ...lastPeriod, end: addDays(lastSunday, -7) }, getApi(lastPeriod)),
    amara: await sendInvoice('amara', lastPeriod),
  };
  return { settled, overdue, current };
}
