import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { addTestCleanup } from '../support/cleanup';

/** Returns an unused path, which is removed after the current test. */
export function getTemporaryPath(fileName: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'gatelight-'));
  addTestCleanup(() => rmSync(directory, { recursive: true }));
  return path.join(directory, fileName);
}

export function writeTemporaryFile(fileName: string, content: Buffer | string) {
  const filePath = getTemporaryPath(fileName);
  writeFileSync(filePath, content);
  return filePath;
}
