import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { SearchQuery } from '@sunweeks/domain/searchQuery';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectSearchViewMode } from '../../store/selectors/searchSelectors';
import { viewModeChanged } from '../../store/slices/searchSlice';
import { colors, MIN_TOUCH_TARGET_SIZE, spacing, typography } from '../../theme';
import { Button } from '../common/Button';
import { IconText } from '../common/IconText';
import { ScreenHeader } from '../common/ScreenHeader';
import { Touchable } from '../common/Touchable';
import { FilterButton } from './FilterButton';
import { KeywordField } from './KeywordField';
import { listActiveFilters } from './searchLabels';

/** The location line's touch target extends this far over the title. */
const TITLE_OVERLAP = MIN_TOUCH_TARGET_SIZE - typography.metadata.lineHeight - spacing.sm;

interface SearchHeaderProps {
  query: SearchQuery;
  isDisabled: boolean;
  onOpenFilters: () => void;
}

export function SearchHeader({
  query,
  isDisabled,
  onOpenFilters,
}: SearchHeaderProps): ReactElement {
  const dispatch = useAppDispatch();
  const isMapMode = useAppSelector(selectSearchViewMode) === 'map';
  const areaText = `Within ${query.filters.distanceMiles} mi of ${query.location.zip}`;

  function toggleViewMode(): void {
    Keyboard.dismiss();
    dispatch(viewModeChanged(isMapMode ? 'list' : 'map'));
  }

  return (
    <>
      <ScreenHeader
        title="Find a camp"
        subtitle={
          <Touchable
            label={areaText}
            accessibilityHint="Changes the distance or the ZIP"
            disabled={isDisabled}
            onPress={onOpenFilters}
            style={styles.location}
          >
            <IconText icon="map-marker" iconColor={colors.primary} text={areaText} />
          </Touchable>
        }
        trailing={
          <Button
            isCompact
            variant="secondary"
            label={isMapMode ? 'List' : 'Map'}
            icon={isMapMode ? 'format-list-bulleted' : 'map-outline'}
            onPress={toggleViewMode}
          />
        }
      />
      <View style={styles.keywordRow}>
        <KeywordField keyword={query.filters.keyword} isDisabled={isDisabled} />
        <FilterButton
          activeFilterCount={listActiveFilters(query.filters).length}
          isDisabled={isDisabled}
          onPress={onOpenFilters}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  location: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: -TITLE_OVERLAP,
    paddingTop: TITLE_OVERLAP,
    marginBottom: -spacing.sm,
    paddingBottom: spacing.sm,
  },
  keywordRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
