import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '@sunweeks/domain/distance';
import { formatCount, formatInteger } from '@sunweeks/domain/textFormatting';
import { colors, MIN_TOUCH_TARGET_SIZE, radii, shadows, spacing } from '../../theme';
import type { PinGroup } from '../../utils/pinClusters';
import { ActivityPin } from '../camp/ActivityPin';
import { ACTIVITY_PRESENTATIONS } from '../camp/campPresentation';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface PinMarkerProps {
  group: PinGroup;
  distanceMiles: number;
  isSelected: boolean;
  onPress: () => void;
}

function describeGroup(group: PinGroup): string {
  switch (group.type) {
    case 'camp':
      return `${ACTIVITY_PRESENTATIONS[group.activity].label} camp`;
    case 'venue':
      return `${formatCount(group.campCount, 'camp')} at one location`;
    case 'cluster':
      return `Zoom in on ${formatCount(group.campCount, 'camp')}`;
  }
}

export function PinMarker({
  group,
  distanceMiles,
  isSelected,
  onPress,
}: PinMarkerProps): ReactElement {
  const color = isSelected ? colors.inverseText : colors.primary;
  return (
    <Touchable
      label={`${describeGroup(group)}, ${formatDistance(distanceMiles)}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      {group.type === 'camp' ? (
        <ActivityPin activity={group.activity} isSelected={isSelected} />
      ) : (
        <View style={[styles.badge, isSelected && styles.selectedBadge]}>
          {group.type === 'venue' && <Icon name="map-marker" size={15} color={color} />}
          <AppText variant="cardTitle" color={color} allowFontScaling={false}>
            {formatInteger(group.campCount)}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: MIN_TOUCH_TARGET_SIZE,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    minWidth: 40,
    height: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  selectedBadge: { backgroundColor: colors.primary },
});
