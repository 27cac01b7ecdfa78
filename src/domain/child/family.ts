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
