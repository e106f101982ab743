import { existsSync, readFileSync } from 'node:fs';

import { createSiteFixture } from '../support';
import { decodeQrCodeFile, runAdminCommand } from './runAdminCommand';
import { getTemporaryPath, writeTemporaryFile } from './temporaryFiles';

let fixture;
let guard;
let outputPath;

beforeAll(async () => {
  fixture = await createSiteFixture({ timezone: 'America/Los_Angeles' });
  guard = await fixture.addStaff();
});

beforeEach(() => {
  outputPath = getTemporaryPath('pass.png');
});

async function runIssuePass(args: string[] = [], options?) {
  const { fields } = await runAdminCommand(
    [
      'issue-pass',
      '--site',
      fixture.site.id,
      '--unit',
      'a101',
      '--visitor',
      'Inés Peña',
      '--output',
      outputPath,
      ...args,
    ],
    options,
  );
  return fields;
}

async function expectValidCode(code: string, passId: string) {
  const validation = await fixture.callAs(guard, 'validatePass', { code });
  expect(validation.rejectionReason).toBeUndefined();
  expect(validation.pass).toMatchObject({ id: passId, type: 'single', unitLabel: 'A-101' });
}

test('issue-pass writes a QR code that the server accepts', async () => {
  const { passId } = await runIssuePass();

  await expectValidCode(await decodeQrCodeFile(outputPath), passId);
});

test('issue-pass prints a short code that the server accepts', async () => {
  const { passId, shortCode } = await runIssuePass();

  await expectValidCode(shortCode, passId);
});

test("issue-pass reads the window in the site's timezone", async () => {
  const validityWindow = ['--from', '2099-01-15 09:00', '--to', '2099-01-15'];

  const { passId } = await runIssuePass(['--type', 'temporary', ...validityWindow]);

  expect(await fixture.getRecord('passes', passId)).toMatchObject({
    validFrom: Date.parse('2099-01-15T17:00:00Z'),
    validTo: Date.parse('2099-01-16T07:59:59.999Z'),
  });
});

test.each([
  [['--unit', 'Z-9'], 'has no unit "Z-9"'],
  [['--type', 'temporary', '--to', '2099-01-15'], 'requires both --from and --to'],
  [['--type', 'permanent', '--to', '2099-01-15'], 'must be absent when type is permanent'],
  [['--to', '01/02/2099'], 'is ambiguous'],
  [['--to', '2020-01-15'], 'has already passed'],
])('issue-pass rejects %j and leaves no file', async (args, expectedMessage) => {
  await expect(runIssuePass(args)).rejects.toThrow(expectedMessage);

  expect(existsSync(outputPath)).toBe(false);
});

test('issue-pass names the missing signing key variable', async () => {
  await expect(runIssuePass([], { environment: { QR_SIGNING_KEY: '' } })).rejects.toThrow(
    'set QR_SIGNING_KEY',
  );
});

test('issue-pass does not overwrite a file', async () => {
  outputPath = writeTemporaryFile('pass.png', 'earlier pass');

  await expect(runIssuePass()).rejects.toThrow('already exists');

  expect(readFileSync(outputPath, 'utf8')).toBe('earlier pass');
});

test('issue-pass stores no pass when the output directory is missing', async () => {
  const expectedPasses = await fixture.getRecords('passes');
  outputPath = getTemporaryPath('missing/pass.png');

  await expect(runIssuePass()).rejects.toThrow('no such file or directory');

  expect(await fixture.getRecords('passes')).toEqual(expectedPasses);
});

test('revoke-pass makes the server reject the code', async () => {
  const { passId, shortCode } = await runIssuePass();

  await runAdminCommand(['revoke-pass', '--pass', passId]);

  const validation = await fixture.callAs(guard, 'validatePass', { code: shortCode });
  expect(validation.rejectionReason).toBe('revoked');
});
