import { useWorkspace } from '@/hooks/useWorkspace';
import type { Setting } from '@/types/api';

export function useUpdateSetting(): (changes: Partial<Setting>) => Promise<Setting> {
  const { database, membership } = useWorkspace();
  return (changes) => database.write((writer) => writer.update('setting', membership.settingId, changes));
}
