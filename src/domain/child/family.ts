import type { Guardian, GuardianLink } from '@/types/api';

/** A guardian with their link to one child. */
export interface FamilyMember {
  guardian: Guardian;
  link: GuardianLink;
}

/** Returns "Sam Bell (dad)", or name alone if no relationship is recorded. */
export function formatWithRelationship(name: string, relationship: string): string {
  return relationship === '' ? name : `${name} (${relationship.toLowerCase()})`;
}

/** Returns the characters of phone to dial: "+44 (0)7700 900123" is "+447700900123". */
export function getDialString(phone: string): string {
  return phone.replace(/^(\s*\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
}
