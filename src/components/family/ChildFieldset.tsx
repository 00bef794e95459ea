import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { listBirthYearOptions, type ChildFormInput } from '@sunweeks/domain/childForm';
import { useCurrentYear } from '../../hooks/useCurrentYear';
import { useTextFieldProps } from '../../hooks/useTextFieldProps';
import { TextField } from '../common/TextField';
import { PickerField } from '../form/PickerField';

/** The first name and birth year. Render it inside the `FormProvider` of a form with a `child`. */
export function ChildFieldset(): ReactElement {
  const { control } = useFormContext<ChildFormInput>();
  // In onboarding, each field is required only while the other has a value.
  const firstNameProps = useTextFieldProps(control, 'child.first_name', 'child.birth_year');
  const birthYear = useController({
    control,
    name: 'child.birth_year',
    rules: { deps: 'child.first_name' },
  });
  const yearOptions = listBirthYearOptions(useCurrentYear()).map(year => ({
    value: year,
    label: String(year),
  }));

  return (
    <>
      <TextField
        label="First name"
        autoCapitalize="words"
        autoCorrect={false}
        // Autofill would offer the parent's own name.
        autoComplete="off"
        enterKeyHint="done"
        {...firstNameProps}
      />
      <PickerField
        label="Birth year"
        options={[{ value: null, label: 'Choose a year' }, ...yearOptions]}
        value={birthYear.field.value}
        onChange={birthYear.field.onChange}
        errorMessage={birthYear.fieldState.error?.message}
      />
    </>
  );
}
