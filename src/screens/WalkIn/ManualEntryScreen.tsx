import type { ReactElement } from 'react';

import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Eraser from 'lucide-react-native/icons/eraser';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackRouteProps } from '@/navigation/routes';

import {
  ActionBar,
  Button,
  ConfirmSheet,
  IconButton,
  SettingsRow,
  StackScreen,
} from '@/components';
import { OverrideSheet } from '@/components/organisms/walkIn';
import {
  useAdmissionChecks,
  useManualEntryActions,
  useManualEntryForm,
  useVisitorPrefill,
} from '@/hooks/walkIn';

import { ManualEntryFields } from './ManualEntryFields';

export function ManualEntryScreen({
  navigation,
  route,
}: StackRouteProps<'ManualEntry'>): ReactElement {
  const { t } = useTranslation(['walkIn', 'expected']);
  const entry = useManualEntryForm();
  const checks = useAdmissionChecks(entry.visitor);
  const prefill = useVisitorPrefill(entry, route.params);
  const { admitByOverride, startRequest } = useManualEntryActions(entry, checks);
  const [wasOpenedBlank] = useState(entry.isBlank);
  const shouldFocusName = wasOpenedBlank && !route.params;
  const [openSheet, setOpenSheet] = useState<'clear' | 'override'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { handleSubmit } = entry.form;

  const footer = (
    <ActionBar reason={checks.disabledReason} weights={[1, 2]}>
      <Button
        isDisabled={checks.disabledReason !== undefined}
        label={t('actions.override')}
        onPress={handleSubmit(() => setOpenSheet('override'))}
        variant="outline"
      />
      <Button
        icon={Send}
        isDisabled={checks.isPhotoMissing}
        label={t('actions.askHost')}
        onPress={handleSubmit(startRequest)}
      />
    </ActionBar>
  );
  const clearButton = !entry.isBlank && (
    <IconButton icon={Eraser} label={t('clear.open')} onPress={() => setOpenSheet('clear')} />
  );

  return (
    <StackScreen
      footer={footer}
      headerAccessory={clearButton}
      // Resets the scroll position, so that the notice of a newly selected pass is visible.
      key={route.params?.passId}
      onBack={navigation.goBack}
      title={t('title')}
    >
      <ManualEntryFields checks={checks} entry={entry} shouldFocusName={shouldFocusName} />
      <SettingsRow
        hasChevron
        icon={CalendarCheck}
        onPress={() => navigation.navigate('Expected')}
        title={t('expected:title')}
      />

      <OverrideSheet
        isVisible={openSheet === 'override'}
        onClose={closeSheet}
        onOverride={admitByOverride}
      />
      <ConfirmSheet
        confirmLabel={t('clear.confirm')}
        isDestructive
        isVisible={openSheet === 'clear'}
        message={t('clear.message')}
        onClose={closeSheet}
        onConfirm={() => {
          entry.clearForm();
          closeSheet();
        }}
        title={t('clear.title')}
      />
      <ConfirmSheet
        cancelLabel={t('replace.keep')}
        confirmLabel={t('replace.confirm')}
        isVisible={prefill.conflictingName !== undefined}
        message={t('replace.message', { name: entry.visitor.visitorName })}
        onClose={prefill.keepEntry}
        onConfirm={prefill.replaceEntry}
        title={t('replace.title', { name: prefill.conflictingName ?? '' })}
      />
    </StackScreen>
  );
}
