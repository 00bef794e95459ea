import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { SignInProvider } from '../../hooks/useProviderSignIn';
import { CONTROL_HEIGHT, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { GoogleLogo } from './GoogleLogo';

/** Each provider's guidelines prescribe these values, so they are not theme tokens. */
const BRANDS = {
  apple: {
    label: 'Continue with Apple',
    logo: <Icon name="apple" size={22} color="#FFFFFF" />,
    textColor: '#FFFFFF',
    style: { backgroundColor: '#000000', borderColor: '#000000' },
  },
  google: {
    label: 'Continue with Google',
    logo: <GoogleLogo />,
    textColor: '#1F1F1F',
    style: { backgroundColor: '#FFFFFF', borderColor: '#747775' },
  },
};

interface ProviderButtonProps {
  provider: SignInProvider;
  isBusy: boolean;
  onPress: () => void;
}

export function ProviderButton({ provider, isBusy, onPress }: ProviderButtonProps): ReactElement {
  const { label, logo, textColor, style } = BRANDS[provider];
  return (
    <Touchable label={label} aria-busy={isBusy} onPress={onPress} style={[styles.button, style]}>
      {isBusy ? <ActivityIndicator aria-hidden color={textColor} /> : logo}
      <AppText variant="cardTitle" color={textColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});
