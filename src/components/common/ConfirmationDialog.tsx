import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Dialog from 'react-native-dialog';
import type { ConfirmationOptions } from '../../hooks/useConfirmation';
import { colors, radii, REDUCED_MAX_FONT_SCALE, spacing, typography } from '../../theme';
import { Button } from './Button';

interface ConfirmationDialogProps extends ConfirmationOptions {
  /** Called after the closing animation. */
  onHidden: (isConfirmed: boolean) => void;
}

/** Opens when it mounts. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onHidden,
}: ConfirmationDialogProps): ReactElement {
  const [status, setStatus] = useState<'open' | 'confirmed' | 'cancelled'>('open');
  const isOpen = status === 'open';

  useEffect(() => {
    Keyboard.dismiss();
    // After a prevented iOS back swipe, the stack focuses the screen's input again.
    const subscription = Keyboard.addListener('keyboardWillShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    // The controls still receive presses during the closing animation.
    if (isOpen) {
      setStatus(isConfirmed ? 'confirmed' : 'cancelled');
    }
  }

  // Dialog.Container forwards `onHide` to its modal, although its props type omits it.
  const modalProps = { onHide: () => onHidden(status === 'confirmed') };

  return (
    <Dialog.Container
      visible={isOpen}
      onBackdropPress={() => closeDialog(false)}
      onRequestClose={() => closeDialog(false)}
      contentStyle={styles.content}
      blurStyle={styles.background}
      headerStyle={styles.header}
      {...modalProps}
    >
      <Dialog.Title
        role="heading"
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Dialog.Title>
      <Dialog.Description maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE} style={styles.message}>
        {message}
      </Dialog.Description>
      {/* Dialog.Button has no accessibility role and a touch target under 44 points on Android. */}
      <View style={styles.buttons}>
        <Button variant="danger" label={confirmLabel} onPress={() => closeDialog(true)} />
        <Button variant="secondary" label={cancelLabel} onPress={() => closeDialog(false)} />
      </View>
    </Dialog.Container>
  );
}

const styles = StyleSheet.create({
  content: {
    width: 300,
    margin: 0,
    padding: 0,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  background: { backgroundColor: colors.surface },
  header: { margin: spacing.xl },
  title: { ...typography.heading, color: colors.text, textAlign: 'center' },
  message: {
    ...typography.body,
    marginTop: spacing.sm,
    color: colors.secondaryText,
    textAlign: 'center',
  },
  buttons: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
