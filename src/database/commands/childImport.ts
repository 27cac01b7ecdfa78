import type { ChildFormOutput } from '@/domain/child/childForm';
import { getChildKey } from '@/domain/childImport/previewChildren';
import type { RecordWriter } from '../RecordWriter';
import { saveChild } from './children';

/** Saves each child as the child form does, so siblings share guardians. Returns how many were not already stored. */
export async function importChildren(writer: RecordWriter, children: readonly ChildFormOutput[]): Promise<number> {
  const storedKeys = new Set((await writer.list('child')).map(getChildKey));
  const newChildren = children.filter((child) => !storedKeys.has(getChildKey(child)));
  for (const child of newChildren) {
    await saveChild(writer, child, null);
  }
  return newChildren.length;
}
