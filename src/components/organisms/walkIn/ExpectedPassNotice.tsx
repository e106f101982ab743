import type { ReactElement } from 'react';

import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';

import type { PassRejectionReason, PassType } from '@domain';

import { Notice } from '@/components';

import { getPassProblemStyle } from './passProblemStyle';

export interface ExpectedPassSummary {
  /** The entry time of an open visit on the pass. */
  insideSinceText?: string;
  rejectionReason: PassRejectionReason | null;
  type: PassType;
  validityText: string;
}

/** Never green: a name does not prove that the visitor holds the pass. */
export function ExpectedPassNotice({
  insideSinceText,
  rejectionReason,
  type,
  validityText,
}: ExpectedPassSummary): ReactElement {
  const { t } = useTranslation(['walkIn', 'common', 'gate']);
  const summary = `${t(`common:passTypes.${type}`)} · ${validityText}`;

  if (rejectionReason) {
    return (
      <Notice
        {...getPassProblemStyle(rejectionReason)}
        message={`${summary}\n${t('pass.notUsed')}`}
        title={t(`common:denialReasons.${rejectionReason}`)}
      />
    );
  }
  return (
    <>
      <Notice
        icon={CalendarCheck}
        message={`${summary}\n${t('pass.unproven')}`}
        title={t('pass.title')}
      />
      {insideSinceText !== undefined && (
        <Notice
          message={t('gate:inside.missedExit')}
          title={t('gate:inside.since', { time: insideSinceText })}
          tone="warning"
        />
      )}
    </>
  );
}
