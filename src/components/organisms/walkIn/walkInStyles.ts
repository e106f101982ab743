import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import TimerOff from 'lucide-react-native/icons/timer-off';
import UserX from 'lucide-react-native/icons/user-x';

import type { Tone } from '@/assets/theme';
import type { IconComponent } from '@/components';

export const WALK_IN_STYLES = {
  approved: { icon: CircleCheck, tone: 'success' },
  awaiting: { icon: Hourglass, tone: 'warning' },
  declined: { icon: CircleX, tone: 'danger' },
  expired: { icon: TimerOff, tone: 'secondary' },
  sending: { icon: Send, tone: 'accent' },
  unreachable: { icon: UserX, tone: 'warning' },
} satisfies Record<string, { icon: IconComponent; tone: Tone }>;

export type WalkInStyleName = keyof typeof WALK_IN_STYLES;
