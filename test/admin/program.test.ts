import { spawnSync } from 'node:child_process';

import { runAdminCommand, runCommandLine } from './runAdminCommand';

const COMMANDS = [
  'create-site',
  'update-site',
  'list-sites',
  'create-user',
  'update-user',
  'import-units',
  'issue-pass',
  'revoke-pass',
  'export-events',
];

test.each(COMMANDS)('%s prints its options for --help', async (command) => {
  const { exitCode, stdout } = await runCommandLine([command, '--help']);

  expect(exitCode).toBe(0);
  expect(stdout).toContain('--project <id>');
});

test.each(COMMANDS)('%s requires --project', async (command) => {
  const { exitCode, stderr } = await runCommandLine([command]);

  expect(exitCode).toBe(1);
  expect(stderr).toBe("error: required option '--project <id>' not specified\n");
});

test('rejects a demo project without the emulator variables', async () => {
  const environment = { FIREBASE_AUTH_EMULATOR_HOST: '', FIRESTORE_EMULATOR_HOST: '' };

  await expect(runAdminCommand(['list-sites'], { environment })).rejects.toThrow(
    'set FIREBASE_AUTH_EMULATOR_HOST and FIRESTORE_EMULATOR_HOST',
  );
});

test('rejects a project with only one emulator variable', async () => {
  const { stderr } = await runCommandLine(['list-sites', '--project', 'example'], {
    environment: { FIREBASE_AUTH_EMULATOR_HOST: '' },
  });

  expect(stderr).toContain('set FIREBASE_AUTH_EMULATOR_HOST\n');
});

test('npm run admin reports a failure as one line and exit code 1', () => {
  const args = ['revoke-pass', '--project', 'demo-gatelight', '--pass', 'missing'];

  const result = spawnSync('npm', ['run', '--silent', 'admin', '--', ...args], {
    encoding: 'utf8',
    env: process.env,
  });

  expect(result.status).toBe(1);
  expect(result.stderr).toBe('error: document passes/missing was not found\n');
});
