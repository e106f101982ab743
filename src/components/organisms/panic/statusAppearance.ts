import BellOff from 'lucide-react-native/icons/bell-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';

import type { ColorName } from '@/assets/theme';
import type { PanicAlert } from '@domain';

import type { IconComponent } from '../../atoms';

/** The first three mean that the server is not known to hold the alert. */
export type PanicStatus = 'paused' | 'queued' | 'sending' | PanicAlert['state'];

export interface StatusAppearance {
  fill: ColorName;
  icon: IconComponent;
  /** The colour of an icon or text on `fill`. */
  onFill: ColorName;
  titleTone: ColorName;
}

const DANGER = { fill: 'panic', onFill: 'onFill', titleTone: 'text' } as const;
const SUCCESS = { fill: 'successFill', onFill: 'onBrightFill', titleTone: 'success' } as const;
const WARNING = { fill: 'warningFill', onFill: 'onBrightFill', titleTone: 'warning' } as const;

const STATUS_APPEARANCES: Record<PanicStatus, StatusAppearance> = {
  acknowledged: { ...SUCCESS, icon: UserCheck },
  paused: { ...WARNING, icon: TriangleAlert },
  queued: { ...WARNING, icon: CloudOff },
  resolved: { ...SUCCESS, icon: ShieldCheck },
  sending: { ...DANGER, icon: CloudUpload },
  sent: { ...DANGER, icon: Siren },
};

export function getStatusAppearance(status: PanicStatus, alert: PanicAlert): StatusAppearance {
  return status === 'sent' && alert.reachedCount === 0
    ? { ...WARNING, icon: BellOff }
    : STATUS_APPEARANCES[status];
}
