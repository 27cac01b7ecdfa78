import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Child } from '@/types/api';

export function ProgressCheckHeader({ child, actions }: { child?: Child; actions?: ReactNode }) {
  const navigation = useAppNavigation();
  return (
    <ScreenHeader
      eyebrow={child && `${child.firstName} at age two`}
      title="Progress check"
      actions={actions}
      onBack={navigation.goBack}
    />
  );
}
