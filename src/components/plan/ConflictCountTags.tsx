import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChildPlan } from '@sunweeks/domain/plan';
import { formatCount } from '@sunweeks/domain/textFormatting';
import { spacing } from '../../theme';
import { Tag, TagList } from '../common/Tag';
import { MARK_PRESENTATIONS } from './markPresentation';

const SEVERITY_NOUNS = [
  { severity: 'clash', singular: 'clash', plural: 'clashes' },
  { severity: 'possible_clash', singular: 'possible clash', plural: 'possible clashes' },
] as const;

export function ConflictCountTags({ plans }: { plans: ChildPlan[] }): ReactElement {
  return (
    <View style={styles.container}>
      <TagList>
        {SEVERITY_NOUNS.map(({ severity, singular, plural }) => {
          const count = plans.reduce((sum, plan) => sum + plan.conflictCounts[severity], 0);
          const label = formatCount(count, singular, plural);
          return (
            count > 0 && <Tag key={severity} label={label} {...MARK_PRESENTATIONS[severity]} />
          );
        })}
      </TagList>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', paddingHorizontal: spacing.lg },
});
