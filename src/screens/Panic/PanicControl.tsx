import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import type { PanicControlVariant } from '@/components/organisms/panic';

import { useFloatingMessage } from '@/components';
import { PanicHoldControl } from '@/components/organisms/panic';
import { useRuntime } from '@/hooks/app';

export function PanicControl({ variant }: { variant: PanicControlVariant }): ReactElement {
  const { t } = useTranslation('panic');
  const { panic } = useRuntime();
  const showMessage = useFloatingMessage();

  function explainHold(): void {
    showMessage({
      description: t('control.tapHintDetail'),
      title: t('control.tapHint'),
      tone: 'info',
    });
  }

  return <PanicHoldControl onHold={panic.raiseAlert} onTap={explainHold} variant={variant} />;
}
