import { fromByteArray } from 'base64-js';

const DOWNLOAD_TIMEOUT_MS = 20_000;

/** Resolves to the JPEG as base64. */
export async function downloadPhoto(url: string): Promise<string> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      // Keeps the photo out of the HTTP cache. React Native implements the `cache` option by
      // appending a query parameter, which would invalidate the signature of `url`.
      headers: { 'Cache-Control': 'no-store' },
      signal: controller.signal as RequestInit['signal'],
    });
    if (!response.ok) {
      throw new Error(`photo download failed with HTTP status ${response.status}`);
    }
    return fromByteArray(new Uint8Array(await response.arrayBuffer()));
  } finally {
    clearTimeout(timer);
  }
}
