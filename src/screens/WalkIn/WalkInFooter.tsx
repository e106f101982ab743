import type { ReactElement } from 'react';

import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';

import type { WalkInActions } from '@/hooks/walkIn';
import type { WalkInState } from '@/sync/walkIn';

import { ActionBar, Button } from '@/components';

interface WalkInFooterProps {
  actions: WalkInActions;
  /** Why the visitor cannot be admitted yet. */
  disabledReason?: string;
  onDeny: () => void;
  onOverride: () => void;
  state: WalkInState;
}

export function WalkInFooter({
  actions,
  disabledReason,
  onDeny,
  onOverride,
  state,
}: WalkInFooterProps): ReactElement {
  const { t } = useTranslation(['walkIn', 'common', 'gate']);
  const isDisabled = disabledReason !== undefined;
  const overrideButton = (
    <Button
      isDisabled={isDisabled}
      label={t('actions.override')}
      onPress={onOverride}
      variant="outline"
    />
  );

  if (state === 'declined') {
    return (
      <ActionBar reason={disabledReason} weights={[1, 2]}>
        {overrideButton}
        <Button label={t('common:actions.done')} onPress={actions.dismissDecline} />
      </ActionBar>
    );
  }
  return (
    <ActionBar reason={disabledReason} weights={[1, 4]}>
      <Button label={t('gate:actions.deny')} onPress={onDeny} variant="dangerOutline" />
      {state === 'approved' ? (
        <Button
          icon={LogIn}
          isDisabled={isDisabled}
          label={t('gate:actions.admit')}
          onPress={actions.admitOnApproval}
        />
      ) : (
        overrideButton
      )}
    </ActionBar>
  );
}
