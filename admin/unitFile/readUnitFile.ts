import { readFile, stat } from 'node:fs/promises';
import { decode, labelToName } from 'whatwg-encoding';

import type { UnitFile } from './parseUnitCsv';

import { parseUnitCsv } from './parseUnitCsv';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;

const WORKBOOK_PATTERN = /\.(xls[bmx]?|ods|numbers)$/i;

/** A byte order mark takes precedence over `encoding`. */
export async function readUnitFile(filePath: string, encoding: string): Promise<UnitFile> {
  const encodingName = labelToName(encoding);
  if (!encodingName) {
    throw new Error(`--encoding "${encoding}" is unknown; use a name such as windows-1252`);
  }
  if (WORKBOOK_PATTERN.test(filePath)) {
    throw new Error(`"${filePath}" is a workbook; save it as "CSV UTF-8" first`);
  }
  const { size } = await stat(filePath);
  if (size > MAX_FILE_BYTES) {
    throw new Error(`"${filePath}" has ${size} bytes, above the limit of 10 MB; split the file`);
  }
  return parseUnitCsv(decode(await readFile(filePath), encodingName));
}
