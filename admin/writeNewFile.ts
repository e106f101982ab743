import type { FileHandle } from 'node:fs/promises';

import { existsSync } from 'node:fs';
import { open, rm } from 'node:fs/promises';

/**
 * Creates `filePath` before `writeContent` runs, so that an invalid path fails before anything is
 * stored. Never overwrites a file, and removes its own partial file when `writeContent` fails.
 */
export async function writeNewFile<Result>(
  filePath: string,
  writeContent: (file: FileHandle) => Promise<Result>,
): Promise<Result> {
  if (existsSync(filePath)) {
    throw new Error(`output file "${filePath}" already exists`);
  }
  // The files hold admission codes and personal data.
  const file = await open(filePath, 'wx', 0o600);
  try {
    return await writeContent(file).finally(() => file.close());
  } catch (error) {
    await rm(filePath);
    throw error;
  }
}
