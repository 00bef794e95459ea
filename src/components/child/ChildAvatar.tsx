import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Child } from '@sunweeks/domain/userDocuments';
import { useChildColors } from '../../hooks/useChildColors';
import { colors, radii } from '../../theme';
import { AppText } from '../common/AppText';

interface ChildAvatarProps {
  child: Child;
  isLarge?: boolean;
}

export function ChildAvatar({ child, isLarge = false }: ChildAvatarProps): ReactElement {
  const { foreground } = useChildColors(child.id);
  // Spreading splits by code point, so the initial is never half of a surrogate pair.
  const [initial = ''] = [...child.first_name];
  return (
    <View
      aria-hidden
      style={[styles.avatar, isLarge && styles.largeAvatar, { backgroundColor: foreground }]}
    >
      <AppText
        variant={isLarge ? 'heading' : 'tag'}
        color={colors.inverseText}
        allowFontScaling={false}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  largeAvatar: { width: 48, height: 48 },
});
