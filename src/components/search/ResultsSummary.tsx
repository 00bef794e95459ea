import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@sunweeks/domain/textFormatting';
import { useAppSelector } from '../../hooks/useAppStore';
import type { SearchResults } from '../../store/search/searchResults';
import { selectResultChildren } from '../../store/selectors/searchSelectors';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { FuzzyMatchNotice } from './FuzzyMatchNotice';
import { formatChildLabels } from './searchLabels';

export function ResultsSummary({ results }: { results: SearchResults }): ReactElement {
  const children = useAppSelector(selectResultChildren);
  return (
    <View style={styles.summary}>
      <View aria-live="polite" style={styles.row}>
        <AppText role="status" variant="metadata" color={colors.secondaryText} style={styles.count}>
          <AppText variant="label">{formatCount(results.totalCount, 'camp')}</AppText>
          {children.length > 0 && ` for ${formatChildLabels(children)}`}
        </AppText>
        <AppText variant="metadata" color={colors.secondaryText}>
          Nearest first
        </AppText>
      </View>
      {results.isFuzzyMatch && <FuzzyMatchNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  count: { flex: 1 },
});
