import type { UnitRow } from '../operations/importUnits';
import type { Header } from './header';
import type { TableRow } from './parseTable';

import { getErrorMessage } from '../getErrorMessage';
import { getUnitKey } from '../operations/unitIds';
import { parseHeader } from './header';
import { parseTable } from './parseTable';
import { parseUnitRow } from './parseUnitRow';

const MAX_REPORTED_ROWS = 20;

export interface UnitFile {
  ignoredColumns: string[];
  rows: UnitRow[];
}

/** Validates the whole of `text`. An error names the row and the cause. */
export function parseUnitCsv(text: string): UnitFile {
  const [headerRow, ...otherRows] = parseTable(text);
  // Printed reports repeat the header on each page.
  const dataRows = otherRows.filter(({ cells }) => cells.join() !== headerRow?.cells.join());
  if (!headerRow || dataRows.length === 0) {
    throw new Error(`row ${headerRow?.rowNumber}: the header has no units below it`);
  }
  const header = parseHeaderRow(headerRow);
  return { ignoredColumns: header.ignoredColumns, rows: parseDataRows(dataRows, header) };
}

function parseHeaderRow({ cells, rowNumber }: TableRow): Header {
  try {
    return parseHeader(cells);
  } catch (error) {
    throw new Error(formatRowError(rowNumber, error));
  }
}

function parseDataRows(dataRows: TableRow[], header: Header): UnitRow[] {
  const units: UnitRow[] = [];
  const errors: string[] = [];
  const rowNumbersByKey = new Map<string, number>();
  for (const { cells, rowNumber } of dataRows) {
    try {
      const unit = parseUnitRow(cells, header);
      const key = getUnitKey(unit.label);
      if (rowNumbersByKey.has(key)) {
        throw new Error(
          `unit "${unit.label}" repeats row ${rowNumbersByKey.get(key)}; merge the rows`,
        );
      }
      rowNumbersByKey.set(key, rowNumber);
      units.push(unit);
    } catch (error) {
      errors.push(formatRowError(rowNumber, error));
    }
    if (errors.length === MAX_REPORTED_ROWS) {
      break;
    }
  }
  if (errors.length > 0) {
    throw new Error(['nothing was written, because of these rows:', ...errors].join('\n  '));
  }
  return units;
}

function formatRowError(rowNumber: number, error: unknown): string {
  return `row ${rowNumber}: ${getErrorMessage(error)}`;
}
