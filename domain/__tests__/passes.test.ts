import { consumePass, getPassRejectionReason, isPhotoRequired } from '../passes';
import { createPassFixture, createSiteFixture, NOW_MS } from './fixtures';

describe('getPassRejectionReason', () => {
  it.each([
    ['a permanent pass', {}, null],
    ['an unused single-use pass', { type: 'single', usesLeft: 1 }, null],
    ['a scan at exactly validFrom', { validFrom: NOW_MS }, null],
    ['a scan at exactly validTo', { validTo: NOW_MS }, null],
    ['a scan 1 ms before validFrom', { validFrom: NOW_MS + 1 }, 'not_yet_valid'],
    ['a scan 1 ms after validTo', { validTo: NOW_MS - 1 }, 'expired'],
    ['status used', { status: 'used' }, 'already_used'],
    ['status revoked', { status: 'revoked' }, 'revoked'],
    ['status expired', { status: 'expired' }, 'expired'],
    ['a single-use pass with usesLeft 0', { type: 'single', usesLeft: 0 }, 'already_used'],
    ['a single-use pass without usesLeft', { type: 'single' }, 'already_used'],
  ])('returns the reason for %s', (_, fields, expected) => {
    expect(getPassRejectionReason(createPassFixture(fields), NOW_MS)).toBe(expected);
  });

  it('checks the status before the window', () => {
    const pass = createPassFixture({ status: 'revoked', validTo: NOW_MS - 1 });

    expect(getPassRejectionReason(pass, NOW_MS)).toBe('revoked');
  });

  it('checks the window before usesLeft', () => {
    const pass = createPassFixture({ type: 'single', usesLeft: 0, validTo: NOW_MS - 1 });

    expect(getPassRejectionReason(pass, NOW_MS)).toBe('expired');
  });
});

describe('consumePass', () => {
  const pass = createPassFixture({ type: 'single', usesLeft: 1 });

  it('marks the pass as used', () => {
    expect(consumePass(pass, NOW_MS)).toEqual({
      ...pass,
      status: 'used',
      usedAt: NOW_MS,
      usesLeft: 0,
    });
  });

  it('keeps usedAt of the first use', () => {
    expect(consumePass(consumePass(pass, NOW_MS), NOW_MS + 1).usedAt).toBe(NOW_MS);
  });

  it('keeps status revoked', () => {
    expect(consumePass({ ...pass, status: 'revoked' }, NOW_MS).status).toBe('revoked');
  });
});

describe('isPhotoRequired', () => {
  it.each([
    [false, false, false],
    [true, false, true],
    [false, true, true],
  ])('with photoRequired %s and requirePhoto %s is %s', (photoRequired, requirePhoto, expected) => {
    expect(
      isPhotoRequired(createSiteFixture({ photoRequired }), createPassFixture({ requirePhoto })),
    ).toBe(expected);
  });

  it('is false without a site and a pass', () => {
    expect(isPhotoRequired(null)).toBe(false);
  });
});
