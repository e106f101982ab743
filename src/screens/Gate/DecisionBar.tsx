import type { ReactElement } from 'react';

import LogIn from 'lucide-react-native/icons/log-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PassDecision } from '@/hooks/gate';

import { ActionBar, Button, FooterNotice } from '@/components';
import { DenySheet } from '@/components/organisms/gate';

interface DecisionBarProps {
  canDecide: boolean;
  decision: PassDecision;
}

export function DecisionBar({ canDecide, decision }: DecisionBarProps): ReactElement {
  const { t } = useTranslation('gate');
  const [isDenySheetVisible, setIsDenySheetVisible] = useState(false);
  const { admitEntry, denyEntry, disabledReason, failureMessage } = decision;

  return (
    <>
      {failureMessage ? (
        <FooterNotice message={failureMessage} title={t('admission.notAdmitted')} />
      ) : null}
      <ActionBar reason={disabledReason} weights={[1, 4]}>
        <Button
          isDisabled={!canDecide}
          label={t('actions.deny')}
          onPress={() => setIsDenySheetVisible(true)}
          variant="dangerOutline"
        />
        <Button
          icon={LogIn}
          isDisabled={!canDecide || disabledReason !== undefined}
          label={t('actions.admit')}
          onPress={admitEntry}
        />
      </ActionBar>
      <DenySheet
        isVisible={isDenySheetVisible}
        onClose={() => setIsDenySheetVisible(false)}
        onDeny={async (denial) => {
          await denyEntry(denial);
          setIsDenySheetVisible(false);
        }}
      />
    </>
  );
}
