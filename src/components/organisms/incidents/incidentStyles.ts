import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import Hammer from 'lucide-react-native/icons/hammer';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Tone } from '@/assets/theme';
import type { IconComponent } from '@/components';
import type { IncidentCategory, IncidentSeverity, IncidentStatus } from '@domain';

export type UploadState = 'failed' | 'pending' | 'photos_failed' | 'photos_pending';

interface MarkStyle {
  icon: IconComponent;
  tone: Tone;
}

export const CATEGORY_ICONS: Record<IncidentCategory, IconComponent> = {
  damage: Hammer,
  disturbance: Megaphone,
  intrusion: ShieldAlert,
  medical: HeartPulse,
  other: FileText,
};

export const SEVERITY_STYLES: Record<IncidentSeverity, MarkStyle> = {
  high: { icon: TriangleAlert, tone: 'danger' },
  low: { icon: Info, tone: 'secondary' },
  medium: { icon: CircleAlert, tone: 'warning' },
};

export const STATUS_TONES: Record<IncidentStatus, Tone> = {
  closed: 'secondary',
  in_progress: 'warning',
  open: 'accent',
  resolved: 'success',
};

export const UPLOAD_STYLES: Record<UploadState, MarkStyle> = {
  failed: { icon: CloudAlert, tone: 'danger' },
  pending: { icon: CloudUpload, tone: 'warning' },
  photos_failed: { icon: CloudAlert, tone: 'danger' },
  photos_pending: { icon: CloudUpload, tone: 'warning' },
};
