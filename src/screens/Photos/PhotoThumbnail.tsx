import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import type { AppNavigation } from '@/navigation/routes';

import { PhotoTile } from '@/components/organisms/photos';
import { usePhoto } from '@/hooks/photos';

interface PhotoThumbnailProps {
  photoKey: string;
  size?: number;
}

/** Opens the viewer, which also explains a photo that is not available. */
export function PhotoThumbnail({ photoKey, size }: PhotoThumbnailProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { photo, reportImageError, retryLoading } = usePhoto(photoKey);

  function handlePress(): void {
    if (photo.state === 'failed' || photo.state === 'not_uploaded') {
      retryLoading();
    }
    if (photo.state !== 'failed') {
      navigation.navigate('PhotoViewer', { photoKey });
    }
  }

  return (
    <PhotoTile onImageError={reportImageError} onPress={handlePress} photo={photo} size={size} />
  );
}
