import type { ParentSetting, Setting } from '@/types/api';
import type { ParentRecordReader, RecordReader } from '../RecordReader';

/** The setting arrives with the first page of the first sync, before any screen of the role is shown. */
function requireSetting<SettingType>(setting: SettingType | null): SettingType {
  if (!setting) {
    throw new Error('The setting record has not been pulled');
  }
  return setting;
}

export async function getSetting(reader: RecordReader): Promise<Setting> {
  return requireSetting(await reader.findFirst('setting'));
}

export async function getParentSetting(reader: ParentRecordReader): Promise<ParentSetting> {
  return requireSetting(await reader.findFirst('setting'));
}
