import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SnackbarContext, type SnackbarOptions } from '../../hooks/useSnackbar';
import { useUserChangeListener } from '../../hooks/useUserChangeListener';
import { spacing } from '../../theme';
import { Snackbar } from './Snackbar';

const DISPLAY_DURATION_MS = 5000;

/** Exceeds the height of both the tab bar and an `ActionBar`. */
const BOTTOM_OFFSET = 76;

interface SnackbarProviderProps extends PropsWithChildren {
  /** Rendered in the snackbar's position while `useSnackbar` has no message. */
  fallback: ReactElement;
}

export function SnackbarProvider({ fallback, children }: SnackbarProviderProps): ReactElement {
  const [options, setOptions] = useState<SnackbarOptions | null>(null);
  const insets = useSafeAreaInsets();

  // A message must not outlive the account that it is about.
  useUserChangeListener(() => setOptions(null));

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
      <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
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
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
});
