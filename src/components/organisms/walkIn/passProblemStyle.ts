import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';

import type { Tone } from '@/assets/theme';
import type { IconComponent } from '@/components';
import type { PassRejectionReason } from '@domain';

export function getPassProblemStyle(reason: PassRejectionReason): {
  icon: IconComponent;
  tone: Tone;
} {
  return reason === 'not_yet_valid'
    ? { icon: Clock, tone: 'warning' }
    : { icon: Ban, tone: 'danger' };
}
