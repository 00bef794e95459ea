import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAgeRange, getAgeInYear, getAgeMatch } from '@sunweeks/domain/ages';
import type { Camp } from '@sunweeks/domain/camp';
import { joinMetadata } from '@sunweeks/domain/textFormatting';
import type { Child } from '@sunweeks/domain/userDocuments';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectChildren } from '../../store/selectors/documentSelectors';
import { selectSummerYear } from '../../store/selectors/summerSelectors';
import { selectIsSavePending } from '../../store/selectors/syncSelectors';
import { colors, REDUCED_MAX_FONT_SCALE, spacing } from '../../theme';
import { ActivityTags } from '../camp/ActivityTags';
import {
  FORMAT_PRESENTATIONS,
  getApproximateAgeTag,
  OPERATOR_TYPE_LABELS,
} from '../camp/campPresentation';
import { ChildTag } from '../child/ChildTag';
import { AppText } from '../common/AppText';
import { Tag, TagList } from '../common/Tag';
import { PendingMarker } from '../sync/PendingMarker';

function AgeFitTag({ camp, child }: { camp: Camp; child: Child }): ReactElement | null {
  const summerYear = useAppSelector(selectSummerYear);
  switch (getAgeMatch(camp, getAgeInYear(child.birth_year, summerYear))) {
    case 'exact':
      return <ChildTag childId={child.id} icon="check" label={`Fits ${child.first_name}`} />;
    case 'approximate':
      return <Tag {...getApproximateAgeTag(child.first_name)} />;
    case 'none':
      return null;
  }
}

export function CampSummary({ camp }: { camp: Camp }): ReactElement {
  const children = useAppSelector(selectChildren);
  const isPending = useAppSelector(state => selectIsSavePending(state, camp.id));
  return (
    <View style={styles.summary}>
      <View>
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
          style={styles.name}
        >
          {camp.name}
        </AppText>
        <AppText color={colors.secondaryText}>
          {joinMetadata([
            OPERATOR_TYPE_LABELS[camp.operator_type],
            FORMAT_PRESENTATIONS[camp.format].label,
            formatAgeRange(camp),
          ])}
        </AppText>
      </View>
      <TagList>
        <ActivityTags activities={camp.activities} />
        {children.map(child => (
          <AgeFitTag key={child.id} camp={camp} child={child} />
        ))}
        {isPending && <PendingMarker />}
      </TagList>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  name: { fontSize: 24, lineHeight: 30, marginBottom: 2 },
});
