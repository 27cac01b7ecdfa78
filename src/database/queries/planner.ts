import { answerEnquiry, getEnquiryRange, type Enquiry, type EnquiryAnswer } from '@/domain/planner/enquiry';
import { buildPlannerDay, type PlannerDay, type PlannerSource } from '@/domain/planner/plannerDay';
import { getDisplayedRange, type PlannerView } from '@/domain/planner/plannerPeriod';
import { listBankHolidays } from '@/domain/planner/upcomingEvents';
import { addYears, listDates, type DateRange } from '@/domain/time/localDate';
import type { Child, LocalDate } from '@/types/api';
import type { RecordReader } from '../RecordReader';
import { listActiveChildren } from './children';
import { listOwnChildren } from './ratios';
import { loadSchedule } from './schedule';
import { getSetting } from './setting';

const LAST_DATE = '9999-12-31';

async function loadPlannerSource(reader: RecordReader, range: DateRange): Promise<PlannerSource> {
  return {
    setting: await getSetting(reader),
    children: await listActiveChildren(reader),
    ownChildren: await listOwnChildren(reader),
    schedule: await loadSchedule(reader, range),
  };
}

/** Carries its own view and date, so that a screen can keep displaying it while the next one loads. */
export interface PlannerPage {
  view: PlannerView;
  date: LocalDate;
  capacity: number;
  children: Child[];
  days: PlannerDay[];
}

export async function getPlannerPage(reader: RecordReader, view: PlannerView, date: LocalDate): Promise<PlannerPage> {
  const range = getDisplayedRange(view, date);
  const source = await loadPlannerSource(reader, range);
  const days = listDates(range).map((dayDate) => buildPlannerDay(source, dayDate));
  return { view, date, capacity: source.setting.capacity, children: source.children, days };
}

export async function getEnquiryAnswer(
  reader: RecordReader,
  enquiry: Enquiry,
  today: LocalDate,
): Promise<EnquiryAnswer> {
  return answerEnquiry(await loadPlannerSource(reader, getEnquiryRange(enquiry, today)), enquiry, today);
}

/** Returns the terms of the last year and later, and the closures and the year's bank holidays from today. */
export async function getSettingCalendar(reader: RecordReader, today: LocalDate) {
  const { nation, terms, closures } = await loadSchedule(reader, { start: addYears(today, -1), end: LAST_DATE });
  return {
    nation,
    terms,
    closures: closures.filter(({ end }) => end >= today),
    bankHolidays: listBankHolidays(nation, { start: today, end: addYears(today, 1) }),
  };
}

export async function getPlannerDay(reader: RecordReader, date: LocalDate): Promise<PlannerDay> {
  return buildPlannerDay(await loadPlannerSource(reader, { start: date, end: date }), date);
}
