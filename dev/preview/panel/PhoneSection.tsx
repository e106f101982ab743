import type { ReactElement } from 'react';

import { useState } from 'react';

import type { PermissionName, PermissionState } from '@/device';

import { MINUTE_MS } from '@domain';

import type {
  BiometricsOutcome,
  PanelAction,
  PhoneControls,
  PhoneSettings,
} from '../../browser/types';

import { ChoiceRow, Row, Section } from './parts';

const BACKGROUND_MINUTES = 6;

const PERMISSION_OPTIONS: [PermissionState, string][] = [
  ['granted', 'Allowed'],
  ['denied', 'Denied'],
];
const BIOMETRICS_OPTIONS: [BiometricsOutcome, string][] = [
  ['success', 'Match'],
  ['failed', 'Fail'],
  ['cancelled', 'Cancel'],
  ['unavailable', 'None'],
];

interface PhoneSectionProps {
  isOffline: boolean;
  onAction: (action: PanelAction) => void;
  onRestart: () => void;
  phone: PhoneControls;
}

export function PhoneSection({
  isOffline,
  onAction,
  onRestart,
  phone,
}: PhoneSectionProps): ReactElement {
  const [settings, setSettings] = useState(() => phone.getSettings());
  const { calledNumbers, settingsOpenCount } = phone.device.links;

  function updateSettings(changes: Partial<PhoneSettings>): void {
    phone.updateSettings(changes);
    setSettings(phone.getSettings());
  }

  function renderPermissionRow(name: PermissionName, label: string): ReactElement {
    return (
      <ChoiceRow
        label={label}
        onChange={(state) =>
          updateSettings({ permissions: { ...settings.permissions, [name]: state } })
        }
        options={PERMISSION_OPTIONS}
        value={settings.permissions[name]}
      />
    );
  }

  return (
    <Section hint="Set Biometrics to Cancel to see the lock screen." title="The phone">
      <ChoiceRow
        label="Network"
        onChange={(value) => onAction({ isOffline: value, type: 'setOffline' })}
        options={[
          [false, 'Online'],
          [true, 'Offline'],
        ]}
        value={isOffline}
      />
      {renderPermissionRow('camera', 'Camera')}
      {renderPermissionRow('location', 'Location')}
      <ChoiceRow
        label="Biometrics"
        onChange={(biometrics) => updateSettings({ biometrics })}
        options={BIOMETRICS_OPTIONS}
        value={settings.biometrics}
      />
      <div className="actions">
        <button onClick={() => phone.runInBackground(BACKGROUND_MINUTES * MINUTE_MS)}>
          Background for {BACKGROUND_MINUTES} min
        </button>
        <button onClick={onRestart}>Restart the app</button>
      </div>
      {calledNumbers.length > 0 && <Row detail={calledNumbers.at(-1)} label="Dialed" />}
      {settingsOpenCount > 0 && (
        <Row detail="change a permission above" label="Opened system settings" />
      )}
    </Section>
  );
}
