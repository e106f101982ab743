import { createI18n } from '@/assets/locales';
import { INITIAL_STATE } from '@/store';
import { createTimeFormatter } from '@/utils';

import { createPassRecord } from '../../../../test/support/records';
import { getCurrentResult } from '../getCurrentResult';

const pass = createPassRecord({
  type: 'temporary',
  validFrom: Date.parse('2027-01-15T09:00-08:00'),
  validTo: Date.parse('2027-01-15T10:00-08:00'),
});
const offline = { pass, status: 'verified_offline' };
const IN_WINDOW_MS = Date.parse('2027-01-15T17:30Z');

test('rejects a Los Angeles 09:00 pass at 09:30 New York time', () => {
  const nowMs = Date.parse('2027-01-15T14:30Z');

  const result = getCurrentResult(INITIAL_STATE, { canCacheDecide: true, offline }, nowMs);

  expect(result).toMatchObject({ reason: 'not_yet_valid', status: 'rejected' });
});

test('accepts a Los Angeles 09:00 pass at the instant shown as 09:30 there', () => {
  const { formatTime } = createTimeFormatter(createI18n('en').t, 'America/Los_Angeles');

  const result = getCurrentResult(INITIAL_STATE, { canCacheDecide: true, offline }, IN_WINDOW_MS);

  expect([result.status, formatTime(IN_WINDOW_MS)]).toEqual(['verified_offline', '09:30']);
});

test("replaces the cached result with the server's rejection", () => {
  const online = { pass, reason: 'revoked', status: 'rejected' };

  const result = getCurrentResult(
    INITIAL_STATE,
    { canCacheDecide: true, offline, online },
    IN_WINDOW_MS,
  );

  expect(result).toBe(online);
});
