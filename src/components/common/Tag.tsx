import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, type ColorPair } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TagProps {
  label: string;
  colorPair: ColorPair;
  icon?: IconName;
}

export function Tag({ label, colorPair, icon }: TagProps): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: colorPair.background }]}>
      {icon !== undefined && <Icon name={icon} size={14} color={colorPair.foreground} />}
      <AppText variant="tag" color={colorPair.foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** Lays out `children`, then `tags`, in wrapping lines. */
export function TagList({
  tags = [],
  children,
}: PropsWithChildren<{ tags?: TagProps[] }>): ReactElement {
  return (
    <View style={styles.list}>
      {children}
      {tags.map((tag, index) => (
        <Tag key={index} {...tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
  list: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
});
