import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SEARCH_DISTANCES_MILES } from '@sunweeks/domain/search';
import type { FilterDraft } from '../../hooks/useFilterDraft';
import { spacing } from '../../theme';
import { SegmentedControl } from '../common/SegmentedControl';
import { ZipField } from '../form/ZipField';
import { FilterSection } from './FilterSection';

const DISTANCE_OPTIONS = SEARCH_DISTANCES_MILES.map(value => ({ value, label: `${value} mi` }));

interface AreaFieldsProps {
  draft: FilterDraft;
  homeZip: string;
  zipErrorMessage?: string;
}

/** The filter sheet's distance, and the ZIP that it is measured from. */
export function AreaFields({ draft, homeZip, zipErrorMessage }: AreaFieldsProps): ReactElement {
  // A field that is present when the sheet opens must not open the keyboard.
  const [shouldFocusZip, setShouldFocusZip] = useState(false);

  function showZipField(): void {
    setShouldFocusZip(true);
    draft.changeOtherZip('');
  }

  return (
    <FilterSection
      title={draft.query === null ? 'Distance' : `Distance from ${draft.query.location.zip}`}
      action={
        draft.otherZip === null
          ? { label: 'Another ZIP', onPress: showZipField }
          : { label: `Use ${homeZip}`, onPress: () => draft.changeOtherZip(null) }
      }
    >
      <View style={styles.fields}>
        {draft.otherZip !== null && (
          <ZipField
            label="ZIP code for this search"
            value={draft.otherZip}
            onChangeText={draft.changeOtherZip}
            lookup={draft.zipLookup}
            errorMessage={zipErrorMessage}
            autoFocus={shouldFocusZip}
          />
        )}
        <SegmentedControl
          label="Distance"
          options={DISTANCE_OPTIONS}
          value={draft.filters.distanceMiles}
          onChange={distanceMiles => draft.changeFilters({ distanceMiles })}
        />
      </View>
    </FilterSection>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
