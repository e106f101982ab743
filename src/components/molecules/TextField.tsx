import type { ReactElement } from 'react';

import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sizes } from '@/assets/theme';

import type { FieldProps } from './Field';
import type { InputBoxProps } from './InputBox';

import { IconButton } from '../atoms';
import { Field } from './Field';
import { InputBox } from './InputBox';

export interface TextFieldProps
  extends FieldProps, Omit<InputBoxProps, 'hasError' | 'secureTextEntry'> {
  /** Masks the text and adds a reveal button. */
  isPassword?: boolean;
}

export function TextField({
  error,
  hint,
  isOptional,
  isPassword = false,
  label,
  style,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = isPassword && (
    <IconButton
      icon={isRevealed ? EyeOff : Eye}
      iconSize={sizes.rowIcon}
      label={t(isRevealed ? 'fields.hidePassword' : 'fields.showPassword')}
      onPress={() => setIsRevealed(!isRevealed)}
      tone="secondary"
    />
  );

  return (
    <Field error={error} hint={hint} isOptional={isOptional} label={label} style={style}>
      <InputBox
        accessibilityHint={error ?? hint}
        aria-label={label}
        autoCapitalize={isPassword ? 'none' : undefined}
        autoCorrect={isPassword ? false : undefined}
        {...inputProps}
        hasError={Boolean(error)}
        secureTextEntry={isPassword && !isRevealed}
        trailing={trailing ?? revealButton}
      />
    </Field>
  );
}
