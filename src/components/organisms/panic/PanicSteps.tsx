import type { ReactElement } from 'react';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';

import type { PanicAlert } from '@domain';

import { sizes } from '@/assets/theme';
import { formatCoordinates } from '@/utils';

import type { PanicStatus } from './statusAppearance';

import { Icon } from '../../atoms';
import { ListRow, RowGroup } from '../../molecules';

interface PanicStepsProps {
  alert: PanicAlert;
  formatTime: (instantMs: number) => string;
  isOffline: boolean;
  isSaved: boolean;
  status: PanicStatus;
}

interface Step {
  state: keyof typeof STEP_ICONS;
  subtitle?: string;
  title: string;
}

const STEP_ICONS = {
  done: { icon: CircleCheck, tone: 'success' },
  failed: { icon: CircleAlert, tone: 'warning' },
  waiting: { icon: CircleDashed, tone: 'secondary' },
} as const;

const UNDELIVERED_KEYS = {
  paused: 'steps.needsSignIn',
  queued: 'steps.waiting',
  sending: 'steps.sending',
} as const;

function isUndelivered(status: PanicStatus): status is keyof typeof UNDELIVERED_KEYS {
  return status in UNDELIVERED_KEYS;
}

export function PanicSteps({
  alert,
  formatTime,
  isOffline,
  isSaved,
  status,
}: PanicStepsProps): ReactElement {
  const { t } = useTranslation('panic');

  function appendTime(text: string | undefined, instantMs: number | undefined): string {
    return [text, instantMs && formatTime(instantMs)].filter(Boolean).join(' · ');
  }

  function getCreationStep(): Step {
    const { createdAt, lat, lng } = alert;
    const location =
      lat === undefined || lng === undefined
        ? t('steps.noLocation')
        : formatCoordinates({ lat, lng });
    const subtitle = appendTime(location, createdAt);
    if (!isUndelivered(status)) {
      return { state: 'done', subtitle, title: t('steps.raised') };
    }
    return isSaved
      ? { state: 'done', subtitle, title: t('steps.saved') }
      : { state: 'failed', subtitle, title: t('steps.notSaved') };
  }

  function getDeliveryStep(): Step {
    const title = t('steps.delivery');
    return isUndelivered(status)
      ? { state: 'waiting', subtitle: t(UNDELIVERED_KEYS[status]), title }
      : { state: 'done', subtitle: appendTime(t('steps.delivered'), alert.receivedAt), title };
  }

  function getResponseStep(): Step {
    const title = t('steps.response');
    if (isUndelivered(status)) {
      return { state: 'waiting', title };
    }
    if (status === 'sent') {
      return isOffline
        ? { state: 'failed', subtitle: t('steps.responseOffline'), title }
        : { state: 'waiting', subtitle: t('steps.awaitingResponse'), title };
    }
    const { ackAt, ackByName, resolvedAt, resolvedByName } = alert;
    const subtitle = appendTime(ackByName ?? resolvedByName, ackAt ?? resolvedAt);
    return { state: 'done', subtitle, title };
  }

  return (
    <RowGroup>
      {[getCreationStep(), getDeliveryStep(), getResponseStep()].map(({ state, ...text }) => (
        <ListRow
          {...text}
          key={text.title}
          leading={<Icon {...STEP_ICONS[state]} size={sizes.headerIcon} />}
        />
      ))}
    </RowGroup>
  );
}
