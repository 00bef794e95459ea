import type { ReactElement } from 'react';
import type { SignInProvider } from '../../hooks/useProviderSignIn';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { GoogleLogo } from './GoogleLogo';

/** Each provider's guidelines prescribe these values, so they are not theme tokens. */
const BRAND_PROPS = {
  apple: {
    label: 'Continue with Apple',
    leading: <Icon name="apple" size={22} color="#FFFFFF" />,
    brandColors: { content: '#FFFFFF', fill: '#000000', border: '#000000' },
  },
  google: {
    label: 'Continue with Google',
    leading: <GoogleLogo />,
    brandColors: { content: '#1F1F1F', fill: '#FFFFFF', border: '#747775' },
  },
};

interface ProviderButtonProps {
  provider: SignInProvider;
  isBusy: boolean;
  onPress: () => void;
}

export function ProviderButton({ provider, isBusy, onPress }: ProviderButtonProps): ReactElement {
  return <Button {...BRAND_PROPS[provider]} isBusy={isBusy} onPress={onPress} />;
}
