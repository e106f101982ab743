import { IANAZone } from 'luxon';

import type { Site } from '@domain';

import { MAX_NAME_LENGTH } from '@domain';

const ID_PATTERN = /^[\w-]{1,128}$/;
const PHONE_PATTERN = /^\+?[\d ()./-]{3,30}$/;
const MIN_PHONE_DIGITS = 3;
const MAX_PHONE_DIGITS = 15;
const MAX_VISIT_HOURS = 720;

/** Composes accents and collapses whitespace, including no-break spaces and line breaks. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function parseName(field: string, text: string): string {
  const name = normalizeText(text);
  if (name.length === 0 || name.length > MAX_NAME_LENGTH) {
    throw new Error(
      `${field} must have 1 to ${MAX_NAME_LENGTH} characters, received ${name.length}`,
    );
  }
  return name;
}

export function parsePhone(field: string, text: string): string {
  const phone = normalizeText(text).replace(/[\u2010-\u2015\u2212]/g, '-');
  const digitCount = phone.replace(/\D/g, '').length;
  if (
    !PHONE_PATTERN.test(phone) ||
    digitCount < MIN_PHONE_DIGITS ||
    digitCount > MAX_PHONE_DIGITS
  ) {
    throw new Error(
      `${field} must be one phone number, such as +1 555 010 0100, received "${text}"`,
    );
  }
  return phone;
}

/** Returns `site` with its text normalized, or throws for the first invalid field. */
export function parseSite(site: Site): Site {
  const { emergencyPhone, id, maxVisitHours, name, timezone } = site;
  // The site id is part of the QR payload and of every photo key.
  if (!ID_PATTERN.test(id)) {
    throw new Error(`site id must be 1 to 128 letters, digits, "-" or "_", received "${id}"`);
  }
  if (maxVisitHours !== undefined && !isValidVisitHours(maxVisitHours)) {
    throw new Error(
      `maxVisitHours must be an integer from 1 to ${MAX_VISIT_HOURS}, received ${maxVisitHours}`,
    );
  }
  return {
    ...site,
    emergencyPhone: emergencyPhone ? parsePhone('emergencyPhone', emergencyPhone) : undefined,
    name: parseName('name', name),
    timezone: parseTimezone(timezone),
  };
}

function isValidVisitHours(hours: number): boolean {
  return Number.isInteger(hours) && hours >= 1 && hours <= MAX_VISIT_HOURS;
}

function parseTimezone(text: string): string {
  const timezone = text.trim();
  // Intl also accepts abbreviations such as EST, which have no daylight saving time.
  const isRegion = timezone.includes('/') || timezone.toUpperCase() === 'UTC';
  if (!isRegion || !IANAZone.isValidZone(timezone)) {
    throw new Error(`timezone must be an IANA name, such as America/Chicago, received "${text}"`);
  }
  return new Intl.DateTimeFormat('en', { timeZone: timezone }).resolvedOptions().timeZone;
}
