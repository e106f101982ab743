import type { ReactElement } from 'react';

import type { IconComponent } from '../atoms';
import type { ListRowProps } from './ListRow';

import { SwitchIndicator } from '../atoms';
import { SettingsRow } from './SettingsRow';

interface SwitchRowProps extends Pick<ListRowProps, 'isDisabled' | 'subtitle' | 'title'> {
  icon: IconComponent;
  onChange: (value: boolean) => unknown;
  value: boolean;
}

export function SwitchRow({ onChange, value, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <SettingsRow
      {...rowProps}
      aria-checked={value}
      onPress={() => onChange(!value)}
      role="switch"
      trailing={<SwitchIndicator isOn={value} />}
    />
  );
}
