import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { colors, type Tone } from '@/styles/tokens';

const TOPICS: { title: string; text: string; icon: IconName; tone: Tone }[] = [
  {
    title: 'What is stored about families',
    text: 'For each child: their details, health and dietary needs, family and emergency contacts, contract, attendance, diary, observations, progress checks, photos, accidents, medicines, signatures, messages, invoices and payments. For each account: its email address and a scrambled form of its password. Card numbers never reach Wellies.',
    icon: 'albums',
    tone: 'teal',
  },
  {
    title: 'What is stored about the childminder',
    text: 'The setting’s address and bank details, and anything else they choose to add: expenses, receipts, mileage, tax figures, renewal dates and their own children’s details for ratios. An imported bank statement stays on the device, and only the payments recorded from it are kept.',
    icon: 'briefcase',
    tone: 'grey',
  },
  {
    title: 'Who can see it',
    text: 'The childminder sees everything in their own setting. A parent sees only their own child, the setting’s details and its term dates. They never see drafts, medical notes, another parent’s contact details or the childminder’s accounts. Invoices also go out by email. There are no adverts and no tracking.',
    icon: 'eye',
    tone: 'purple',
  },
  {
    title: 'Photos',
    text: 'A photo of a child can be added only with consent, and the place where it was taken is removed. If consent is withdrawn, parents no longer see that child’s photos.',
    icon: 'camera',
    tone: 'pink',
  },
  {
    title: 'On this device',
    text: 'A copy of your records stays here so that Wellies works without a connection. Keep a passcode on your device. Signing out removes the copy.',
    icon: 'tablet-portrait',
    tone: 'yellow',
  },
  {
    title: 'Getting a copy, and leaving',
    text: 'A childminder can export everything from Settings, and a parent can ask their childminder for a copy. Deleting a childminder’s account erases the whole setting. When a parent deletes theirs, the setting keeps their contact details, messages, signatures and invoices.',
    icon: 'exit',
    tone: 'lime',
  },
];

export function PrivacySection() {
  return TOPICS.map(({ title, text, icon, tone }) => (
    <Card key={title}>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Text variant="bodyStrong" role="heading" style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text variant="bodySmall" color={colors.textMuted}>
        {text}
      </Text>
    </Card>
  ));
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
