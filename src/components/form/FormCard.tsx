import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card } from '../common/Card';

/** Groups related fields. */
export function FormCard({ children }: PropsWithChildren): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
});
