import type { Contact, Guardian } from '@/types/api';

export const RECOMMENDED_EMERGENCY_CONTACT_COUNT = 3;

/** A guardian or a contact. */
type Person = Pick<Guardian, 'id' | 'name' | 'relationship' | 'phone'>;

/** Returns the people to ring, guardians first. */
export function listEmergencyContacts(guardians: readonly Guardian[], contacts: readonly Contact[]): Person[] {
  return [...guardians, ...contacts.filter((contact) => contact.isEmergencyContact)].filter(
    ({ phone }) => phone !== '',
  );
}

/** Returns address on one line. */
export function formatAddress(address: string): string {
  return address.replace(/,?\s*\n\s*/g, ', ');
}
