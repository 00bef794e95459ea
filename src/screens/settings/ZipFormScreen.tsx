import type { ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { zipFormSchema } from '@sunweeks/domain/zipForm';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { FormLayout } from '../../components/common/FormLayout';
import { FormCard } from '../../components/form/FormCard';
import { PrivacyNote } from '../../components/form/PrivacyNote';
import { ZipField } from '../../components/form/ZipField';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useTextFieldProps } from '../../hooks/useTextFieldProps';
import { useZipLookup } from '../../hooks/useZipLookup';
import type { ScreenProps } from '../../navigation/routes';
import { selectProfile } from '../../store/selectors/documentSelectors';
import { changeZip } from '../../store/thunks/profileThunks';
import { colors } from '../../theme';

export function ZipFormScreen({ navigation }: ScreenProps<'ZipForm'>): ReactElement {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(zipFormSchema),
    defaultValues: { zip: profile?.zip ?? '' },
  });
  const { isDirty, isSubmitting } = formState;
  const zipProps = useTextFieldProps(control, 'zip');
  const zipLookup = useZipLookup(zipProps.value);
  const closeSavedForm = useDiscardConfirmation(isDirty && !isSubmitting);

  const submitForm = handleSubmit(async () => {
    const location = await zipLookup.resolveLocation();
    // Going back during the lookup cancels the change.
    if (location !== null && navigation.isFocused()) {
      dispatch(changeZip(location));
      closeSavedForm();
    }
  });

  return (
    <FormLayout
      title="Your ZIP code"
      footer={
        <Button
          label="Save"
          isBusy={isSubmitting}
          onPress={isDirty ? submitForm : closeSavedForm}
        />
      }
    >
      <FormCard>
        <AppText color={colors.secondaryText}>
          Searches and distances start from the center of this ZIP code.
        </AppText>
        <ZipField lookup={zipLookup} selectTextOnFocus {...zipProps} />
      </FormCard>
      <PrivacyNote>We never ask for your phone's location.</PrivacyNote>
    </FormLayout>
  );
}
