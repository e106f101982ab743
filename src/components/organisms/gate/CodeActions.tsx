import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components';

interface CodeActionsProps {
  onOpenExpected?: () => void;
  onSubmit: () => Promise<void>;
}

export function CodeActions({ onOpenExpected, onSubmit }: CodeActionsProps): ReactElement {
  const { t } = useTranslation('gate');
  return (
    <ButtonRow>
      {onOpenExpected && (
        <Button
          label={t('actions.expected')}
          onPress={onOpenExpected}
          size="medium"
          variant="outline"
        />
      )}
      <Button label={t('code.check')} onPress={onSubmit} size="medium" />
    </ButtonRow>
  );
}
