import { Linking } from 'react-native';

import { showToast } from '@/components/overlay/toast';
import { getDialString } from '@/domain/child/family';

/** Opens the dialler. A tablet may have none, so the failure shows the number instead. */
export async function callContact({ name, phone }: { name: string; phone: string }): Promise<void> {
  try {
    await Linking.openURL(`tel:${getDialString(phone)}`);
  } catch {
    showToast({ message: `This device can’t make calls. Ring ${name} on ${phone}.`, isError: true });
  }
}
