import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { getChildName } from '@/domain/child/childName';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Child } from '@/types/api';

export function ProgressCheckHeader({ child, actions }: { child?: Child; actions?: ReactNode }) {
  const navigation = useAppNavigation();
  return (
    <ScreenHeader
      title="Progress check"
      subtitle={child && `${getChildName(child)} at age two`}
      actions={actions}
      onBack={navigation.goBack}
    />
  );
}
