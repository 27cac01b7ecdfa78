import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { colors, type Tone } from '@/styles/tokens';

interface RecordChangeCardProps {
  title: string;
  /** What the user entered. */
  detail: string | undefined;
  tone: Tone;
  /** Explains why the server lacks the change. */
  children: ReactNode;
  buttons: (ButtonProps | false)[];
}

/** A change that only this device has, with the buttons that resolve it. */
export function RecordChangeCard({ title, detail, tone, children, buttons }: RecordChangeCardProps) {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon="cloud-offline" tone={tone} size={44} />
        <View style={styles.text}>
          <Text variant="label" role="heading">
            {title}
          </Text>
          {detail ? (
            <Text variant="bodySmall" color={colors.textMuted} selectable>
              {detail}
            </Text>
          ) : null}
        </View>
      </Row>
      {children}
      <Row isWrapping>
        {buttons.map(
          (button) => button && <Button key={button.label} variant="soft" style={styles.button} {...button} />,
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'center', flex: 1 },
  button: { flexGrow: 1 },
});
