import {
  useCallback,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Dialog from 'react-native-dialog';
import {
  ConfirmationContext,
  type ConfirmationOptions,
  type RequestConfirmation,
} from '../../hooks/useConfirmation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectUser } from '../../store/selectors/authSelectors';
import { colors, radii, spacing, typography } from '../../theme';
import { Button } from './Button';

interface ConfirmationRequest extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

/** Renders the app's one confirmation dialog, which `useConfirmation` opens. */
export function ConfirmationProvider({ children }: PropsWithChildren): ReactElement {
  // The request outlives `isVisible`, so that its text remains during the closing animation.
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  // A dialog must not outlive the account that it is about.
  const userId = useAppSelector(selectUser)?.uid;
  useLayoutEffect(() => setIsVisible(false), [userId]);

  const requestConfirmation = useCallback<RequestConfirmation>(
    options =>
      new Promise(resolve => {
        setRequest({ ...options, resolve });
        setIsVisible(true);
      }),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    setIsVisible(false);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request !== null && (
        <Dialog.Container
          visible={isVisible}
          onBackdropPress={() => closeDialog(false)}
          onRequestClose={() => closeDialog(false)}
          contentStyle={styles.content}
          blurStyle={styles.background}
          headerStyle={styles.header}
        >
          <Dialog.Title role="heading" style={styles.title}>
            {request.title}
          </Dialog.Title>
          <Dialog.Description style={styles.message}>{request.message}</Dialog.Description>
          {/* Dialog.Button has no accessibility role and a touch target under 44 points on Android. */}
          <View style={styles.buttons}>
            <Button
              variant="danger"
              label={request.confirmLabel}
              onPress={() => closeDialog(true)}
            />
            <Button
              variant="secondary"
              label={request.cancelLabel ?? 'Cancel'}
              onPress={() => closeDialog(false)}
            />
          </View>
        </Dialog.Container>
      )}
    </ConfirmationContext>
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
