import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../assets/illustrations/Logo';
import { SkeletonGroup } from '../../components/common/Skeleton';
import { colors } from '../../theme';

/** Continues the native launch screen while the account loads. */
export function SplashScreen(): ReactElement {
  return (
    <View style={styles.screen}>
      <SkeletonGroup label="Loading Sunweeks">
        <Logo size={120} />
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
});
