import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Camp, Session } from '@sunweeks/domain/camp';
import { getRegistrationUrl } from '@sunweeks/domain/sessionSelection';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { ActionBar } from '../common/ActionBar';
import { Button } from '../common/Button';

interface CampActionsProps {
  camp: Camp;
  session: Session | undefined;
  onAssign: () => void;
}

export function CampActions({ camp, session, onAssign }: CampActionsProps): ReactElement | null {
  const { browser } = useServices();
  const showSnackbar = useSnackbar();
  const registrationUrl = getRegistrationUrl(camp, session);
  const canAssign = camp.sessions.length > 0;

  async function openRegistration(url: string): Promise<void> {
    try {
      await browser.openUrl(url);
    } catch {
      showSnackbar({
        message: "Couldn't open the camp's page.",
        action: { label: 'Retry', onPress: () => openRegistration(url) },
      });
    }
  }

  if (registrationUrl === undefined && !canAssign) {
    return null;
  }
  return (
    <ActionBar style={styles.bar}>
      {registrationUrl !== undefined && (
        <Button
          label="Register"
          variant="secondary"
          trailingIcon="open-in-new"
          onPress={() => openRegistration(registrationUrl)}
          style={styles.registerButton}
        />
      )}
      {canAssign && (
        <Button label="Assign to child…" onPress={onAssign} style={styles.assignButton} />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
  registerButton: { flexGrow: 1 },
  assignButton: { flexGrow: 5 },
});
