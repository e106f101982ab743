import type { UnitRow } from '../operations/importUnits';
import type { Header } from './header';

import { parseEmail, parseName, parsePhone } from '../operations/fields';
import { getUnitKey } from '../operations/unitIds';

const NO_VALUE_PATTERN = /^([\u2010-\u2015-]*|n\/?a|none|null)$/i;
const TOTAL_PATTERN = /^(grand |sub)?totals?\b/i;
/** What a spreadsheet makes of a label such as 1-2 or 1E10. */
const CONVERTED_LABEL_PATTERN =
  /^(\d\d?-(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(-\d+)?|\d([.,]\d+)?e\+\d+)$/i;

/** `cells` are trimmed. Throws for the first invalid cell. */
export function parseUnitRow(cells: string[], header: Header): UnitRow {
  verifyCellCount(cells, header);
  const getValue = (index: number): string => (cells[index] ?? '').replace(NO_VALUE_PATTERN, '');
  const phone = getValue(header.phoneIndex);
  return {
    label: parseLabel(cells[header.unitIndex] ?? ''),
    phone: phone ? parsePhone('phone', phone) : undefined,
    residentEmails: parseEmails(header.emailIndexes.map(getValue).join(' ')),
  };
}

function verifyCellCount(cells: string[], { cellCount }: Header): void {
  if (cells.slice(cellCount).some(Boolean)) {
    throw new Error(
      `has ${cells.length} cells but the header has ${cellCount}; quote a cell that contains the delimiter`,
    );
  }
  if (cells.length === 1) {
    throw new Error(`"${cells[0]}" is one cell; delete a note, or add the empty cells of a unit`);
  }
}

function parseLabel(text: string): string {
  const label = parseName('unit', text);
  if (getUnitKey(label) === '' || label.includes('@') || TOTAL_PATTERN.test(label)) {
    throw new Error(`"${label}" is not a unit label`);
  }
  if (CONVERTED_LABEL_PATTERN.test(label)) {
    throw new Error(`unit "${label}" was converted by a spreadsheet; format the column as text`);
  }
  return label;
}

function parseEmails(text: string): string[] {
  const emails = text
    .split(/[\s,;|/]+/)
    .filter(Boolean)
    .map((email) => parseEmail('resident email', email));
  return [...new Set(emails)];
}
