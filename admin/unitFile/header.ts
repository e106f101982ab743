const COLUMNS = ['unit', 'resident emails', 'phone'] as const;

type Column = (typeof COLUMNS)[number];

/** Matched against the lowercase letters of a header cell. Digits are dropped, as in "Email 2". */
const COLUMN_PATTERNS: Record<Column, RegExp> = {
  phone: /^((tele)?phone(number|no)?|tel|telefono)$/,
  'resident emails': /^((residents?)?email(s|address|addresses)?|correos?)$/,
  unit: /^(unit(label|number|no)?|unidad)$/,
};

export interface Header {
  cellCount: number;
  /** A file may spread the emails over several columns. */
  emailIndexes: number[];
  ignoredColumns: string[];
  phoneIndex: number;
  unitIndex: number;
}

/** True when `cells` name at least two columns, which a title or a unit does not. */
export function isHeaderRow(cells: string[]): boolean {
  return COLUMNS.filter((column) => findColumnIndexes(cells, column).length > 0).length >= 2;
}

export function parseHeader(cells: string[]): Header {
  const unitIndex = getOnlyColumnIndex(cells, 'unit');
  const emailIndexes = getColumnIndexes(cells, 'resident emails');
  const phoneIndex = getOnlyColumnIndex(cells, 'phone');
  const usedIndexes = [unitIndex, phoneIndex, ...emailIndexes];
  const ignoredColumns = cells.filter((cell, index) => cell && !usedIndexes.includes(index));
  return { cellCount: cells.length, emailIndexes, ignoredColumns, phoneIndex, unitIndex };
}

function findColumnIndexes(cells: string[], column: Column): number[] {
  return cells.flatMap((cell, index) => {
    const letters = cell.normalize('NFKD').toLowerCase().replace(/\P{L}/gu, '');
    return COLUMN_PATTERNS[column].test(letters) ? [index] : [];
  });
}

// Every column is required: a missing one would erase that field from every unit.
function getColumnIndexes(cells: string[], column: Column): [number, ...number[]] {
  const [firstIndex, ...otherIndexes] = findColumnIndexes(cells, column);
  if (firstIndex === undefined) {
    throw new Error(`the header has no "${column}" column`);
  }
  return [firstIndex, ...otherIndexes];
}

function getOnlyColumnIndex(cells: string[], column: Column): number {
  const indexes = getColumnIndexes(cells, column);
  if (indexes.length > 1) {
    throw new Error(`the header has ${indexes.length} "${column}" columns; keep one`);
  }
  return indexes[0];
}
