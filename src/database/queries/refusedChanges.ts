import { listRefusedChanges } from '../outbox/refusedChanges';
import type { RecordReader } from '../RecordReader';

export async function getRefusedChangeOverview(reader: RecordReader) {
  const changes = await listRefusedChanges(reader);
  const children = await reader.list('child');
  return { changes, childNamesById: new Map(children.map((child) => [child.id, child.firstName])) };
}
