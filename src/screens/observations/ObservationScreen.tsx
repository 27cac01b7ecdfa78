import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { findObservationDetails } from '@/database/queries/observations';
import { formatDate } from '@/domain/time/formatDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { ScreenProps } from '@/navigation/routes';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import type { Id } from '@/types/api';
import { CommentsCard } from './CommentsCard';
import { AcknowledgeButton, ChildminderActions } from './ObservationActions';
import { ObservationContent } from './ObservationContent';
import { ObservationPlaceholder } from './ObservationPlaceholder';
import { useCommentForm } from './useCommentForm';

/** Shows one observation to either role. */
export function ObservationScreen({ route }: ScreenProps<{ observationId: Id }>) {
  const navigation = useAppNavigation();
  const { membership } = useWorkspace();
  const { data: details, error, retry } = useLiveQuery(findObservationDetails, route.params.observationId);
  const commentForm = useCommentForm();
  if (!details) {
    return <ObservationPlaceholder isMissing={details === null} error={error} onRetry={retry} />;
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={`${details.child.firstName}’s observation`}
          subtitle={formatDate(details.observation.date, 'longYear')}
          leading={<ChildAvatar child={details.child} size={44} />}
          onBack={navigation.goBack}
        />
      }
      sidePanel={
        <>
          {membership.role === 'parent' ? (
            <AcknowledgeButton details={details} />
          ) : (
            <ChildminderActions details={details} />
          )}
          <CommentsCard details={details} form={commentForm} />
        </>
      }
    >
      <ObservationContent details={details} />
    </Screen>
  );
}
