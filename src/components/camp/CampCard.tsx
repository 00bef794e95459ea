import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { formatAgeRange } from '@sunweeks/domain/ages';
import { doRangesOverlap } from '@sunweeks/domain/calendarDate';
import type { Camp } from '@sunweeks/domain/camp';
import { formatDistance } from '@sunweeks/domain/distance';
import { summarizePrices } from '@sunweeks/domain/prices';
import { joinLabelParts } from '@sunweeks/domain/textFormatting';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPlannedSummer } from '../../store/selectors/documentSelectors';
import { selectIsSavePending } from '../../store/selectors/syncSelectors';
import { colors, radii, spacing, statusColors } from '../../theme';
import { AppText } from '../common/AppText';
import type { ButtonAction } from '../common/Button';
import { Card } from '../common/Card';
import { IconText } from '../common/IconText';
import { SkeletonBlock } from '../common/Skeleton';
import { Tag, TagList, type TagProps } from '../common/Tag';
import { TextButton } from '../common/TextButton';
import { Touchable } from '../common/Touchable';
import { PendingMarker } from '../sync/PendingMarker';
import { ActivityTags } from './ActivityTags';
import { CampCover } from './CampCover';
import { FORMAT_PRESENTATIONS } from './campPresentation';
import { SaveButton } from './SaveButton';

const COVER_WIDTH = '30%';
const COVER_MIN_HEIGHT = 116;
const MAX_ACTIVITY_TAG_COUNT = 3;
const PRICE_COLORS = { foreground: colors.inverseText, background: colors.inverseSurface };

interface CampCardProps
  extends
    PropsWithChildren,
    Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  camp: Camp;
  distanceMiles: number;
  onPress: () => void;
  /** Replaces the default unsave handler of `SaveButton`. */
  onUnsave?: () => void;
  /** A text button below the details. */
  action?: ButtonAction;
  /** Shown after the age range. */
  ageTag?: TagProps;
  /** The text of `children`, for screen readers, which read the card as one button. */
  accessibilityDetails?: string[];
}

/** `children` go below the tags and must not be interactive. */
export function CampCard({
  camp,
  distanceMiles,
  onPress,
  onUnsave,
  action,
  ageTag,
  accessibilityDetails = [],
  children,
  ...accessibilityProps
}: CampCardProps): ReactElement {
  const summer = useAppSelector(selectPlannedSummer);
  const isPending = useAppSelector(state => selectIsSavePending(state, camp.id));
  const priceText = summarizePrices(
    camp.sessions.filter(session => doRangesOverlap(session, summer)),
  );
  const distanceText = formatDistance(distanceMiles, camp.is_location_approximate);
  const agesText = formatAgeRange(camp);
  const format = FORMAT_PRESENTATIONS[camp.format];
  const hiddenActivityCount = camp.activities.length - MAX_ACTIVITY_TAG_COUNT;
  const labelParts = [
    camp.name,
    distanceText,
    format.label,
    agesText,
    ...camp.activities,
    priceText,
    ageTag !== undefined && ageTag.label,
    ...accessibilityDetails,
    isPending && 'Pending',
  ];

  return (
    <Card>
      <Touchable
        label={joinLabelParts(labelParts)}
        onPress={onPress}
        style={styles.content}
        {...accessibilityProps}
      >
        <View style={styles.cover}>
          <CampCover camp={camp} style={[StyleSheet.absoluteFill, styles.coverImage]} />
          {isPending && <PendingMarker />}
          <View style={styles.price}>
            {priceText !== null && <Tag label={priceText} colorPair={PRICE_COLORS} />}
          </View>
        </View>
        <View style={[styles.details, action && styles.detailsAboveAction]}>
          <AppText variant="cardTitle" numberOfLines={3} style={styles.name}>
            {camp.name}
          </AppText>
          <View style={styles.metadata}>
            <IconText icon="map-marker-outline" text={distanceText} />
            <IconText icon={format.icon} text={format.label} />
          </View>
          <TagList>
            <IconText icon="account-child-outline" text={agesText} />
            {ageTag !== undefined && <Tag {...ageTag} />}
          </TagList>
          <TagList>
            <ActivityTags activities={camp.activities.slice(0, MAX_ACTIVITY_TAG_COUNT)} />
            {hiddenActivityCount > 0 && (
              <Tag label={`+${hiddenActivityCount}`} colorPair={statusColors.neutral} />
            )}
          </TagList>
          {children}
        </View>
      </Touchable>
      <SaveButton camp={camp} onUnsave={onUnsave} style={styles.saveButton} />
      {/* A sibling of the card's button, because screen readers cannot reach a nested control. */}
      {action !== undefined && (
        <TextButton
          {...action}
          accessibilityLabel={`${action.label} ${camp.name}`}
          style={styles.action}
        />
      )}
    </Card>
  );
}

/** Render it inside a `SkeletonGroup`. */
export function CampCardSkeleton(): ReactElement {
  return (
    <Card style={styles.content}>
      <SkeletonBlock width={COVER_WIDTH} height={COVER_MIN_HEIGHT} borderRadius={radii.cell} />
      <View style={[styles.details, styles.skeletonDetails]}>
        <SkeletonBlock width="80%" height={18} />
        <SkeletonBlock width="60%" />
        <SkeletonBlock width="40%" />
        <SkeletonBlock height={8} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: spacing.md, padding: spacing.sm },
  cover: {
    width: COVER_WIDTH,
    minHeight: COVER_MIN_HEIGHT,
    maxHeight: 180,
    alignItems: 'flex-start',
    padding: spacing.xs,
  },
  coverImage: { borderRadius: radii.cell },
  price: { maxWidth: '100%', marginTop: 'auto' },
  details: { flex: 1, gap: spacing.xs, paddingTop: spacing.xs, paddingRight: spacing.xs },
  detailsAboveAction: { paddingBottom: spacing.xl + spacing.xs },
  action: { position: 'absolute', bottom: 0, left: COVER_WIDTH, marginLeft: spacing.lg },
  skeletonDetails: { justifyContent: 'space-around' },
  name: { marginRight: spacing.xxl },
  metadata: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  saveButton: { position: 'absolute', top: 2, right: 2 },
});
