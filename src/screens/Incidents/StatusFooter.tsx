import type { ReactElement } from 'react';

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { StatusChange } from '@/hooks/incidents';
import type { IncidentStatus } from '@domain';

import { ActionBar, Button, ConfirmSheet, FooterNotice } from '@/components';

interface StatusFooterProps {
  currentStatus: IncidentStatus;
  /** The reason that `resolutionNote` cannot be sent. */
  noteProblem: string | undefined;
  resolutionNote: string;
  statusChange: StatusChange;
}

export function StatusFooter({
  currentStatus,
  noteProblem,
  resolutionNote,
  statusChange: { blocker, changeStatus, failure, nextStatus },
}: StatusFooterProps): ReactElement {
  const { t } = useTranslation(['incidents', 'common']);
  // Closing is final, and a repeated press on Resolve would hit its button.
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const statusText = t(`common:incidentStatuses.${currentStatus}`);
  const noteReason = nextStatus === 'resolved' ? noteProblem : undefined;
  const disabledReason = blocker ? t(`status.blockers.${blocker}`) : noteReason;

  async function advanceStatus(): Promise<void> {
    Keyboard.dismiss();
    if (nextStatus === 'closed') {
      setIsConfirmingClose(true);
    } else if (nextStatus) {
      await changeStatus(nextStatus, nextStatus === 'resolved' ? resolutionNote : undefined);
    }
  }

  async function closeIncident(): Promise<void> {
    await changeStatus('closed');
    setIsConfirmingClose(false);
  }

  return (
    <>
      {failure && (
        <FooterNotice
          message={t(`status.failures.${failure}.message`, { status: statusText })}
          title={t(`status.failures.${failure}.title`)}
        />
      )}
      {nextStatus && (
        <ActionBar reason={disabledReason}>
          <Button
            isDisabled={disabledReason !== undefined}
            label={t(`status.actions.${nextStatus}`)}
            onPress={advanceStatus}
          />
        </ActionBar>
      )}
      <ConfirmSheet
        confirmLabel={t('status.closeConfirm')}
        isVisible={isConfirmingClose}
        message={t('status.closeMessage')}
        onClose={() => setIsConfirmingClose(false)}
        onConfirm={closeIncident}
        title={t('status.closeTitle')}
      />
    </>
  );
}
