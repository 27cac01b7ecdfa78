import { v5 as createNameBasedUuid } from 'uuid';
import type { Id } from '@/types/api';

/** Stored ids depend on this value, so it must never change. */
const ID_NAMESPACE = '6f1d3c52-8a47-4b0e-9d6b-2c5e7a90f4d1';

/** Returns the same id for the same parts on every device, so that creating a record twice stores it once. */
export function deriveId(...parts: (string | number)[]): Id {
  return createNameBasedUuid(JSON.stringify(parts), ID_NAMESPACE);
}
