import type { ReactElement } from 'react';

import User from 'lucide-react-native/icons/user';

import { getInitials } from '@/utils';

import { AppText } from './AppText';
import { Disc } from './Disc';
import { IconDisc } from './IconDisc';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 40 }: AvatarProps): ReactElement {
  const initials = getInitials(name);
  if (!initials) {
    return <IconDisc icon={User} size={size} />;
  }
  return (
    <Disc size={size} tone="accent">
      <AppText
        allowFontScaling={false}
        tone="accent"
        variant={size > 56 ? 'title' : 'label'}
        weight="bold"
      >
        {initials}
      </AppText>
    </Disc>
  );
}
