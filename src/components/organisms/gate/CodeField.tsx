import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components';
import { normalizeShortCode, parseShortCode, SHORT_CODE_LENGTH } from '@domain';

export interface CodeValues {
  code: string;
}

interface CodeFieldProps {
  autoFocus?: boolean;
  control: Control<CodeValues>;
  onSubmit: () => unknown;
}

/** Longer text is not a mistyped short code, and is validated like a scanned one. */
const MAX_MISTYPED_LENGTH = SHORT_CODE_LENGTH + 2;

/** Takes a short code or QR text. A typing error is reported here, so that it logs no denial. */
export function CodeField({ autoFocus, control, onSubmit }: CodeFieldProps): ReactElement {
  const { t } = useTranslation('gate');

  function validateCode(text: string): string | true {
    const { length } = normalizeShortCode(text);
    if (length === 0) {
      return t('code.empty');
    }
    if (length > MAX_MISTYPED_LENGTH || parseShortCode(text)) {
      return true;
    }
    return length === SHORT_CODE_LENGTH ? t('code.lookAlike') : t('code.wrongLength', { length });
  }

  return (
    <FormTextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      autoFocus={autoFocus}
      control={control}
      hint={t('code.hint')}
      icon={Keyboard}
      label={t('code.label')}
      name="code"
      onSubmitEditing={() => void onSubmit()}
      placeholder="ABCD-2345"
      returnKeyType="go"
      rules={{ validate: validateCode }}
      spellCheck={false}
    />
  );
}
