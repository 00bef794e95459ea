import { useMemo, useState } from 'react';
import { Animated, type NativeScrollEvent, type ScrollViewProps } from 'react-native';

const FADE_DISTANCE = 30;

interface TitleBarFade {
  opacity: Animated.AnimatedInterpolation<number>;
  /** True from the middle of the fade. */
  isVisible: boolean;
  handleScroll: ScrollViewProps['onScroll'];
}

/** Fades a title bar in, so that it is opaque from the scroll offset `endOffset`. */
export function useTitleBarFade(endOffset: number): TitleBarFade {
  const [scrollY] = useState(() => new Animated.Value(0));
  const [isVisible, setIsVisible] = useState(false);
  const animation = useMemo(
    () => ({
      opacity: scrollY.interpolate<number>({
        inputRange: [endOffset - FADE_DISTANCE, endOffset],
        outputRange: [0, 1],
        extrapolate: 'clamp',
      }),
      handleScroll: Animated.event<NativeScrollEvent>(
        [{ nativeEvent: { contentOffset: { y: scrollY } } }],
        {
          useNativeDriver: true,
          listener: ({ nativeEvent }) =>
            setIsVisible(nativeEvent.contentOffset.y > endOffset - FADE_DISTANCE / 2),
        },
      ),
    }),
    [endOffset, scrollY],
  );
  return { ...animation, isVisible };
}
