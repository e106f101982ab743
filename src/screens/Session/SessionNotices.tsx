import type { ReactElement } from 'react';

import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { useStoreSelector, useTimeFormatter } from '@/hooks/app';
import { useUnreadHandoverNote } from '@/hooks/handover';
import { useSessionExpiry } from '@/hooks/session';
import { selectHasClockSkew, selectNeedsPassword } from '@/store';
import { MINUTE_MS } from '@domain';

import { HandoverNotice } from './HandoverNotice';
import { RenewalSheet } from './RenewalSheet';

function ClockSkewNotice(): ReactElement {
  const { t } = useTranslation('session');
  const { formatDuration } = useTimeFormatter();
  const offsetMinutes = useStoreSelector(({ clock }) => Math.round(clock.offsetMs / MINUTE_MS));
  const duration = formatDuration(Math.abs(offsetMinutes) * MINUTE_MS);
  return (
    <Notice
      icon={Clock}
      message={t('notices.clockHint')}
      title={t(offsetMinutes > 0 ? 'notices.clockBehind' : 'notices.clockAhead', { duration })}
      tone="warning"
    />
  );
}

/** Renders no element when there is nothing to report, so that it adds no gap to its parent. */
export function SessionNotices(): ReactElement {
  const { t } = useTranslation('session');
  const { formatTime } = useTimeFormatter();
  const { expiresAt, isExpiring } = useSessionExpiry();
  const needsPassword = useStoreSelector(selectNeedsPassword);
  const hasClockSkew = useStoreSelector(selectHasClockSkew);
  const { markRead, note } = useUnreadHandoverNote();
  const [isRenewing, setIsRenewing] = useState(false);
  const openRenewal = (): void => setIsRenewing(true);

  return (
    <>
      {needsPassword && (
        <Notice
          action={{ label: t('notices.enterPassword'), onPress: openRenewal }}
          icon={KeyRound}
          message={t('notices.passwordHint')}
          title={t('notices.passwordTitle')}
          tone="warning"
        />
      )}
      {isExpiring && !needsPassword && (
        <Notice
          action={{ label: t('notices.renew'), onPress: openRenewal }}
          icon={KeyRound}
          message={t('notices.expiryHint')}
          title={t('notices.expiryTitle', { time: formatTime(expiresAt) })}
          tone="warning"
        />
      )}
      {hasClockSkew && <ClockSkewNotice />}
      {note && <HandoverNotice key={note.id} note={note} onAcknowledge={() => markRead(note.id)} />}
      {isRenewing && <RenewalSheet onClose={() => setIsRenewing(false)} />}
    </>
  );
}
