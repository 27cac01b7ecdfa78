import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldError, fieldStyles } from '@/components/form/FieldFrame';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import type { Thread } from '@/database/queries/messages';
import { formatAudience } from '@/domain/message/thread';
import { PhotoAccessNotice } from '@/screens/photos/PhotoAccessNotice';
import { colors, sizes, spacing } from '@/styles/tokens';
import { typography } from '@/styles/typography';

import { DraftPhoto } from './messagePhotos';
import { useComposer } from './useComposer';

export function Composer({ thread, onSent }: { thread: Thread; onSent: () => void }) {
  const composer = useComposer(thread.child, onSent);
  const { text, setText, photoId, canSend, send, errorMessage } = composer;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.composer}>
      <FieldError message={errorMessage} />
      <PhotoAccessNotice deniedSource={composer.deniedSource} />
      {photoId !== null && <DraftPhoto photoId={photoId} onRemove={composer.removePhoto} />}
      <Row align="flex-end">
        <IconButton
          icon="camera"
          label="Add a photo"
          variant="soft"
          isRound
          isDisabled={composer.isPicking}
          onPress={composer.choosePhoto}
        />
        <View style={[styles.inputBox, isFocused && fieldStyles.focused]}>
          {/* This invisible copy gives the input the height of its text. */}
          <Text aria-hidden numberOfLines={5} style={[styles.text, styles.sizingText]}>
            {`${text}\u200B`}
          </Text>
          <TextInput
            aria-label="Message"
            placeholder="Message"
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            selectionColor={colors.accent}
            maxFontSizeMultiplier={2}
            multiline
            value={text}
            onChangeText={setText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[StyleSheet.absoluteFill, styles.text, styles.input]}
          />
        </View>
        <IconButton icon="send" label="Send" variant="primary" isRound isDisabled={!canSend} onPress={send} />
      </Row>
      <Row gap="xs" justify="center">
        <Icon name="lock-closed" size={12} color={colors.textMuted} />
        <Text variant="caption" color={colors.textMuted} numberOfLines={2} style={styles.readers}>
          {formatAudience(thread.child.firstName, thread.recipients)}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  inputBox: {
    borderColor: colors.inputBorder,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    backgroundColor: colors.background,
    flex: 1,
  },
  text: { ...typography.body, marginHorizontal: spacing.lg, paddingHorizontal: 0 },
  sizingText: { marginVertical: spacing.md, opacity: 0 },
  input: {
    color: colors.text,
    // The box shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingBottom: spacing.md,
    paddingTop: spacing.md,
    textAlignVertical: 'top',
  },
  readers: { flexShrink: 1 },
});
