import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import type { ButtonAction } from '../common/Button';
import { TextButton } from '../common/TextButton';

interface FilterSectionProps extends PropsWithChildren {
  title: string;
  action?: ButtonAction;
}

export function FilterSection({ title, action, children }: FilterSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
        {action !== undefined && <TextButton {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, paddingVertical: spacing.xs },
});
