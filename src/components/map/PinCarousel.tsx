import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SearchQuery } from '@sunweeks/domain/searchQuery';
import { formatCount } from '@sunweeks/domain/textFormatting';
import { usePinCampLoader } from '../../hooks/usePinCampLoader';
import { colors, spacing } from '../../theme';
import { IconButton } from '../common/IconButton';
import { Tag } from '../common/Tag';
import { PinCard } from './PinCard';

const POSITION_COLORS = { foreground: colors.inverseText, background: colors.inverseSurface };
const LIST_PADDING = spacing.md;

interface PinCarouselProps {
  campIds: string[];
  query: SearchQuery;
  onClose: () => void;
}

/** The card of a pin, or the cards of a venue side by side. */
export function PinCarousel({ campIds, query, onClose }: PinCarouselProps): ReactElement {
  const [activeIndex, setActiveIndex] = useState(0);
  const { hasFailed, retryLoad } = usePinCampLoader(campIds, activeIndex);
  const isVenue = campIds.length > 1;
  // A venue's cards are narrower, so that the edge of the next one shows.
  const itemWidth = useWindowDimensions().width - 2 * LIST_PADDING - (isVenue ? spacing.lg : 0);

  function updateActiveIndex(scrollOffset: number): void {
    setActiveIndex(Math.max(0, Math.min(campIds.length - 1, Math.round(scrollOffset / itemWidth))));
  }

  return (
    <>
      <View style={styles.header}>
        {isVenue && (
          <Tag
            label={`${activeIndex + 1} of ${formatCount(campIds.length, 'camp')} here`}
            colorPair={POSITION_COLORS}
          />
        )}
        <IconButton isElevated label="Close" icon="close" onPress={onClose} style={styles.close} />
      </View>
      <FlatList
        horizontal
        aria-label="Camps at this location"
        data={campIds}
        keyExtractor={campId => campId}
        renderItem={({ item: campId }) => (
          <View style={[styles.item, { width: itemWidth }]}>
            <PinCard campId={campId} query={query} hasLoadFailed={hasFailed} onRetry={retryLoad} />
          </View>
        )}
        getItemLayout={(_campIds, index) => ({
          index,
          length: itemWidth,
          offset: LIST_PADDING + index * itemWidth,
        })}
        initialNumToRender={2}
        windowSize={5}
        scrollEnabled={isVenue}
        snapToInterval={itemWidth}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        onScroll={event => updateActiveIndex(event.nativeEvent.contentOffset.x)}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  close: { marginLeft: 'auto' },
  content: {
    alignItems: 'flex-end',
    paddingHorizontal: LIST_PADDING,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  item: { paddingHorizontal: spacing.xs },
});
