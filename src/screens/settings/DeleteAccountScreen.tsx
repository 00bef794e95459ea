import type { ReactElement } from 'react';
import { formatInteger } from '@sunweeks/domain/textFormatting';
import { AppText } from '../../components/common/AppText';
import { FormLayout } from '../../components/common/FormLayout';
import { Notice } from '../../components/common/Notice';
import { SubmitButton } from '../../components/form/SubmitButton';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDeleteAccount } from '../../hooks/useDeleteAccount';
import { selectUser } from '../../store/selectors/authSelectors';
import { selectIsOnline } from '../../store/selectors/deviceSelectors';
import {
  selectAssignments,
  selectChildren,
  selectSaves,
} from '../../store/selectors/documentSelectors';

const OFFLINE_MESSAGE = "You're offline. Connect to delete your account.";

export function DeleteAccountScreen(): ReactElement {
  const user = useAppSelector(selectUser);
  const isOnline = useAppSelector(selectIsOnline);
  const childCount = useAppSelector(selectChildren).length;
  const saveCount = useAppSelector(selectSaves).length;
  const assignmentCount = useAppSelector(selectAssignments).length;
  const { isDeleting, errorMessage, requestDeletion } = useDeleteAccount();

  return (
    <FormLayout
      title="Delete account"
      footer={
        <SubmitButton
          label="Delete my account"
          variant="danger"
          errorMessage={isOnline ? errorMessage : OFFLINE_MESSAGE}
          isBusy={isDeleting}
          isDisabled={!isOnline}
          onPress={requestDeletion}
        />
      }
    >
      <AppText>This permanently deletes your Sunweeks account, on all of your devices.</AppText>
      <SettingsSection title="What gets deleted">
        <SettingsRow icon="account-outline" label="Your sign-in, email and ZIP code" />
        <SettingsRow
          icon="account-group-outline"
          label="Children"
          value={formatInteger(childCount)}
        />
        <SettingsRow icon="heart-outline" label="Saved camps" value={formatInteger(saveCount)} />
        <SettingsRow
          icon="calendar-month-outline"
          label="Assignments"
          value={formatInteger(assignmentCount)}
        />
        <SettingsRow icon="message-text-outline" label="Feedback you've sent" />
      </SettingsSection>
      <Notice variant="warning">This doesn't cancel anything you've booked with a camp.</Notice>
      {user?.isAppleAccount === true && (
        <Notice variant="neutral" icon="apple">
          Apple will ask you to sign in once more, so that we can disconnect your Apple Account.
        </Notice>
      )}
    </FormLayout>
  );
}
