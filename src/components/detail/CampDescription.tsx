import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';

const MAX_UNCOLLAPSED_LENGTH = 240;
const COLLAPSED_LINE_COUNT = 3;

export function CampDescription({ description }: { description: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (description.length <= MAX_UNCOLLAPSED_LENGTH) {
    return <AppText>{description}</AppText>;
  }
  return (
    <View>
      <AppText numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>{description}</AppText>
      <TextButton
        label={isExpanded ? 'Show less' : 'Show more'}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
