import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Activity } from '@sunweeks/domain/camp';
import { colors, radii, shadows } from '../../theme';
import { Icon } from '../common/Icon';
import { ACTIVITY_PRESENTATIONS } from './campPresentation';

interface ActivityPinProps {
  activity: Activity;
  isSelected?: boolean;
}

/** The map marker of one camp. */
export function ActivityPin({ activity, isSelected = false }: ActivityPinProps): ReactElement {
  return (
    <View style={[styles.pin, isSelected && styles.selectedPin]}>
      <Icon
        name={ACTIVITY_PRESENTATIONS[activity].icon}
        color={isSelected ? colors.inverseText : colors.primary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  selectedPin: { backgroundColor: colors.primary },
});
