import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/domain/care/describeCareRecord';
import { SyncMark } from '@/screens/sync/SyncMark';
import { colors, radii, spacing } from '@/styles/tokens';
import type { Correction, Signature } from '@/types/api';

import { SignatureDrawing } from './SignaturePad';

export function SignaturesCard({ signatures, isParent }: { signatures: readonly Signature[]; isParent: boolean }) {
  return (
    <Card variant="list" title={signatures.length > 1 ? 'Signatures' : 'Signature'}>
      {signatures.length === 0 && (
        <ListRow
          title="Not signed"
          subtitle={
            isParent ? 'Confirm here, or sign in person.' : 'A parent can sign in their own app, or on this device.'
          }
          leading={<IconTile icon="create" tone="yellow" />}
        />
      )}
      {signatures.map(({ id, signerName, drawing, isDrawingWithheld, signedAt }) => (
        <View key={id}>
          <ListRow
            title={signerName}
            subtitle={`${drawing !== '' || isDrawingWithheld ? 'Signed on the tablet' : 'Confirmed in the app'}\n${formatDateTime(signedAt)}`}
            leading={<IconTile icon="checkmark-circle" tone="teal" />}
            trailing={<SyncMark recordId={id} />}
          />
          {drawing !== '' && (
            <View accessible role="img" aria-label={`Signature of ${signerName}`} style={styles.drawing}>
              <SignatureDrawing drawing={drawing} />
            </View>
          )}
        </View>
      ))}
    </Card>
  );
}

export function CorrectionsCard({ corrections }: { corrections: readonly Correction[] }) {
  if (corrections.length === 0) {
    return null;
  }
  return (
    <Card title="Corrections">
      {corrections.map(({ id, text, createdAt }) => (
        <Column key={id} gap="xs">
          <Text variant="eyebrow">Added {formatDateTime(createdAt)}</Text>
          <Text selectable>{text}</Text>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { backgroundColor: colors.surfaceTint, borderRadius: radii.tile, marginBottom: spacing.md, maxWidth: 300 },
});
