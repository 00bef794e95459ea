import type { ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { createChildFormSchema, EMPTY_CHILD_INPUT } from '@sunweeks/domain/childForm';
import { MAX_CHILD_COUNT } from '@sunweeks/domain/userDocuments';
import { Button } from '../../components/common/Button';
import { FormLayout } from '../../components/common/FormLayout';
import { Notice } from '../../components/common/Notice';
import { ChildFieldset } from '../../components/family/ChildFieldset';
import { ChildLimitNotice } from '../../components/family/ChildLimitNotice';
import { FormBanner } from '../../components/form/FormBanner';
import { FormCard } from '../../components/form/FormCard';
import { PrivacyNote } from '../../components/form/PrivacyNote';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useCurrentYear } from '../../hooks/useCurrentYear';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { ScreenProps } from '../../navigation/routes';
import { selectChildren } from '../../store/selectors/documentSelectors';
import { addChild, updateChild } from '../../store/thunks/childThunks';

export function ChildFormScreen({ route }: ScreenProps<'ChildForm'>): ReactElement {
  const childId = route.params?.childId;
  const isNewChild = childId === undefined;
  const dispatch = useAppDispatch();
  const children = useAppSelector(selectChildren);
  const storedChild = children.find(child => child.id === childId);
  const { first_name, birth_year } = storedChild ?? EMPTY_CHILD_INPUT;
  const form = useForm({
    resolver: zodResolver(createChildFormSchema(useCurrentYear(), storedChild?.birth_year)),
    defaultValues: { child: { first_name, birth_year } },
  });
  const { isDirty, dirtyFields, isSubmitting, isSubmitSuccessful } = form.formState;

  const isBusy = isSubmitting || isSubmitSuccessful;
  const isLimitReached = isNewChild && !isBusy && children.length >= MAX_CHILD_COUNT;
  const isChildDeleted = !isNewChild && storedChild === undefined;
  const closeSavedForm = useDiscardConfirmation(isDirty && !isChildDeleted);

  const submitForm = form.handleSubmit(({ child }) => {
    if (isNewChild) {
      dispatch(addChild(child));
    } else {
      // An unedited field may have been changed on another device since the form opened.
      dispatch(
        updateChild(childId, {
          first_name: dirtyFields.child?.first_name ? child.first_name : undefined,
          birth_year: dirtyFields.child?.birth_year ? child.birth_year : undefined,
        }),
      );
    }
    closeSavedForm();
  });

  return (
    <FormLayout
      title={isNewChild ? 'Add a child' : 'Edit child'}
      footer={
        <Button
          label="Save"
          isBusy={isBusy}
          isDisabled={isLimitReached || isChildDeleted}
          onPress={submitForm}
        />
      }
    >
      <FormBanner artwork="other" timeOfDay="noon" />
      {isLimitReached && <ChildLimitNotice />}
      {isChildDeleted && (
        <Notice variant="warning">This child was deleted on another device.</Notice>
      )}
      <FormCard>
        <FormProvider {...form}>
          <ChildFieldset />
        </FormProvider>
      </FormCard>
      <PrivacyNote>
        We use the birth year to find camps for the right age. We never collect photos or health
        information.
      </PrivacyNote>
    </FormLayout>
  );
}
