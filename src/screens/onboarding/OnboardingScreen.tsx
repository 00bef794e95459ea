import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { createOnboardingFormSchema, EMPTY_CHILD_INPUT } from '@sunweeks/domain/childForm';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { FormLayout } from '../../components/common/FormLayout';
import { TextButton } from '../../components/common/TextButton';
import { ChildFieldset } from '../../components/family/ChildFieldset';
import { FormBanner } from '../../components/form/FormBanner';
import { FormCard } from '../../components/form/FormCard';
import { PrivacyNote } from '../../components/form/PrivacyNote';
import { ZipField } from '../../components/form/ZipField';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useCurrentYear } from '../../hooks/useCurrentYear';
import { useSignOut } from '../../hooks/useSignOut';
import { useTextFieldProps } from '../../hooks/useTextFieldProps';
import { useZipLookup } from '../../hooks/useZipLookup';
import { completeOnboarding } from '../../store/thunks/profileThunks';
import { colors, REDUCED_MAX_FONT_SCALE } from '../../theme';

export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { requestSignOut } = useSignOut();
  const form = useForm({
    resolver: zodResolver(createOnboardingFormSchema(useCurrentYear())),
    defaultValues: { zip: '', child: EMPTY_CHILD_INPUT },
  });
  const { isSubmitting, isSubmitSuccessful } = form.formState;
  const zipProps = useTextFieldProps(form.control, 'zip');
  const zipLookup = useZipLookup(zipProps.value);

  const submitForm = form.handleSubmit(async ({ child }) => {
    const location = await zipLookup.resolveLocation();
    if (location === null) {
      // ZipField supplies the message; focusing scrolls it into view.
      form.setError('zip', { type: 'lookup' }, { shouldFocus: true });
    } else {
      dispatch(completeOnboarding(location, child));
    }
  });

  return (
    <FormLayout
      footer={
        <Button
          label="Find camps"
          isBusy={isSubmitting || isSubmitSuccessful}
          onPress={submitForm}
        />
      }
    >
      <FormBanner artwork="sports" timeOfDay="morning" />
      <AppText role="heading" variant="title" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
        Let's set up your summer
      </AppText>
      <ZipField lookup={zipLookup} {...zipProps} />
      <FormCard>
        <View style={styles.childHeader}>
          <AppText role="heading" variant="cardTitle" style={styles.childTitle}>
            Your first child
          </AppText>
          <AppText variant="metadata" color={colors.secondaryText}>
            Optional
          </AppText>
        </View>
        <FormProvider {...form}>
          <ChildFieldset />
        </FormProvider>
      </FormCard>
      <PrivacyNote>We never collect photos or health information.</PrivacyNote>
      <TextButton label="Use a different account" onPress={requestSignOut} />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  childHeader: { flexDirection: 'row', alignItems: 'center' },
  childTitle: { flex: 1 },
});
