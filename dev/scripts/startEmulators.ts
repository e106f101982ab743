import { EMULATOR_HOST, EMULATOR_PORTS } from '../emulators/config';
import { EMULATOR_LOG_FILE, startEmulators } from '../emulators/startEmulators';
import { reportFailure } from './reportFailure';

async function runEmulators(): Promise<void> {
  console.log(`Starting the Firebase emulators (log: ${EMULATOR_LOG_FILE})`);
  const emulators = await startEmulators();
  for (const [service, port] of Object.entries(EMULATOR_PORTS)) {
    console.log(`  ${service.padEnd(10)} ${EMULATOR_HOST}:${port}`);
  }
  console.log('Ready. Run tests with `npx jest <path>`; stop with Ctrl-C.');
  process.exitCode = (await emulators.exited) ?? 1;
}

runEmulators().catch(reportFailure);
