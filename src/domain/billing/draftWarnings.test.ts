import { buildInvoice } from '../../../dev/factories/invoices';
import { buildAttendance, buildChild } from '../../../dev/factories/records';
import { buildDraft } from './buildDraft';
import { getDraftWarnings } from './draftWarnings';

const NO_RECORDS = {
  billableAttendance: [],
  openAttendance: [],
  openContractAttendance: [],
  refusedAttendance: [],
  drafts: [],
};
const child = buildChild();
const decemberVisit = buildAttendance(child, { date: '2026-12-31', start: '08:00', end: '13:00' });
const januaryVisit = buildAttendance(child, { date: '2027-01-01', start: '08:00', end: '13:00' });
const period = { start: '2027-01-01', end: '2027-01-31' };
const draft = buildInvoice(child, buildDraft({ childId: child.id, period, attendance: [januaryVisit] }).fields);

test('reports only the open records in the period', () => {
  const openAttendance = [decemberVisit, januaryVisit].map((visit) => ({ ...visit, checkOut: null }));

  const warnings = getDraftWarnings(draft, { ...NO_RECORDS, openAttendance });

  expect(warnings.openAttendance.map(({ date }) => date)).toEqual(['2027-01-01']);
});

test('reports unbilled records before the period', () => {
  const warnings = getDraftWarnings(draft, { ...NO_RECORDS, billableAttendance: [decemberVisit, januaryVisit] });

  expect(warnings.earlierAttendance).toEqual([decemberVisit]);
});

test('reports another draft that bills the same record', () => {
  const otherDraft = { ...draft, id: 'other' };

  const warnings = getDraftWarnings(draft, { ...NO_RECORDS, drafts: [draft, buildInvoice(child), otherDraft] });

  expect(warnings.overlappingDraft).toBe(otherDraft);
});
