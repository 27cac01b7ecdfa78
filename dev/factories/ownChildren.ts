import { randomUUID } from 'node:crypto';
import type { OwnChild } from '@/types/api';

export function buildOwnChild(overrides: Partial<OwnChild> = {}): OwnChild {
  return {
    id: randomUUID(),
    firstName: 'Ellie',
    dob: '2024-05-02',
    schoolStartDate: null,
    isAlwaysPresent: true,
    bookings: [],
    isPresentInHolidays: false,
    ...overrides,
  };
}
