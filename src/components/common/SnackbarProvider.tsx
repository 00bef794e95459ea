import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SnackbarContext, type SnackbarOptions } from '../../hooks/useSnackbar';
import { useAppStore } from '../../hooks/useAppStore';
import { selectUser } from '../../store/selectors/authSelectors';
import { observeStore } from '../../store/sync/observeStore';
import { spacing } from '../../theme';
import { Snackbar } from './Snackbar';

const DISPLAY_DURATION_MS = 5000;

/** Clears both the tab bar and an `ActionBar`. */
const BOTTOM_OFFSET = 76;

interface SnackbarProviderProps extends PropsWithChildren {
  /** Rendered in the snackbar's position while `useSnackbar` has no message. */
  fallback: ReactElement;
}

export function SnackbarProvider({ fallback, children }: SnackbarProviderProps): ReactElement {
  const [options, setOptions] = useState<SnackbarOptions | null>(null);
  const insets = useSafeAreaInsets();

  // A message must not outlive the account that it is about. Clearing it at the next render instead
  // would also clear a message shown just after the sign-out.
  const store = useAppStore();
  useEffect(
    () =>
      observeStore(
        store,
        state => selectUser(state)?.uid,
        () => setOptions(null),
      ),
    [store],
  );

  useEffect(() => {
    if (options === null) {
      return undefined;
    }
    const timer = setTimeout(() => setOptions(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [options]);

  function runAction(): void {
    setOptions(null);
    options?.action?.onPress();
  }

  return (
    <SnackbarContext value={setOptions}>
      {children}
      <View style={[styles.position, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
        {options === null ? (
          fallback
        ) : (
          <Snackbar
            message={options.message}
            actions={options.action ? [{ label: options.action.label, onPress: runAction }] : []}
          />
        )}
      </View>
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
});
