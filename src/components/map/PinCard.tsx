import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SearchQuery } from '@sunweeks/domain/searchQuery';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCachedCamp } from '../../store/selectors/campSelectors';
import { selectIsOnline } from '../../store/selectors/deviceSelectors';
import { selectPinCamp } from '../../store/selectors/searchSelectors';
import { colors, spacing } from '../../theme';
import { CampCardSkeleton } from '../camp/CampCard';
import { AppText } from '../common/AppText';
import type { ButtonAction } from '../common/Button';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { SkeletonGroup } from '../common/Skeleton';
import { TextButton } from '../common/TextButton';
import { SearchResultCard } from '../search/SearchResultCard';

interface MessageCardProps {
  icon: IconName;
  message: string;
  action?: ButtonAction;
}

function MessageCard({ icon, message, action }: MessageCardProps): ReactElement {
  return (
    <Card style={styles.messageCard}>
      <Icon name={icon} size={24} color={colors.secondaryText} />
      <AppText style={styles.message}>{message}</AppText>
      {action !== undefined && <TextButton {...action} />}
    </Card>
  );
}

interface PinCardProps {
  campId: string;
  query: SearchQuery;
  hasLoadFailed: boolean;
  onRetry: () => void;
}

/** The card of a pin, whose camp may lie beyond the loaded pages. */
export function PinCard({ campId, query, hasLoadFailed, onRetry }: PinCardProps): ReactElement {
  const camp = useAppSelector(state => selectPinCamp(state, campId));
  const isRemoved = useAppSelector(state => selectCachedCamp(state, campId).status === 'removed');
  const isOnline = useAppSelector(selectIsOnline);

  if (camp !== null) {
    return <SearchResultCard camp={camp} query={query} />;
  }
  if (isRemoved) {
    return <MessageCard icon="information-outline" message="This camp is no longer listed." />;
  }
  if (!isOnline) {
    return (
      <MessageCard
        icon="cloud-off-outline"
        message="This camp will load when you're back online."
      />
    );
  }
  if (hasLoadFailed) {
    return (
      <MessageCard
        icon="alert-circle-outline"
        message="We couldn't load this camp."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  // The outer card keeps the map from showing through the pulsing skeleton.
  return (
    <Card>
      <SkeletonGroup label="Loading camp">
        <CampCardSkeleton />
      </SkeletonGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  messageCard: {
    minHeight: 132,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  message: { textAlign: 'center' },
});
