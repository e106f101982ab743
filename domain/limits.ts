export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** How many of the newest closed incidents a phone lists. */
export const CLOSED_INCIDENT_COUNT = 100;

// firestore.rules repeats the limits that apply to client writes.
export const MAX_CODE_LENGTH = 512;
export const MAX_COMPANIONS = 20;
export const MAX_DESCRIPTION_LENGTH = 5000;
export const MAX_INCIDENT_PHOTOS = 5;
/** Applies to names, titles, unit labels and location text. */
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
export const MAX_SEARCH_TOKENS = 600;

export const PHOTO_JPEG_QUALITY = 0.7;
export const PHOTO_LONG_EDGE_PX = 1280;

export const APPROVAL_TIMEOUT_MS = 10 * MINUTE_MS;
/** How long after the host's answer an approval proves an entry. */
export const APPROVAL_VALIDITY_MS = HOUR_MS;
export const DEFAULT_MAX_VISIT_HOURS = 12;
export const PANIC_RESEND_DELAY_MS = 2 * MINUTE_MS;
export const SESSION_DURATION_MS = 12 * HOUR_MS;
/** How long after expiry the server still accepts panic alerts and records made before it. */
export const SESSION_GRACE_MS = DAY_MS;
