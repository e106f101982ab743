import type { FileHandle } from 'node:fs/promises';

import { existsSync } from 'node:fs';
import { open, rm } from 'node:fs/promises';

/**
 * Creates `filePath` before `write` runs, so that a bad path fails before anything is stored. It
 * never overwrites a file, and removes its own partial file when `write` fails.
 */
export async function writeNewFile<Result>(
  filePath: string,
  write: (file: FileHandle) => Promise<Result>,
): Promise<Result> {
  if (existsSync(filePath)) {
    throw new Error(`output file "${filePath}" already exists`);
  }
  // The files hold admission codes and personal data.
  const file = await open(filePath, 'wx', 0o600);
  try {
    return await write(file).finally(() => file.close());
  } catch (error) {
    await rm(filePath);
    throw error;
  }
}
