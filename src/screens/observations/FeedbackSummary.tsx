import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { describeFeedback } from '@/domain/observation/feedback';
import { useWorkspace } from '@/hooks/useWorkspace';
import { colors, tones } from '@/styles/tokens';
import type { Acknowledgement } from '@/types/api';

interface FeedbackSummaryProps {
  acknowledgements: Acknowledgement[];
  commentCount?: number;
}

/** Renders nothing when there is no feedback. */
export function FeedbackSummary({ acknowledgements, commentCount = 0 }: FeedbackSummaryProps) {
  const { user } = useWorkspace();
  const description = describeFeedback(acknowledgements, commentCount, user.id);
  if (description === '') {
    return null;
  }
  return (
    <Row>
      <Icon name={acknowledgements.length > 0 ? 'heart' : 'chatbubble'} size={16} color={tones.pink.text} />
      <Text variant="caption" color={colors.textMuted} style={styles.text}>
        {description}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
