import type { ReactElement } from 'react';

import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import type { CodeForm } from '@/hooks/gate';

import { Notice } from '@/components';
import { CodeField } from '@/components/organisms/gate';
import { useStoreSelector } from '@/hooks/app';
import { selectIsOffline } from '@/store';

interface CodeEntryProps {
  autoFocus?: boolean;
  codeForm: CodeForm;
  /** Absent when scanning to exit. */
  onOpenExpected?: () => void;
}

/** The code field, and what to do instead of a short code while offline. */
export function CodeEntry({ autoFocus, codeForm, onOpenExpected }: CodeEntryProps): ReactElement {
  const { t } = useTranslation('gate');
  const isOffline = useStoreSelector(selectIsOffline);
  return (
    <>
      <CodeField autoFocus={autoFocus} control={codeForm.control} onSubmit={codeForm.submit} />
      {isOffline && (
        <Notice
          action={
            onOpenExpected && {
              icon: CalendarCheck,
              label: t('actions.expected'),
              onPress: onOpenExpected,
            }
          }
          icon={CloudOff}
          message={t(onOpenExpected ? 'code.offlineEntry' : 'code.offlineExit')}
          title={t('code.offline')}
          tone="warning"
        />
      )}
    </>
  );
}
