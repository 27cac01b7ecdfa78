import type { AuditAction, AuditEntry } from '@/types/api';

import type { RecordReader } from '../RecordReader';

/** Returns the newest entries first. An empty `actions` matches every entry. */
export function listAuditEntries(reader: RecordReader, actions: AuditAction[], limit: number): Promise<AuditEntry[]> {
  return reader.list('auditEntry', {
    where: actions.length > 0 ? `data ->> 'action' IN (SELECT value FROM json_each(?))` : undefined,
    parameters: [JSON.stringify(actions)],
    orderBy: `date DESC, data ->> 'occurredAt' DESC`,
    limit,
  });
}
