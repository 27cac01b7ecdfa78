import type { Guardian } from '@/types/api';
import type { RecordReader } from '../RecordReader';
import { listAllChildren, listGuardians } from './children';

interface GuardianAccess {
  guardian: Guardian;
  childNames: string[];
}

/** Returns the guardians of current children, and any other guardian who still has a code or access. */
export async function listGuardianAccess(reader: RecordReader): Promise<GuardianAccess[]> {
  const children = await listAllChildren(reader);
  const links = await reader.list('guardianLink');
  return (await listGuardians(reader)).flatMap((guardian) => {
    const childIds = links.filter((link) => link.guardianId === guardian.id).map((link) => link.childId);
    const linkedChildren = children.filter((child) => childIds.includes(child.id));
    const isListed = linkedChildren.some((child) => !child.archived) || (guardian.inviteStatus ?? 'none') !== 'none';
    return isListed ? [{ guardian, childNames: linkedChildren.map((child) => child.firstName) }] : [];
  });
}
