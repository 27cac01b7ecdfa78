import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface ObservationPlaceholderProps {
  isMissing?: boolean;
  error?: unknown;
  onRetry?: () => void;
}

/** The screen that stands in for an observation that is loading, failed to load, or no longer exists. */
export function ObservationPlaceholder({ isMissing, error, onRetry }: ObservationPlaceholderProps) {
  const navigation = useAppNavigation();

  function renderContent() {
    if (error && onRetry) {
      return <ErrorState onRetry={onRetry} />;
    }
    if (isMissing) {
      return (
        <EmptyState title="This observation isn’t available" message="It has been deleted, or is no longer shared.">
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    return <Skeleton height={320} />;
  }

  return <Screen header={<ScreenHeader title="Observation" onBack={navigation.goBack} />}>{renderContent()}</Screen>;
}
