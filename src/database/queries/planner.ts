import { answerEnquiry, getEnquiryRange, type Enquiry, type EnquiryAnswer } from '@/domain/planner/enquiry';
import { buildPlannerDay, type PlannerDay, type PlannerSource } from '@/domain/planner/plannerDay';
import { getDisplayedRange, type PlannerView } from '@/domain/planner/plannerPeriod';
import { listDates, type DateRange } from '@/domain/time/localDate';
import type { Child, LocalDate } from '@/types/api';
import type { RecordReader } from '../RecordReader';
import { listActiveChildren } from './children';
import { listOwnChildren } from './ratios';
import { loadSchedule } from './schedule';
import { getSetting } from './setting';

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
