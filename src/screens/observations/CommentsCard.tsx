import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import type { ObservationDetails } from '@/database/queries/observations';
import { getFirstName } from '@/domain/text/formatText';
import { formatRelativeDate } from '@/domain/time/formatDate';
import { toLocalDate, toLocalTime } from '@/domain/time/londonTime';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import { SyncMark } from '@/screens/sync/SyncMark';
import { colors, radii, spacing } from '@/styles/tokens';
import type { Comment } from '@/types/api';
import { CommentForm } from './CommentForm';
import { FeedbackSummary } from './FeedbackSummary';
import type { CommentFormState } from './useCommentForm';

function CommentRow({ comment }: { comment: Comment }) {
  const { user } = useWorkspace();
  const { id, authorUserId, authorName, createdAt, text } = comment;
  const isOwn = authorUserId === user.id;
  const timeText = `${formatRelativeDate(toLocalDate(createdAt), useToday())}, ${toLocalTime(createdAt)}`;
  return (
    <Row align="flex-start">
      <Avatar id={authorUserId} name={authorName} size={32} />
      <Column gap="xs" style={[styles.bubble, isOwn && styles.ownBubble]}>
        <Row isWrapping>
          <Text variant="label">{isOwn ? 'You' : getFirstName(authorName)}</Text>
          <Text variant="caption" color={colors.textMuted}>
            {timeText}
          </Text>
          <SyncMark recordId={id} />
        </Row>
        <Text variant="bodySmall" selectable>
          {text}
        </Text>
      </Column>
    </Row>
  );
}

export function CommentsCard({ details, form }: { details: ObservationDetails; form: CommentFormState }) {
  const { observation, child, acknowledgements, comments } = details;
  const { membership } = useWorkspace();
  const readers =
    membership.role === 'parent'
      ? `${membership.settingName} and ${child.firstName}’s family`
      : `${child.firstName}’s family`;
  return (
    <Card title="Comments">
      <FeedbackSummary acknowledgements={acknowledgements} />
      {comments.map((comment) => (
        <CommentRow key={comment.id} comment={comment} />
      ))}
      {observation.status === 'shared' && <CommentForm observation={observation} form={form} />}
      <Text variant="caption" color={colors.textMuted}>
        {observation.status === 'shared' ? `${readers} can read comments.` : 'Share this observation to comment on it.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: {
    backgroundColor: colors.background,
    borderRadius: radii.tile,
    borderTopLeftRadius: spacing.xs,
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  ownBubble: { backgroundColor: colors.primarySoft },
});
