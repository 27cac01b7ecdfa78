import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import type { Participant, ThreadRow } from '@/domain/message/thread';
import { getFirstName } from '@/domain/text/formatText';
import { formatRelativeDate } from '@/domain/time/formatDate';
import { toLocalTime } from '@/domain/time/londonTime';
import { colors, radii, spacing } from '@/styles/tokens';
import type { LocalDate } from '@/types/api';

import { SentPhoto } from './messagePhotos';
import { MessageStatus } from './MessageStatus';

const MAX_BUBBLE_WIDTH = 480;
const PHOTO_BUBBLE_WIDTH = 300;

interface MessageBubbleProps {
  row: ThreadRow;
  isOwn: boolean;
  recipients: readonly Participant[];
  today: LocalDate;
}

export function MessageBubble({ row, isOwn, recipients, today }: MessageBubbleProps) {
  const { message, separatorDate, isFirstInGroup } = row;
  const textColor = isOwn ? colors.textInverse : colors.text;
  return (
    <View style={styles.row}>
      {separatorDate && (
        <View style={styles.separator}>
          <Chip label={formatRelativeDate(separatorDate, today)} tone="grey" />
        </View>
      )}
      <View style={[styles.message, isOwn ? styles.ownMessage : styles.otherMessage]}>
        {!isOwn && isFirstInGroup && (
          <Text variant="captionStrong" color={colors.textMuted} numberOfLines={1}>
            {getFirstName(message.senderName)}
          </Text>
        )}
        <View
          style={[
            styles.bubble,
            message.photoId !== null && styles.photoBubble,
            isOwn ? styles.ownBubble : styles.otherBubble,
          ]}
        >
          {message.photoId !== null && <SentPhoto photoId={message.photoId} placeholderColor={textColor} />}
          {message.text !== '' && (
            <Text selectable color={textColor} style={styles.text}>
              {message.text}
            </Text>
          )}
        </View>
        {isOwn ? (
          <MessageStatus message={message} recipients={recipients} />
        ) : (
          <Text variant="caption" color={colors.textMuted}>
            {toLocalTime(message.sentAt)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  separator: { alignItems: 'center', paddingBottom: spacing.md, paddingTop: spacing.sm },
  message: { gap: spacing.xs, maxWidth: MAX_BUBBLE_WIDTH, width: '84%' },
  ownMessage: { alignItems: 'flex-end', alignSelf: 'flex-end' },
  otherMessage: { alignItems: 'flex-start' },
  bubble: { borderRadius: radii.card, borderWidth: 1, maxWidth: '100%', padding: spacing.xs },
  photoBubble: { width: PHOTO_BUBBLE_WIDTH },
  ownBubble: { backgroundColor: colors.primary, borderBottomRightRadius: spacing.xs, borderColor: colors.primary },
  otherBubble: { backgroundColor: colors.surface, borderBottomLeftRadius: spacing.xs, borderColor: colors.border },
  text: { paddingHorizontal: spacing.sm + 2, paddingVertical: spacing.xs + 1 },
});
