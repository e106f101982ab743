import { spawnSync } from 'node:child_process';

import type { ProcessGroup } from '../emulators/startProcessGroup';

import { EMULATOR_HOST, EMULATOR_PORTS } from '../emulators/config';
import { startProcessGroup } from '../emulators/startProcessGroup';

export const METRO_PORT = 8081;
export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

const REQUIRED_PROGRAMS = {
  android: { command: 'adb', description: 'The Android SDK', versionFlag: '--version' },
  ios: { command: 'xcodebuild', description: 'Xcode', versionFlag: '-version' },
};

export function verifyPlatformTools(platform: Platform): void {
  const { command, description, versionFlag } = REQUIRED_PROGRAMS[platform];
  if (spawnSync(command, [versionFlag], { stdio: 'ignore' }).status !== 0) {
    throw new Error(`${description} is required, but \`${command} ${versionFlag}\` failed.`);
  }
}

/** Discards the standard output, whose banner would follow the address and logins. */
export function startMetro(): ProcessGroup {
  return startProcessGroup(
    'react-native',
    ['start', '--host', EMULATOR_HOST, '--port', String(METRO_PORT), '--no-interactive'],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

async function runCommand(command: string, commandArguments: string[]): Promise<void> {
  const group = startProcessGroup(command, commandArguments, {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exitCode = await group.exited;
  if (exitCode !== 0) {
    throw new Error(
      `\`${command} ${commandArguments.join(' ')}\` failed with exit code ${exitCode}.`,
    );
  }
}

/** Builds, installs and launches the debug app. Android needs one connected phone or emulator. */
export async function runOnPhone(platform: Platform): Promise<void> {
  if (platform === 'android') {
    const { auth, firestore, functions } = EMULATOR_PORTS;
    for (const port of [METRO_PORT, auth, firestore, functions]) {
      await runCommand('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
    }
  }
  await runCommand('react-native', [`run-${platform}`, '--no-packager']);
}
