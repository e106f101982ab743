import { Command, Option } from 'commander';

import type { Platform } from '../phone/runOnPhone';
import type { Community } from '../seed/types';

import { startDevPreview } from '../browser/startDevPreview';
import { connectAdminSdk } from '../emulators/connectAdminSdk';
import { findBusyPort } from '../emulators/findBusyPort';
import { EMULATOR_LOG_FILE, startEmulators } from '../emulators/startEmulators';
import {
  METRO_PORT,
  PLATFORMS,
  runOnPhone,
  startMetro,
  verifyPlatformTools,
} from '../phone/runOnPhone';
import { seedCommunity } from '../seed/seedCommunity';
import { reportFailure } from './reportFailure';

const PREVIEW_PORT = 8090;

function formatSummary(previewUrl: string, { logins }: Community): string {
  return `
Gatelight is running at ${previewUrl}

  Guard         ${logins.guard.email}
  Second guard  ${logins.secondGuard.email}
  Supervisor    ${logins.supervisor.email}
  Admin         ${logins.admin.email}
  No site       ${logins.noSite.email}
  Password      ${logins.guard.password}

Ctrl-C stops everything. The next start seeds the data again.
`;
}

/** Runs until a signal ends the process. Rejects when a part fails to start or exits. */
async function startDev({ platform }: { platform?: Platform }): Promise<void> {
  const busyPort = await findBusyPort([PREVIEW_PORT, METRO_PORT]);
  if (busyPort) {
    throw new Error(
      `Port ${busyPort} is in use. Stop the process that listens on it, such as another \`npm run dev\`.`,
    );
  }
  if (platform) {
    verifyPlatformTools(platform);
  }

  console.log('Starting the Firebase emulators, which takes about 30 s...');
  const emulators = await startEmulators();
  const metro = startMetro();
  try {
    const admin = connectAdminSdk();
    const community = await seedCommunity(admin);
    const preview = await startDevPreview(admin.firestore, community, PREVIEW_PORT);
    if (platform) {
      await runOnPhone(platform);
    }
    console.log(formatSummary(preview.url, community));

    const exitMessage = await Promise.race([
      emulators.exited.then(() => `The emulators stopped. Their log is ${EMULATOR_LOG_FILE}.`),
      metro.exited.then(() => 'Metro stopped.'),
    ]);
    throw new Error(exitMessage);
  } finally {
    await Promise.all([metro.stopProcesses(), emulators.stopProcesses()]);
  }
}

new Command('npm run dev --')
  .description('Starts the emulators with sample data, Metro and the browser preview.')
  .addOption(new Option('--platform <name>', 'also build and launch the app').choices(PLATFORMS))
  .action(startDev)
  .parseAsync()
  .catch((error: unknown) => {
    reportFailure(error);
    // The preview's server would otherwise keep the process alive.
    process.exit();
  });
