import fc from 'fast-check';

import {
  formatQrPayload,
  parseQrPayload,
  parseShortCode,
  SHORT_CODE_ALPHABET,
  SHORT_CODE_LENGTH,
} from '../codes';
import { MAX_CODE_LENGTH } from '../limits';
import { createStringArbitrary, createTextArbitrary } from './arbitraries';

const PAYLOAD = { passId: 'pass-1', signature: 'aB_c-9', siteId: 'site-1' };

const segment = createStringArbitrary('abcXYZ019_-', 1, 128);
const qrPayload = fc.record({ passId: segment, signature: segment, siteId: segment });
const shortCode = createStringArbitrary(SHORT_CODE_ALPHABET, SHORT_CODE_LENGTH, SHORT_CODE_LENGTH);

describe('parseQrPayload', () => {
  it.each([
    ['clean text', 'v1.pass-1.site-1.aB_c-9'],
    ['surrounding whitespace', '  v1.pass-1.site-1.aB_c-9\r\n'],
    ['a line break inside', 'v1.pass-1.si\nte-1.aB_c-9'],
    ['an autocapitalized prefix', 'V1.pass-1.site-1.aB_c-9'],
    ['invisible formatting characters', '\u200Ev1.pass-1.\u200Bsite-1.aB_c-9\u202C'],
  ])('parses %s', (_, text) => {
    expect(parseQrPayload(text)).toEqual(PAYLOAD);
  });

  it.each([
    ['empty text', ''],
    ['another version', 'v2.pass.site.signature'],
    ['a missing segment', 'v1.pass.site'],
    ['an empty segment', 'v1..site.signature'],
    ['an extra segment', 'v1.pass.site.signature.extra'],
    ['a path separator in passId', 'v1.pass/other.site.signature'],
    ['a path separator in siteId', 'v1.pass.site/other.signature'],
    ['a passId that Firestore reserves', 'v1.__pass__.site.signature'],
    ['a passId above 128 characters', `v1.${'p'.repeat(129)}.site.signature`],
    ['a URL', 'https://example.com/v1.pass.site.signature'],
  ])('returns null for %s', (_, text) => {
    expect(parseQrPayload(text)).toBeNull();
  });

  it('parses text of exactly MAX_CODE_LENGTH', () => {
    expect(parseQrPayload('v1.pass.site.'.padEnd(MAX_CODE_LENGTH, 's'))).not.toBeNull();
  });

  it('returns null for text above MAX_CODE_LENGTH', () => {
    expect(parseQrPayload('v1.pass.site.'.padEnd(MAX_CODE_LENGTH + 1, 's'))).toBeNull();
  });

  it('inverts formatQrPayload', () => {
    fc.assert(
      fc.property(qrPayload, (payload) => {
        fc.pre(!payload.passId.startsWith('__'));
        expect(parseQrPayload(formatQrPayload(payload))).toEqual(payload);
      }),
    );
  });

  it('returns null or a passId that is a valid document id for any text', () => {
    fc.assert(
      fc.property(createTextArbitrary(6), createTextArbitrary(600), (passId, text) => {
        const payload = parseQrPayload(`v1.${passId}.site.signature`) ?? parseQrPayload(text);
        return payload === null || /^[\w-]+$/.test(payload.passId);
      }),
    );
  });

  it('never throws', () => {
    fc.assert(
      fc.property(createTextArbitrary(600), (text) => {
        expect(() => parseQrPayload(text)).not.toThrow();
      }),
    );
  });
});

describe('parseShortCode', () => {
  it.each([
    ['clean text', 'K7MQ2XWP'],
    ['lowercase', 'k7mq2xwp'],
    ['a hyphen', 'K7MQ-2XWP'],
    ['spaces', ' K7MQ 2XWP '],
    ['an en dash', 'K7MQ–2XWP'],
    ['a minus sign', 'K7MQ−2XWP'],
    ['full-width characters', 'Ｋ７ＭＱ－２ＸＷＰ'],
    ['invisible formatting characters', '\u202AK7MQ-2XWP\u202C'],
  ])('parses %s', (_, text) => {
    expect(parseShortCode(text)).toBe('K7MQ2XWP');
  });

  it.each(['', 'K7MQ2XW', 'K7MQ2XWPA', 'K7MQ2XW!'])('returns null for "%s"', (text) => {
    expect(parseShortCode(text)).toBeNull();
  });

  it.each([...'01ILO'])('returns null for the look-alike character %s', (character) => {
    expect(parseShortCode(`K7MQ2XW${character}`)).toBeNull();
  });

  it('returns null for text above MAX_CODE_LENGTH', () => {
    expect(parseShortCode('K7MQ2XWP'.padEnd(MAX_CODE_LENGTH + 1))).toBeNull();
  });

  it('ignores case and separators in any code', () => {
    fc.assert(
      fc.property(shortCode, createStringArbitrary(' -\n', 0, 3), (code, separator) => {
        expect(parseShortCode([...code.toLowerCase()].join(separator))).toBe(code);
      }),
    );
  });

  it('returns null or a canonical code for any text', () => {
    fc.assert(
      fc.property(createTextArbitrary(12), (text) => {
        const code = parseShortCode(text);
        return code === null || parseShortCode(code) === code;
      }),
    );
  });
});
