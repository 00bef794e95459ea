import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsOnline } from '../../store/selectors/deviceSelectors';
import { spacing } from '../../theme';
import { Notice } from '../common/Notice';

/** Renders nothing while the device is online. */
export function OfflineBanner({
  message = "You're offline. Changes will sync later.",
}: {
  message?: string;
}): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline) {
    return null;
  }
  return (
    <Notice variant="neutral" icon="cloud-off-outline" style={styles.banner}>
      {message}
    </Notice>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
