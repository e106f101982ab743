import { fromByteArray, toByteArray } from 'base64-js';

const DOWNLOAD_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 60_000;
const PRECONDITION_FAILED_STATUS = 412;

/** Aborts the signal of `runRequest` after `timeoutMs`. */
async function withAbortTimeout<Result>(
  timeoutMs: number,
  runRequest: (signal: RequestInit['signal']) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await runRequest(controller.signal as RequestInit['signal']);
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves to the JPEG as base64. */
export function downloadPhoto(url: string): Promise<string> {
  return withAbortTimeout(DOWNLOAD_TIMEOUT_MS, async (signal) => {
    // The header keeps the photo out of the HTTP cache. React Native implements the `cache` option
    // by appending a query parameter, which would invalidate the signature of `url`.
    const response = await fetch(url, { headers: { 'Cache-Control': 'no-store' }, signal });
    if (!response.ok) {
      throw new Error(`photo download failed with HTTP status ${response.status}`);
    }
    return fromByteArray(new Uint8Array(await response.arrayBuffer()));
  });
}

/** Status 412 means that an earlier attempt already stored the photo, which is success. */
export function uploadPhoto(
  { headers, url }: { headers: Record<string, string>; url: string },
  jpegBase64: string,
): Promise<void> {
  return withAbortTimeout(UPLOAD_TIMEOUT_MS, async (signal) => {
    const { ok, status } = await fetch(url, {
      body: new Uint8Array(toByteArray(jpegBase64)),
      // Cloud Storage returns this header with every download, so no HTTP cache keeps a copy.
      headers: { ...headers, 'Cache-Control': 'no-store' },
      method: 'PUT',
      signal,
    });
    if (!ok && status !== PRECONDITION_FAILED_STATUS) {
      throw new Error(`photo upload failed with HTTP status ${status}`);
    }
  });
}
