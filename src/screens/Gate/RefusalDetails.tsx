import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import type { AppNavigation } from '@/navigation/routes';
import type { ScanState } from '@/sync/gate/createScan';

import { IconLine, Notice, RowGroup, SettingsRow } from '@/components';

interface RefusalDetailsProps extends Pick<ScanState, 'denialState' | 'result'> {
  onRetryDenial: () => Promise<void>;
  typedCode?: string;
}

/** The denial state of a red result, and the actions that do not fit in the footer. */
export function RefusalDetails({
  denialState,
  onRetryDenial,
  result,
  typedCode,
}: RefusalDetailsProps): ReactElement {
  const { t } = useTranslation(['gate', 'common']);
  const navigation = useNavigation<AppNavigation>();
  const isUnverified = result.status === 'unverified';
  const canEditCode = typedCode !== undefined && !result.pass;

  return (
    <>
      {denialState === 'recorded' && <IconLine icon={History} text={t('denial.recorded')} />}
      {denialState === 'failed' && (
        <Notice
          action={{ label: t('common:actions.retry'), onPress: onRetryDenial }}
          message={t('denial.failed')}
          tone="danger"
        />
      )}
      {isUnverified && (
        <IconLine
          icon={Info}
          text={t(result.cause === 'access_refused' ? 'unverified.refusedHint' : 'unverified.hint')}
        />
      )}
      {(canEditCode || isUnverified) && (
        <RowGroup>
          {canEditCode && (
            <SettingsRow
              hasChevron
              icon={Pencil}
              onPress={() =>
                navigation.popTo('Scanner', { codeToEdit: typedCode, purpose: 'entry' })
              }
              title={t('actions.editCode')}
            />
          )}
          {isUnverified && (
            <SettingsRow
              hasChevron
              icon={CalendarCheck}
              onPress={() => navigation.replace('Expected')}
              title={t('actions.expected')}
            />
          )}
          {isUnverified && (
            <SettingsRow
              hasChevron
              icon={ScanLine}
              onPress={() => navigation.goBack()}
              title={t('actions.scanNext')}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
