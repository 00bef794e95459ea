import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import {
  Animated,
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, radii } from '../../theme';

const PULSE_DURATION_MS = 700;

interface SkeletonGroupProps extends PropsWithChildren {
  /** What a screen reader announces, such as "Loading camps". */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its skeleton blocks and presents them to a screen reader as one progress indicator. */
export function SkeletonGroup({ label, style, children }: SkeletonGroupProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const steps = [0.55, 1].map(toValue =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[style, { opacity }]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  borderRadius = radii.tag,
}: SkeletonBlockProps): ReactElement {
  return <View style={[styles.block, { width, height, borderRadius }]} />;
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.skeleton },
});
