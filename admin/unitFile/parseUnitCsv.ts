import type { Options } from 'csv-parse/sync';

import { parse } from 'csv-parse/sync';

import type { UnitRow } from '../operations/importUnits';
import type { Header } from './header';

import { getErrorMessage } from '../getErrorMessage';
import { normalizeText } from '../operations/fields';
import { getUnitKey } from '../operations/unitIds';
import { isHeaderRow, parseHeader } from './header';
import { parseUnitRow } from './parseUnitRow';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW = 50;
const MAX_REPORTED_ROWS = 20;
/** A decoder substitutes U+FFFD for invalid bytes; U+0000 comes from UTF-16 read as UTF-8. */
const UNDECODABLE_PATTERN = /[\uFFFD\0]/;

const CSV_OPTIONS: Options = {
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

export interface UnitFile {
  ignoredColumns: string[];
  rows: UnitRow[];
}

/** Validates the whole of `text`. Row numbers in errors are those that a spreadsheet shows. */
export function parseUnitCsv(text: string): UnitFile {
  verifyDecoding(text);
  const table = parseTable(text);
  const headerIndex = table.findIndex(isHeaderRow);
  let header: Header;
  try {
    header = parseHeader(table[headerIndex] ?? []);
  } catch (error) {
    throw new Error(formatRowError(headerIndex, error), { cause: error });
  }
  const rows = parseRows(table, headerIndex, header);
  if (rows.length === 0) {
    throw new Error(`row ${headerIndex + 1}: the header has no units below it`);
  }
  return { ignoredColumns: header.ignoredColumns, rows };
}

function verifyDecoding(text: string): void {
  const lineIndex = text.split(/\r\n?|\n/).findIndex((line) => UNDECODABLE_PATTERN.test(line));
  if (lineIndex >= 0) {
    throw new Error(
      `line ${lineIndex + 1}: the text cannot be decoded; save the file as "CSV UTF-8", ` +
        'or pass its encoding, such as --encoding windows-1252',
    );
  }
}

/** The header decides the delimiter, because data cells often contain the other candidates. */
function parseTable(text: string): string[][] {
  const delimiter = DELIMITERS.find((candidate) =>
    parse(text, {
      ...CSV_OPTIONS,
      delimiter: candidate,
      skip_records_with_error: true,
      to_line: MAX_HEADER_ROW,
    }).some(isHeaderRow),
  );
  if (!delimiter) {
    throw new Error(
      `rows 1 to ${MAX_HEADER_ROW} have no header with the columns unit, resident emails and phone`,
    );
  }
  let rowCount = 0;
  const normalizeRow = (cells: string[]): string[] => {
    rowCount += 1;
    return cells.map(normalizeText);
  };
  try {
    return parse(text, { ...CSV_OPTIONS, delimiter, on_record: normalizeRow });
  } catch (error) {
    throw new Error(formatRowError(rowCount, error), { cause: error });
  }
}

function parseRows(table: string[][], headerIndex: number, header: Header): UnitRow[] {
  const rows: UnitRow[] = [];
  const errors: string[] = [];
  const indexesByKey = new Map<string, number>();
  const headerText = table[headerIndex]?.join();
  table.forEach((cells, index) => {
    // Printed reports repeat the header on each page.
    if (index <= headerIndex || !cells.some(Boolean) || cells.join() === headerText) {
      return;
    }
    try {
      const row = parseUnitRow(cells, header);
      const earlierIndex = indexesByKey.get(getUnitKey(row.label));
      if (earlierIndex !== undefined) {
        throw new Error(
          `unit "${row.label}" repeats row ${earlierIndex + 1}; use one row per unit`,
        );
      }
      indexesByKey.set(getUnitKey(row.label), index);
      rows.push(row);
    } catch (error) {
      errors.push(formatRowError(index, error));
    }
  });
  if (errors.length > 0) {
    const summary = `nothing was written; invalid rows: ${errors.length}`;
    throw new Error([summary, ...errors.slice(0, MAX_REPORTED_ROWS)].join('\n  '));
  }
  return rows;
}

function formatRowError(rowIndex: number, error: unknown): string {
  return `row ${rowIndex + 1}: ${getErrorMessage(error)}`;
}
