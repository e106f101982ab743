import { createHash } from 'node:crypto';

import { HOUR_MS, parseQrPayload, parseShortCode } from '@domain';

import { callAs, createSiteFixture } from '../support';
import { createStaffedSite } from './createStaffedSite';

let gate;
let otherSite;

beforeAll(async () => {
  [gate, otherSite] = await Promise.all([createStaffedSite(), createSiteFixture()]);
});

const validateCode = (code) => callAs(gate.guard, 'validatePass', { code });

function issuePassAs(user, unitId = gate.unit.id) {
  return callAs(user, 'issuePass', { type: 'single', unitId, visitorName: 'Ana Ruiz' });
}

describe('issuePass', () => {
  test('returns the pass exactly as it is stored', async () => {
    const { pass } = await issuePassAs(gate.resident);

    expect(pass).toMatchObject({
      siteId: gate.site.id,
      status: 'active',
      unitLabel: 'A-101',
      usesLeft: 1,
    });
    expect(pass).toEqual(await gate.getRecord('passes', pass.id));
  });

  test('stores the SHA-256 of the signature', async () => {
    const { pass, qrText } = await issuePassAs(gate.resident);

    const { signature } = parseQrPayload(qrText);
    expect(pass.signatureHash).toBe(createHash('sha256').update(signature).digest('hex'));
  });

  test('returns a canonical short code', async () => {
    const { shortCode } = await issuePassAs(gate.resident);

    expect(parseShortCode(shortCode)).toBe(shortCode);
  });

  test('does not store the short code', async () => {
    const { shortCode } = await issuePassAs(gate.resident);

    const records = [await gate.getRecords('passes'), await gate.getRecords('passCodes')];
    expect(JSON.stringify(records)).not.toContain(shortCode);
    expect(await gate.getRecord('passCodes', shortCode)).toBeUndefined();
  });

  test('refuses a resident of another unit', async () => {
    const otherUnit = await gate.addUnit('B-202');

    await expect(issuePassAs(gate.resident, otherUnit.id)).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  });
});

describe('revokePass', () => {
  test('sets the status to revoked', async () => {
    const issuedPass = await gate.addPass();

    const { pass } = await callAs(gate.resident, 'revokePass', { passId: issuedPass.pass.id });

    expect(pass.status).toBe('revoked');
  });

  test('advances updatedAt', async () => {
    const issuedPass = await gate.addPass();

    const { pass } = await callAs(gate.resident, 'revokePass', { passId: issuedPass.pass.id });

    expect(pass.updatedAt).toBeGreaterThan(issuedPass.pass.updatedAt);
  });

  test('keeps the first revokedAt', async () => {
    const issuedPass = await gate.addPass();
    const { revokedAt } = await gate.revokePass(issuedPass.pass.id);

    const { pass } = await callAs(gate.resident, 'revokePass', { passId: issuedPass.pass.id });

    expect(pass.revokedAt).toBe(revokedAt);
  });
});

describe('validatePass', () => {
  test('returns a valid pass without changing it', async () => {
    const { pass, qrText } = await gate.addPass();

    expect(await validateCode(qrText)).toStrictEqual({ pass, serverNowMs: expect.any(Number) });
    expect(await gate.getRecord('passes', pass.id)).toEqual(pass);
  });

  test('accepts a short code in lowercase with a hyphen and spaces', async () => {
    const { pass, shortCode } = await gate.addPass();

    const result = await validateCode(
      ` ${shortCode.slice(0, 4)}-${shortCode.slice(4)} `.toLowerCase(),
    );

    expect(result.pass.id).toBe(pass.id);
  });

  test.each([
    ['text that is not a code', () => 'https://example.test/menu'],
    ['an unknown short code', () => '22222222'],
    ['an altered signature', ({ qrText }) => `${qrText}A`],
    ['an altered pass id', ({ pass, qrText }) => qrText.replace(pass.id, 'another-pass')],
  ])('reports invalid_code and no pass for %s', async (_, getCode) => {
    const result = await validateCode(getCode(await gate.addPass()));

    expect(result).toEqual({ rejectionReason: 'invalid_code', serverNowMs: expect.any(Number) });
  });

  test.each(['qrText', 'shortCode'])(
    'reports wrong_site and no pass for a foreign %s',
    async (field) => {
      const issuedPass = await otherSite.addPass();

      const result = await validateCode(issuedPass[field]);

      expect(result).toEqual({ rejectionReason: 'wrong_site', serverNowMs: expect.any(Number) });
    },
  );

  test('reports expired after validTo', async () => {
    const { qrText } = await gate.addExpiredPass();

    expect((await validateCode(qrText)).rejectionReason).toBe('expired');
  });

  test('reports not_yet_valid before validFrom', async () => {
    const { qrText } = await gate.addPass({ type: 'temporary', validFrom: Date.now() + HOUR_MS });

    expect((await validateCode(qrText)).rejectionReason).toBe('not_yet_valid');
  });

  test('reports already_used with the open visit of the holder', async () => {
    const issuedPass = await gate.addPass();
    const visit = await gate.addVisit(gate.guard, { issuedPass });

    expect(await validateCode(issuedPass.qrText)).toMatchObject({
      openVisit: visit,
      pass: { usedAt: visit.entryAt },
      rejectionReason: 'already_used',
    });
  });

  test('refuses an oversized code with invalid-argument naming the field', async () => {
    await expect(validateCode('x'.repeat(513))).rejects.toMatchObject({
      code: 'functions/invalid-argument',
      message: expect.stringContaining('code: '),
    });
  });
});
