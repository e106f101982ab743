import Ban from 'lucide-react-native/icons/ban';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';

import type { Tone } from '@/assets/theme';
import type { IconComponent } from '@/components';
import type { Movement } from '@domain';

export const MOVEMENT_STYLES: Record<Movement, { icon: IconComponent; tone: Tone }> = {
  denied: { icon: Ban, tone: 'danger' },
  entry: { icon: LogIn, tone: 'success' },
  exit: { icon: LogOut, tone: 'secondary' },
};
