import type { Info, Options } from 'csv-parse/sync';

import { CsvError, parse } from 'csv-parse/sync';

import { normalizeText } from '../operations/fields';
import { isHeaderRow } from './header';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW = 50;
/** A decoder substitutes U+FFFD for invalid bytes; U+0000 comes from UTF-16 read as UTF-8. */
const UNDECODABLE_PATTERN = /[\uFFFD\0]/;

const CSV_OPTIONS: Options = {
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  trim: true,
};

export interface TableRow {
  cells: string[];
  /** As a spreadsheet shows it: from 1, counting empty rows. */
  rowNumber: number;
}

/** Returns the header row and the non-empty rows below it, with their text normalized. */
export function parseTable(text: string): TableRow[] {
  const lines = text.split(/\r\n?|\n/);
  verifyDecoding(lines);
  const { delimiter, lineIndex } = findHeader(lines);

  const rows: TableRow[] = [];
  const addRow = (rawCells: string[], info: Info): null => {
    const cells = rawCells.map(normalizeText);
    if (cells.some(Boolean)) {
      rows.push({ cells, rowNumber: lineIndex + info.records + info.empty_lines });
    }
    return null;
  };
  try {
    parse(lines.slice(lineIndex).join('\n'), { ...CSV_OPTIONS, delimiter, on_record: addRow });
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    const rowNumber = lineIndex + Number(error.records) + Number(error.empty_lines) + 1;
    throw new Error(`row ${rowNumber}: a quoted cell is not closed, or has text after its quote`);
  }
  return rows;
}

function verifyDecoding(lines: string[]): void {
  const lineIndex = lines.findIndex((line) => UNDECODABLE_PATTERN.test(line));
  if (lineIndex >= 0) {
    throw new Error(
      `line ${lineIndex + 1}: the text cannot be decoded; save the file as "CSV UTF-8", ` +
        'or pass its encoding, such as --encoding windows-1252',
    );
  }
}

/** The header decides the delimiter, because data cells often contain the other candidates. */
function findHeader(lines: string[]): { delimiter: string; lineIndex: number } {
  const firstLines = lines.slice(0, MAX_HEADER_ROW);
  for (const [lineIndex, line] of firstLines.entries()) {
    // A quoted header cell may continue on the following lines.
    const text = line.trim() && firstLines.slice(lineIndex).join('\n');
    const delimiter = DELIMITERS.find((candidate) => isHeaderRow(parseFirstRow(text, candidate)));
    if (delimiter) {
      return { delimiter, lineIndex };
    }
  }
  throw new Error(
    `rows 1 to ${MAX_HEADER_ROW} have no header with the columns unit, resident emails and phone`,
  );
}

function parseFirstRow(text: string, delimiter: string): string[] {
  try {
    return parse(text, { ...CSV_OPTIONS, delimiter, to: 1 })[0] ?? [];
  } catch {
    // A title need not be valid CSV.
    return [];
  }
}
