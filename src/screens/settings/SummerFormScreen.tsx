import type { ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { getPlannedSummer } from '@sunweeks/domain/summer';
import { createSummerFormSchema } from '@sunweeks/domain/summerForm';
import { formatCount } from '@sunweeks/domain/textFormatting';
import { listWeeks } from '@sunweeks/domain/weeks';
import { FormLayout } from '../../components/common/FormLayout';
import { SubmitButton } from '../../components/form/SubmitButton';
import { SummerRangePicker } from '../../components/settings/SummerRangePicker';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { selectCurrentDate } from '../../store/selectors/deviceSelectors';
import { selectPlannedSummer } from '../../store/selectors/documentSelectors';
import { changeSummerRange } from '../../store/thunks/profileThunks';

export function SummerFormScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const currentDate = useAppSelector(selectCurrentDate);
  const plannedSummer = useAppSelector(selectPlannedSummer);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createSummerFormSchema(currentDate)),
    defaultValues: { summer: plannedSummer },
    mode: 'onChange',
  });
  const { isDirty, isSubmitting } = formState;
  const { field, fieldState } = useController({ control, name: 'summer' });
  const closeSavedForm = useDiscardConfirmation(isDirty);

  const submitForm = handleSubmit(({ summer }) => {
    dispatch(changeSummerRange(summer));
    closeSavedForm();
  });

  return (
    <FormLayout
      title="Your summer"
      footer={
        <SubmitButton
          label={`Save ${formatCount(listWeeks(field.value).length, 'week')}`}
          errorMessage={fieldState.error?.message}
          isBusy={isSubmitting}
          isDisabled={fieldState.invalid}
          onPress={isDirty ? submitForm : closeSavedForm}
        />
      }
    >
      <SummerRangePicker
        summer={field.value}
        defaultSummer={getPlannedSummer(null, currentDate)}
        onChange={field.onChange}
      />
    </FormLayout>
  );
}
