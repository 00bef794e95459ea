import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconText } from '../common/IconText';

interface CampNameCardProps extends PropsWithChildren {
  campName: string;
  isRemoved: boolean;
  onUnsave: () => void;
}

/** The card of a saved camp of which only the name is known: not loaded yet, or deleted. */
export function CampNameCard({
  campName,
  isRemoved,
  onUnsave,
  children,
}: CampNameCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.details}>
        <AppText variant="cardTitle">{campName}</AppText>
        {!isRemoved && <IconText icon="cloud-download-outline" text="Details haven't loaded yet" />}
        {children}
      </View>
      <IconButton
        label={`Unsave ${campName}`}
        icon="heart"
        color={colors.primary}
        onPress={onUnsave}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 2 },
  details: { flex: 1, gap: spacing.xs, padding: spacing.md },
});
