import type { Services } from '../types';

export type CaptureProblem = 'failed' | 'permission_denied' | 'storage_failed';

export type CaptureResult =
  { outcome: 'cancelled' } | { outcome: 'saved'; photoKey: string } | { outcome: CaptureProblem };

/** Opens the camera and stores the photo encrypted. Never rejects. */
export async function capturePhoto({ device, photos }: Services): Promise<CaptureResult> {
  const capture = await device.camera.takePhoto();
  if (capture.outcome !== 'captured') {
    return { outcome: capture.outcome };
  }
  try {
    return { outcome: 'saved', photoKey: await photos.savePhoto(capture.jpegBase64) };
  } catch {
    return { outcome: 'storage_failed' };
  }
}
