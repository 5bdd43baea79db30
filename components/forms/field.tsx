import type { ComponentType } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

export interface Labelled {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
}

export interface InputProps<Value, Changed = Value> extends Labelled {
  value: Value | null | undefined;
  onChange: (value: Changed) => void;
  onBlur?: () => void;
  disabled?: boolean;
  /** Lets a form move to its first field in error. */
  focusRef?: (control: unknown) => void;
}

type FieldProps<Props extends InputProps<unknown, never>, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Called after the form has taken a value from the user. */
  onChange?: Props['onChange'];
};

/** Makes a react-hook-form field of an input. */
export function asField<Props extends InputProps<unknown, never>>(Input: ComponentType<Props>) {
  return function Field<Values extends FieldValues, Output>({
    control,
    name,
    onChange,
    ...own
  }: FieldProps<Props, Values, Output>) {
    const { field, fieldState } = useController({ control, name });
    const { ref: focusRef, value, onBlur, onChange: store } = field;
    function change(changed: never) {
      store(changed);
      onChange?.(changed);
    }
    const error = fieldState.error && { error: fieldState.error.message };
    const props = { ...own, ...error, value, onBlur, focusRef, onChange: change };
    return <Input {...(props as unknown as Props)} />;
  };
}
