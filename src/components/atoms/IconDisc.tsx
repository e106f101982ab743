import type { ReactElement } from 'react';

import type { Tone } from '@/assets/theme';

import type { IconComponent } from './Icon';

import { Disc } from './Disc';
import { Icon } from './Icon';

interface IconDiscProps {
  icon: IconComponent;
  size?: number;
  tone?: Tone;
}

export function IconDisc({ icon, size = 40, tone = 'accent' }: IconDiscProps): ReactElement {
  return (
    <Disc size={size} tone={tone}>
      <Icon icon={icon} size={size / 2} tone={tone} />
    </Disc>
  );
}
