import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextFieldProps } from '../components/common/TextField';

interface ControlledFieldProps extends Pick<TextFieldProps, 'ref' | 'onBlur' | 'errorMessage'> {
  value: string;
  onChangeText: (text: string) => void;
}

/**
 * Returns the props that bind a `TextField`, or a field built on it, to the form's field `name`.
 * Whenever that field is revalidated, so is the field `dependentName`.
 */
export function useTextFieldProps<Input extends FieldValues, Output>(
  control: Control<Input, unknown, Output>,
  name: FieldPath<Input>,
  dependentName?: FieldPath<Input>,
): ControlledFieldProps {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
  return {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    errorMessage: fieldState.error?.message,
  };
}
