import type { AuditAction, AuditDetails } from '@/types/api';

import { describeAuditEntry } from './describeAuditEntry';

function getDescription(action: AuditAction, details: AuditDetails): string {
  const entry = {
    id: 'entry',
    childId: null,
    date: '2027-07-01',
    occurredAt: '2027-07-01T16:00:00Z',
    actorName: 'Maya',
  };
  return describeAuditEntry({ ...entry, action, details }).description;
}

test('describes a capacity override with the head count and capacity', () => {
  const description = getDescription('capacityOverride', { childName: 'Theo Bell', headCount: 4, capacity: 3 });

  expect(description).toBe('Theo Bell made 4 children, with a capacity of 3');
});

test('describes an edit with both visits in London time', () => {
  const description = getDescription('attendanceEdited', {
    childName: 'Theo Bell',
    previousCheckIn: '2027-07-01T07:00:00Z',
    previousCheckOut: '2027-07-01T12:05:00Z',
    checkIn: '2027-07-01T07:00:00Z',
    checkOut: '2027-07-01T12:20:00Z',
  });

  expect(description).toBe('Theo Bell: from Thu 1 Jul 08:00–13:05 to Thu 1 Jul 08:00–13:20');
});

test('describes the removal of an open record', () => {
  const description = getDescription('attendanceRemoved', {
    childName: 'Theo Bell',
    previousCheckIn: '2027-07-01T07:00:00Z',
  });

  expect(description).toBe('Theo Bell: Thu 1 Jul 08:00, not checked out');
});

test('describes a payment reversal with its amount and invoice number', () => {
  const description = getDescription('paymentReversed', { invoiceNumber: 'INV-0007', amountPence: 13500 });

  expect(description).toBe('£135.00 on INV-0007');
});
