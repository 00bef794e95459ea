import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { ActionBar } from './ActionBar';
import { BackButton } from './BackButton';
import { FormScrollView } from './FormScrollView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface FormLayoutProps extends PropsWithChildren {
  /** Shown with a back button. Omit it on a screen that has no previous screen. */
  title?: string;
  /** Stays visible above the keyboard. */
  footer?: ReactElement;
}

/** A screen of scrolling content that stays usable while the keyboard is open. */
export function FormLayout({ title, footer, children }: FormLayoutProps): ReactElement {
  return (
    <Screen>
      {/* Android is edge-to-edge and does not resize the window, so it needs `padding` too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        {title !== undefined && <ScreenHeader title={title} leading={<BackButton />} />}
        <FormScrollView>{children}</FormScrollView>
        {footer !== undefined && <ActionBar>{footer}</ActionBar>}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
