import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { formatSummer } from '@sunweeks/domain/summerForm';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { PendingMarker } from '../../components/sync/PendingMarker';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentYear } from '../../hooks/useCurrentYear';
import { useSignOut } from '../../hooks/useSignOut';
import { selectUser } from '../../store/selectors/authSelectors';
import { selectPlannedSummer, selectProfile } from '../../store/selectors/documentSelectors';
import { selectIsProfilePending } from '../../store/selectors/syncSelectors';
import { colors, spacing, statusColors } from '../../theme';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const profile = useAppSelector(selectProfile);
  const summer = useAppSelector(selectPlannedSummer);
  const isProfilePending = useAppSelector(selectIsProfilePending);
  const currentYear = useCurrentYear();
  const { isFlushing, requestSignOut } = useSignOut(navigation.isFocused);

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.content}>
        <SettingsSection title="Your account" trailing={isProfilePending && <PendingMarker />}>
          <SettingsRow icon="email-outline" label="Email" value={user?.email ?? 'Not shared'} />
          <SettingsRow
            icon="map-marker-outline"
            label="ZIP code"
            value={profile?.zip}
            onPress={() => navigation.navigate('ZipForm')}
          />
          <SettingsRow
            icon="white-balance-sunny"
            label="Summer"
            value={formatSummer(summer, currentYear)}
            onPress={() => navigation.navigate('SummerForm')}
          />
          <SettingsRow
            icon="shield-check-outline"
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
        </SettingsSection>
        <SettingsSection title="Help us improve">
          <SettingsRow
            icon="message-text-outline"
            label="Send feedback"
            onPress={() => navigation.navigate('Feedback', { kind: 'feedback' })}
          />
          <SettingsRow
            icon="tent"
            label="Suggest a camp"
            onPress={() => navigation.navigate('Feedback', { kind: 'camp_suggestion' })}
          />
        </SettingsSection>
        <SettingsSection>
          <SettingsRow
            icon="logout"
            label="Sign out"
            actionColor={colors.text}
            isBusy={isFlushing}
            onPress={requestSignOut}
          />
          <SettingsRow
            icon="trash-can-outline"
            label="Delete account"
            actionColor={statusColors.danger.foreground}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </SettingsSection>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
});
