import jsQR from 'jsqr';
import { readFile } from 'node:fs/promises';
import { Readable, Writable } from 'node:stream';
import { PNG } from 'pngjs';

import { runProgram } from '../../admin/runProgram';
import { EMULATOR_CLIENT_ENVIRONMENT, EMULATOR_PROJECT_ID } from '../../dev/emulators/config';
import { DEV_SIGNING_KEY } from '../../dev/functions/signingKey';

export interface RunOptions {
  /** Overrides the variables that the command reads. */
  environment?: Record<string, string | undefined>;
  /** Standard input. */
  input?: string;
}

/** Runs the command line in this process. `fields` holds its `name: value` output lines. */
export async function runCommandLine(args: string[], { environment, input = '' }: RunOptions = {}) {
  // The Admin SDK reads emulator addresses from process.env only.
  Object.assign(process.env, EMULATOR_CLIENT_ENVIRONMENT);
  const output = { stderr: '', stdout: '' };
  const createStream = (name: keyof typeof output) =>
    new Writable({
      write(chunk, _encoding, onWritten) {
        output[name] += chunk;
        onWritten();
      },
    });
  const exitCode = await runProgram(args, {
    environment: { ...process.env, QR_SIGNING_KEY: DEV_SIGNING_KEY, ...environment },
    stderr: createStream('stderr'),
    stdin: Readable.from([input]),
    stdout: createStream('stdout'),
  });
  const fieldMatches = [...output.stdout.matchAll(/^([\w-]+): (.*)$/gm)];
  const fields = Object.fromEntries(fieldMatches.map(([, name, value]) => [name, value]));
  return { ...output, exitCode, fields };
}

/** Runs a command against the emulator project, and throws unless its exit code is 0. */
export async function runAdminCommand(args: string[], options?: RunOptions) {
  const result = await runCommandLine([...args, '--project', EMULATOR_PROJECT_ID], options);
  if (result.exitCode !== 0) {
    throw new Error(`${args[0]} exited with code ${result.exitCode}: ${result.stderr}`);
  }
  return result;
}

export async function decodeQrCodeFile(filePath: string) {
  const { data, height, width } = PNG.sync.read(await readFile(filePath));
  const qrCode = jsQR(new Uint8ClampedArray(data), width, height);
  if (!qrCode) {
    throw new Error(`${filePath} contains no readable QR code`);
  }
  return qrCode.data;
}
