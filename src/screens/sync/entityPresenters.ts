import type { ComponentType } from 'react';
import type { RecordChange } from '@/database/outbox/refusedChanges';
import type { EntityName } from '@/database/RecordReader';
import { getChildName } from '@/domain/child/childName';
import { getEntryTitle } from '@/domain/diary/diaryLabels';
import { formatPence } from '@/domain/money/pence';
import { formatMiles } from '@/domain/tax/mileage';
import { getTaxYear } from '@/domain/tax/taxYear';
import { listWrittenSections } from '@/domain/progressCheck/progressCheck';
import { formatDate, formatDateRange, formatTimeRange } from '@/domain/time/formatDate';
import { toLocalTime } from '@/domain/time/londonTime';
import type { useAppNavigation } from '@/hooks/useAppNavigation';
import { SignedAccidentResolution } from '@/screens/accidents/SignedAccidentResolution';
import { DuplicateVisitResolution } from '@/screens/attendance/DuplicateVisitResolution';
import type { ErrorBody, RecordCatalog } from '@/types/api';

/** How the refused-changes screen shows one entity and lets the user correct it. */
interface EntityPresenter<Fields> {
  label: string;
  /** Returns what the user entered, so that discarding is an informed choice. */
  getDetail?(record: Fields): string;
  /** Opens the record's editor. Saving there uploads it again. */
  openEditor?(navigation: ReturnType<typeof useAppNavigation>, record: Fields): void;
  /** Renders a correction that is particular to the entity, above the standard buttons. */
  Resolution?: ComponentType<{ record: Fields; error: ErrorBody | null }>;
}

