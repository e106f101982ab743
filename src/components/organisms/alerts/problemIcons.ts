import Ban from 'lucide-react-native/icons/ban';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CopyX from 'lucide-react-native/icons/copy-x';
import Eye from 'lucide-react-native/icons/eye';
import TicketX from 'lucide-react-native/icons/ticket-x';
import UserX from 'lucide-react-native/icons/user-x';

import type { AdmissionProblem } from '@domain';

import type { IconComponent } from '../../atoms';

export const PROBLEM_ICONS: Record<AdmissionProblem, IconComponent> = {
  already_used: CopyX,
  approval_unproven: UserX,
  expired: ClockAlert,
  host_declined: UserX,
  invalid_code: TicketX,
  not_yet_valid: ClockAlert,
  photo_missing: CameraOff,
  revoked: Ban,
  watchlist_match: Eye,
  wrong_site: TicketX,
};
