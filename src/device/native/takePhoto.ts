import type { Asset } from 'react-native-image-picker';

import { launchCamera } from 'react-native-image-picker';

import { MAX_PHOTO_BYTES, PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PX } from '@domain';

import type { Device, PhotoCapture } from '../types';

import { deleteFile } from './deleteFile';

// Android returns the original photo when resizing fails.
function isWithinLimits({ fileSize = Infinity, height = 0, width = 0 }: Asset): boolean {
  const longEdgePx = Math.max(width, height);
  return longEdgePx > 0 && longEdgePx <= PHOTO_LONG_EDGE_PX && fileSize <= MAX_PHOTO_BYTES;
}

// A failed deletion must not discard the photo. The system also purges these cache files.
async function deleteTemporaryFiles({ originalPath, uri }: Asset): Promise<void> {
  const paths = new Set([uri, originalPath].filter((path) => path !== undefined));
  await Promise.allSettled([...paths].map(deleteFile));
}

async function capturePhoto(): Promise<PhotoCapture> {
  const { assets, didCancel, errorCode } = await launchCamera({
    includeBase64: true,
    maxHeight: PHOTO_LONG_EDGE_PX,
    maxWidth: PHOTO_LONG_EDGE_PX,
    mediaType: 'photo',
    presentationStyle: 'fullScreen',
    quality: PHOTO_JPEG_QUALITY,
    saveToPhotos: false,
  });
  if (didCancel) {
    return { outcome: 'cancelled' };
  }
  const asset = assets?.[0];
  if (!asset) {
    return { outcome: errorCode === 'permission' ? 'permission_denied' : 'failed' };
  }
  await deleteTemporaryFiles(asset);
  return asset.base64 && isWithinLimits(asset)
    ? { jpegBase64: asset.base64, outcome: 'captured' }
    : { outcome: 'failed' };
}

export async function takePhoto(permissions: Device['permissions']): Promise<PhotoCapture> {
  if ((await permissions.requestPermission('camera')) !== 'granted') {
    return { outcome: 'permission_denied' };
  }
  return capturePhoto().catch(() => ({ outcome: 'failed' }));
}
