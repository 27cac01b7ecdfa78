import type { Renewal } from '@/types/api';
import type { RecordReader } from '../RecordReader';

/** Returns the renewals, soonest first. */
export function listRenewals(reader: RecordReader): Promise<Renewal[]> {
  return reader.list('renewal', { orderBy: `data ->> 'dueDate', data ->> 'name'` });
}
