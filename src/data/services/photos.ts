import { toByteArray } from 'base64-js';

const UPLOAD_TIMEOUT_MS = 60_000;
const PRECONDITION_FAILED_STATUS = 412;

/** Status 412 means that an earlier attempt already stored the photo, which is success. */
export async function uploadPhoto(
  { headers, url }: { headers: Record<string, string>; url: string },
  jpegBase64: string,
): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), UPLOAD_TIMEOUT_MS);
  try {
    const { ok, status } = await fetch(url, {
      body: new Uint8Array(toByteArray(jpegBase64)),
      // Cloud Storage returns this header with every download, so no HTTP cache keeps a copy.
      headers: { ...headers, 'Cache-Control': 'no-store' },
      method: 'PUT',
      signal: controller.signal as RequestInit['signal'],
    });
    if (!ok && status !== PRECONDITION_FAILED_STATUS) {
      throw new Error(`photo upload failed with HTTP status ${status}`);
    }
  } finally {
    clearTimeout(timer);
  }
}
