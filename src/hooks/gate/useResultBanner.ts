import type { ComponentProps } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import type { ResultBanner } from '@/components';
import type { ValidationResult } from '@/sync/gate/validationResult';
import type { Pass, ScanRejectionReason } from '@domain';

import { useNowMs, useTimeFormatter } from '@/hooks/app';
import { parseShortCode } from '@domain';

import { usePassCacheAge } from './usePassCacheAge';

const REJECTION_TIMES = {
  already_used: { field: 'usedAt', textKey: 'admittedAt' },
  expired: { field: 'validTo', textKey: 'endedAt' },
  not_yet_valid: { field: 'validFrom', textKey: 'startsAt' },
  revoked: { field: 'revokedAt', textKey: 'revokedAt' },
} as const;

export function useResultBanner(
  result: ValidationResult,
  code: string,
): ComponentProps<typeof ResultBanner> {
  const { t } = useTranslation(['gate', 'common']);
  const { formatAge, formatDayAtTime } = useTimeFormatter();
  const nowMs = useNowMs();
  const cacheAge = usePassCacheAge();

  function getRejectionDetail(reason: ScanRejectionReason, pass?: Pass): string | undefined {
    if (reason === 'invalid_code') {
      return t(parseShortCode(code) ? 'banner.invalidShortCode' : 'banner.invalidCode');
    }
    if (reason === 'wrong_site') {
      return t('banner.wrongSite');
    }
    const { field, textKey } = REJECTION_TIMES[reason];
    const instantMs = pass?.[field];
    return instantMs === undefined
      ? undefined
      : t(`banner.${textKey}`, { time: formatDayAtTime(instantMs, nowMs) });
  }

  switch (result.status) {
    case 'checking':
      return { status: 'checking', title: t('banner.checking') };
    case 'rejected':
      return {
        detail: getRejectionDetail(result.reason, result.pass),
        status: 'danger',
        title: t(`common:denialReasons.${result.reason}`),
      };
    case 'unverified':
      return result.cause === 'access_refused'
        ? {
            detail: t('banner.refused'),
            icon: ShieldAlert,
            status: 'danger',
            title: t('banner.cantVerify'),
          }
        : {
            detail: t(result.cause === 'short_code' ? 'code.offline' : 'banner.notCached'),
            icon: CloudOff,
            status: 'danger',
            title: t('banner.cantVerifyOffline'),
          };
    case 'valid':
      return {
        detail: t('banner.confirmed', { age: formatAge(result.confirmedAt, nowMs) }),
        status: 'success',
        title: t('banner.validPass'),
      };
    case 'verified_offline':
      return { detail: cacheAge, status: 'warning', title: t('banner.verifiedOffline') };
  }
}
