import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '../Button';
import { Row } from '../layout/Stack';

interface DialogActionsProps extends Pick<ButtonProps, 'icon' | 'isLoading' | 'isDisabled'> {
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  onCancel: () => void;
  isDestructive?: boolean;
}

export function DialogActions({
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  onCancel,
  isDestructive = false,
  ...confirmButtonProps
}: DialogActionsProps) {
  return (
    <Row align="stretch" justify="center" isWrapping>
      <Button label={cancelLabel} variant="muted" onPress={onCancel} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        size="large"
        onPress={onConfirm}
        style={styles.confirmButton}
        {...confirmButtonProps}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  confirmButton: { flexBasis: 160, flexGrow: 1 },
});
