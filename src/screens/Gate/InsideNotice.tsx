import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import type { AppNavigation } from '@/navigation/routes';

import { Notice } from '@/components';
import { useNowMs, useStoreSelector, useTimeFormatter } from '@/hooks/app';
import { selectInsideVisitOfPass } from '@/store';

interface InsideNoticeProps {
  canAdmit: boolean;
  /** The visit that this screen creates, which is not an earlier visit. */
  newVisitId: string;
  passId: string;
}

/** Null unless the holder of the pass has a visit without an exit. */
export function InsideNotice({
  canAdmit,
  newVisitId,
  passId,
}: InsideNoticeProps): ReactElement | null {
  const { t } = useTranslation('gate');
  const navigation = useNavigation<AppNavigation>();
  const { formatTimestamp } = useTimeFormatter();
  const nowMs = useNowMs();
  const visit = useStoreSelector((state) => selectInsideVisitOfPass(state, passId));
  if (!visit || visit.id === newVisitId) {
    return null;
  }
  return (
    <Notice
      action={{
        icon: LogOut,
        label: t('actions.logExit'),
        onPress: () => navigation.navigate('Exit', { visitId: visit.id }),
      }}
      message={canAdmit ? t('inside.missedExit') : undefined}
      title={t('inside.since', { time: formatTimestamp(visit.entryAt, nowMs) })}
      tone="warning"
    />
  );
}
