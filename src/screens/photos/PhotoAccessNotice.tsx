import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAdapters } from '@/hooks/useAdapters';
import type { ImageSource } from '@/services/device/adapters';

const TITLES: Record<ImageSource, string> = {
  camera: 'Wellies can’t use the camera',
  library: 'Wellies can’t open your photos',
};

/** Renders nothing while `deniedSource` is null. */
export function PhotoAccessNotice({ deniedSource }: { deniedSource: ImageSource | null }) {
  const { imagePicker } = useAdapters();
  if (!deniedSource) {
    return null;
  }
  return (
    <Notice
      variant="warning"
      title={TITLES[deniedSource]}
      message="You can carry on without photos, or allow access in your device’s settings."
      action={<Button label="Open settings" variant="surface" onPress={imagePicker.openSystemSettings} />}
    />
  );
}
