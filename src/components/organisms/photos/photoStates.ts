import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';

import type { Tone } from '@/assets/theme';
import type { IconComponent } from '@/components';

export type UnavailablePhotoState = 'failed' | 'not_uploaded' | 'offline';

export type DisplayedPhoto =
  { state: 'loading' } | { state: 'ready'; uri: string } | { state: UnavailablePhotoState };

export const UNAVAILABLE_PHOTO_STYLES: Record<
  UnavailablePhotoState,
  { icon: IconComponent; tone: Tone }
> = {
  failed: { icon: ImageOff, tone: 'danger' },
  not_uploaded: { icon: CloudUpload, tone: 'warning' },
  offline: { icon: CloudOff, tone: 'secondary' },
};
