import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAuthErrorMessage } from '../../components/auth/authMessages';
import { ProviderButton } from '../../components/auth/ProviderButton';
import { WelcomeLayout } from '../../components/auth/WelcomeLayout';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { TextButton } from '../../components/common/TextButton';
import { useProviderSignIn, type SignInProvider } from '../../hooks/useProviderSignIn';
import type { ScreenProps } from '../../navigation/routes';
import { colors, REDUCED_MAX_FONT_SCALE, spacing } from '../../theme';

const PROVIDERS: SignInProvider[] = ['apple', 'google'];

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { activeProvider, errorCode, startSignIn } = useProviderSignIn();
  return (
    <WelcomeLayout>
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        style={styles.title}
      >
        Sunweeks
      </AppText>
      <AppText color={colors.secondaryText} style={styles.tagline}>
        Find camps near you and see the whole summer, week by week.
      </AppText>
      <View style={styles.buttons}>
        {errorCode !== null && <Notice variant="danger">{getAuthErrorMessage(errorCode)}</Notice>}
        {PROVIDERS.map(provider => (
          <ProviderButton
            key={provider}
            provider={provider}
            isBusy={provider === activeProvider}
            onPress={() => startSignIn(provider)}
          />
        ))}
        <Button
          label="Continue with email"
          icon="email-outline"
          onPress={() => navigation.navigate('EmailSignIn')}
        />
      </View>
      <View style={styles.footer}>
        <AppText variant="metadata" color={colors.secondaryText}>
          For parents and guardians.
        </AppText>
        <TextButton label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </View>
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 32, lineHeight: 40, textAlign: 'center' },
  tagline: { maxWidth: 300, alignSelf: 'center', marginTop: spacing.xs, textAlign: 'center' },
  buttons: { gap: spacing.md, marginTop: spacing.xl, marginBottom: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
