import type { ReactElement } from 'react';
import type { FieldPathByValue, FieldValues, UseControllerProps } from 'react-hook-form';

import { useController } from 'react-hook-form';

import type { TextFieldProps } from './TextField';

import { TextField } from './TextField';

type FormTextFieldProps<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
> = Omit<TextFieldProps, 'error' | 'onBlur' | 'onChangeText' | 'ref' | 'value'> &
  Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'>;

/** A `TextField` bound to a react-hook-form value. Rule messages are shown as they are. */
export function FormTextField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>({ control, name, rules, ...fieldProps }: FormTextFieldProps<Values, Name>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      {...fieldProps}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={field.onChange}
      ref={field.ref}
      value={field.value}
    />
  );
}