const ENTITY_PRESENTERS: { [Entity in EntityName]: EntityPresenter<RecordCatalog[Entity]> } = {
  setting: { label: 'Your setting', openEditor: (navigation) => navigation.navigate('Settings') },
  child: {
    label: 'Child',
    getDetail: getChildName,
    openEditor: (navigation, { id }) => navigation.navigate('ChildForm', { childId: id }),
  },
  guardian: {
    label: 'Parent or carer',
    getDetail: (guardian) => `${guardian.name}, ${guardian.email}`,
    openEditor: (navigation) => navigation.navigate('Children'),
  },
  guardianLink: {
    label: 'Link to a parent or carer',
    openEditor: (navigation, { childId }) => navigation.navigate('ChildForm', { childId }),
  },
  attendance: {
    label: 'Attendance',
    getDetail: ({ checkIn, checkOut }) =>
      `In ${toLocalTime(checkIn)}${checkOut ? `, out ${toLocalTime(checkOut)}` : ''}`,
    openEditor: (navigation, { childId }) => navigation.navigate('ChildDetail', { childId, tab: 'Attendance' }),
    Resolution: DuplicateVisitResolution,
  },
  ownChild: {
    label: 'Your own child',
    getDetail: (ownChild) => ownChild.firstName,
    openEditor: (navigation) => navigation.navigate('SettingsSection', { section: 'ratios' }),
  },
  contract: {
    label: 'Contract',
    getDetail: (contract) => `From ${formatDate(contract.startsOn, 'year')}`,
    openEditor: (navigation, { childId, id }) => navigation.navigate('ContractForm', { childId, contractId: id }),
  },
  refund: { label: 'Refund', getDetail: (refund) => formatPence(refund.amountPence) },
  councilPayment: {
    label: 'Council payment',
    getDetail: (payment) => formatPence(payment.amountPence),
    openEditor: (navigation, { termStart }) => navigation.navigate('Funding', { date: termStart }),
  },
  term: { label: 'Term dates', getDetail: formatDateRange },
  closure: { label: 'Closure', getDetail: formatDateRange },
  absence: { label: 'Absence', getDetail: formatDateRange },
  extraBooking: {
    label: 'Extra day',
    getDetail: (booking) => `${formatDate(booking.date)}, ${formatTimeRange(booking)}`,
  },
  auditEntry: { label: 'Audit log entry' },
  invoice: {
    label: 'Invoice',
    getDetail: (invoice) =>
      `${formatDateRange({ start: invoice.periodStart, end: invoice.periodEnd })}, ${formatPence(invoice.totalPence)}`,
    openEditor: (navigation, invoice) => navigation.navigate('InvoiceBuilder', { invoiceId: invoice.id }),
  },
  payment: { label: 'Payment', getDetail: (payment) => formatPence(payment.amountPence) },
  observation: {
    label: 'Observation',
    getDetail: (observation) => observation.note,
    openEditor: (navigation, { id }) => navigation.navigate('ObservationEditor', { observationIds: [id] }),
  },
  comment: { label: 'Comment', getDetail: (comment) => comment.text },
  acknowledgement: { label: 'Acknowledgement' },
  childProfile: {
    label: 'Child’s record',
    getDetail: ({ address, parentalResponsibility, dietaryNeeds, gpName, gpPhone }) =>
      [address, parentalResponsibility, dietaryNeeds, gpName, gpPhone].filter(Boolean).join('\n'),
    openEditor: (navigation, { childId }) => navigation.navigate('ChildDetail', { childId, tab: 'Profile' }),
  },
  contact: {
    label: 'Contact',
    getDetail: (contact) => contact.name,
    openEditor: (navigation, { childId }) => navigation.navigate('ChildDetail', { childId, tab: 'Profile' }),
  },
  accident: {
    label: 'Accident record',
    getDetail: (accident) => accident.description,
    openEditor: (navigation, { id, childId }) => navigation.navigate('AccidentForm', { childId, accidentId: id }),
    Resolution: SignedAccidentResolution,
  },
  medicinePermission: { label: 'Medicine permission', getDetail: (permission) => permission.medicineName },
  medicineDose: { label: 'Medicine dose', getDetail: (dose) => `${dose.medicineName}, ${dose.dose}` },
  signature: { label: 'Signature', getDetail: (signature) => signature.signerName },
  correction: { label: 'Correction', getDetail: (correction) => correction.text },
  diaryEntry: {
    label: 'Diary entry',
    getDetail: (entry) => `${getEntryTitle(entry)} at ${toLocalTime(entry.occurredAt)}`,
    openEditor: (navigation, { childId, date }) => navigation.navigate('Diary', { childId, date }),
  },
  progressCheck: {
    label: 'Progress check',
    getDetail: (check) =>
      listWrittenSections(check)
        .map(({ text }) => text)
        .join('\n'),
    openEditor: (navigation, { childId }) => navigation.navigate('ProgressCheck', { childId }),
  },
  renewal: {
    label: 'Renewal',
    getDetail: (renewal) => renewal.name,
    openEditor: (navigation) => navigation.navigate('SettingsSection', { section: 'renewals' }),
  },
  photo: { label: 'Photo' },
  message: { label: 'Message', getDetail: (message) => message.text },
  readMark: { label: 'Messages marked as read' },
  expense: {
    label: 'Expense',
    getDetail: (expense) => formatPence(expense.amountPence),
    openEditor: (navigation, { id }) => navigation.navigate('ExpenseEditor', { expenseId: id }),
  },
  otherIncome: {
    label: 'Other income',
    getDetail: (income) => `${income.description}, ${formatPence(income.amountPence)}`,
    openEditor: (navigation, { date }) =>
      navigation.navigate('BookEntries', { taxYear: getTaxYear(date), figure: 'otherIncome' }),
  },
  journey: {
    label: 'Mileage',
    getDetail: (journey) => `${journey.name}, ${formatMiles(journey.milesHundredths)}`,
    openEditor: (navigation, { date }) =>
      navigation.navigate('BookEntries', { taxYear: getTaxYear(date), figure: 'mileage' }),
  },
  regularJourney: {
    label: 'Regular journey',
    getDetail: (journey) => journey.name,
    openEditor: (navigation) => navigation.navigate('Accounts'),
  },
  taxYearOptions: {
    label: 'Tax year choices',
    openEditor: (navigation, { taxYear }) => navigation.navigate('TaxYearSummary', { taxYear }),
  },
};

export function getEntityPresenter({ entity }: RecordChange): EntityPresenter<unknown> {
  return ENTITY_PRESENTERS[entity as EntityName] as EntityPresenter<unknown>;
}
