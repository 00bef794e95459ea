import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsOnline } from '../../store/selectors/deviceSelectors';
import { spacing } from '../../theme';
import { Notice } from '../common/Notice';

interface OfflineBannerProps {
  message?: string;
  /** Set inside a container with the screen's padding, so that the banner adds no margins. */
  isInsidePadding?: boolean;
}

/** Renders nothing while the device is online. */
export function OfflineBanner({
  message = "You're offline. Changes will sync later.",
  isInsidePadding = false,
}: OfflineBannerProps): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline) {
    return null;
  }
  return (
    <Notice variant="neutral" icon="cloud-off-outline" style={!isInsidePadding && styles.margins}>
      {message}
    </Notice>
  );
}

const styles = StyleSheet.create({
  margins: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
