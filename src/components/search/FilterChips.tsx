import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { SearchFilters } from '@sunweeks/domain/searchQuery';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectChildren } from '../../store/selectors/documentSelectors';
import { selectDocumentsStatus } from '../../store/selectors/syncSelectors';
import { filtersChanged } from '../../store/slices/searchSlice';
import { spacing } from '../../theme';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { AgeChips } from './AgeChips';
import { listActiveFilters } from './searchLabels';

interface FilterChipsProps {
  filters: SearchFilters;
  isDisabled: boolean;
  onOpenWeeks: () => void;
}

/** A row that switches the child or the week, above a row of the removable active filters. */
export function FilterChips({ filters, isDisabled, onOpenWeeks }: FilterChipsProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasNoChild = useAppSelector(
    state => selectDocumentsStatus(state) === 'loaded' && selectChildren(state).length === 0,
  );
  const activeFilters = listActiveFilters(filters);

  return (
    <View style={styles.rows}>
      <ChipRow>
        <AgeChips
          role="radio"
          childIds={filters.childIds}
          isDisabled={isDisabled}
          onChange={childIds => dispatch(filtersChanged({ childIds }))}
        />
        {hasNoChild && (
          <Chip
            role="button"
            label="Add a child"
            icon="plus"
            onPress={() => navigation.navigate('ChildForm')}
          />
        )}
        <Chip
          role="button"
          label="Week"
          trailingIcon="chevron-down"
          isSelected={filters.weekStart !== null}
          isDisabled={isDisabled}
          onPress={onOpenWeeks}
        />
      </ChipRow>
      {activeFilters.length > 0 && (
        <ChipRow>
          {activeFilters.map(({ label, changes }) => (
            <Chip
              key={label}
              isSelected
              role="button"
              label={label}
              accessibilityLabel={`Remove filter: ${label}`}
              trailingIcon="close"
              isDisabled={isDisabled}
              onPress={() => dispatch(filtersChanged(changes))}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { paddingBottom: spacing.xs },
});
