import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useAppSelector } from '../hooks/useAppStore';
import { EmailSignInScreen } from '../screens/auth/EmailSignInScreen';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { CampDetailScreen } from '../screens/camp/CampDetailScreen';
import { ChildFormScreen } from '../screens/family/ChildFormScreen';
import { FeedbackScreen } from '../screens/feedback/FeedbackScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SummerFormScreen } from '../screens/settings/SummerFormScreen';
import { ZipFormScreen } from '../screens/settings/ZipFormScreen';
import { ProfileUnavailableScreen } from '../screens/startup/ProfileUnavailableScreen';
import { SplashScreen } from '../screens/startup/SplashScreen';
import { selectAppPhase } from '../store/selectors/authSelectors';
import { colors } from '../theme';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackParams>();

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.surface,
    text: colors.text,
    border: colors.border,
  },
};

export function RootNavigator(): ReactElement {
  const phase = useAppSelector(selectAppPhase);
  const isMotionReduced = useReducedMotion();

  if (phase === 'starting' || phase === 'loading_profile') {
    return <SplashScreen />;
  }
  if (phase === 'profile_unavailable') {
    return <ProfileUnavailableScreen />;
  }
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isMotionReduced ? 'none' : undefined,
        }}
      >
        {phase === 'signed_out' && (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
            <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
          </>
        )}
        {phase === 'onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
        {phase === 'ready' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="CampDetail" component={CampDetailScreen} />
            <Stack.Screen name="ChildForm" component={ChildFormScreen} />
            <Stack.Screen name="Feedback" component={FeedbackScreen} />
            <Stack.Screen name="ZipForm" component={ZipFormScreen} />
            <Stack.Screen name="SummerForm" component={SummerFormScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          </>
        )}
        {/* The key closes this screen when the session starts or ends. */}
        <Stack.Screen name="Privacy" component={PrivacyScreen} navigationKey={phase} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
