import { IANAZone } from 'luxon';
import { z } from 'zod';

import type { Site } from '@domain';

import { MAX_NAME_LENGTH } from '@domain';

import { idSchema } from '../../functions/src/schemas';

const emailSchema = z.email().max(254);

// The lookahead excludes 5550100.0, a number that a spreadsheet has formatted as a decimal.
const PHONE_PATTERN = /^(?!\d+\.0+$)\(?\+?[\d ().-]{3,30}$/;
const INVISIBLE_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const MIN_PHONE_DIGITS = 3;
const MAX_PHONE_DIGITS = 15;
const MAX_VISIT_HOURS = 720;

/** Composes accents, drops the invisible characters of pasted text, and collapses whitespace. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(INVISIBLE_PATTERN, '').replace(/\s+/g, ' ').trim();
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

export function parseEmail(field: string, text: string): string {
  const email = normalizeText(text).toLowerCase();
  if (!emailSchema.safeParse(email).success) {
    throw new Error(`${field} must be an email address, received "${text}"`);
  }
  return email;
}

export function parseSiteId(siteId: string): string {
  if (!idSchema.safeParse(siteId).success) {
    throw new Error(`site id must be 1 to 128 letters, digits, "-" or "_", received "${siteId}"`);
  }
  return siteId;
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
  if (maxVisitHours !== undefined && !isValidVisitHours(maxVisitHours)) {
    throw new Error(
      `maxVisitHours must be an integer from 1 to ${MAX_VISIT_HOURS}, received ${maxVisitHours}`,
    );
  }
  return {
    ...site,
    emergencyPhone: emergencyPhone ? parsePhone('emergencyPhone', emergencyPhone) : undefined,
    id: parseSiteId(id),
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
