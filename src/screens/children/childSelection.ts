import { create } from 'zustand';

import type { Id } from '@/types/api';

/** The child in the detail pane of Children. The child form also sets it, so it lives outside that screen. */
export const useSelectedChildId = create<Id | null>(() => null);

export function selectChild(childId: Id): void {
  useSelectedChildId.setState(childId);
}
