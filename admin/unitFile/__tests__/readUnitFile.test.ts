import { writeTemporaryFile } from '../../../test/admin/temporaryFiles';
import { MAX_FILE_BYTES, readUnitFile } from '../readUnitFile';

const HEADER = 'unit,resident emails,phone';
const ROW = 'Peña 2,ana@example.com luis@example.com,+1 555 0102';
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;
const EXPECTED_ROW = {
  label: 'Peña 2',
  phone: '+1 555 0102',
  residentEmails: ['ana@example.com', 'luis@example.com'],
};

function readContent(content: Buffer | string, encoding = 'utf-8') {
  return readUnitFile(writeTemporaryFile('units.csv', content), encoding);
}

test.each([
  ['no irregularity', CLEAN_FILE],
  ['a byte order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
  ['UTF-16 and tabs', Buffer.from(`\uFEFF${CLEAN_FILE.replace(/,/g, '\t')}`, 'utf16le')],
  ['semicolons', CLEAN_FILE.replace(/,/g, ';')],
  ['a delimiter hint', `sep=;\n${CLEAN_FILE.replace(/,/g, ';')}`],
  ['header case and spaces', ` UNIT , Resident_E-mails ,Phone Number\n${ROW}`],
  ['Spanish headers', `Unidad,Correos,Teléfono\n${ROW}`],
  ['another column order', 'phone,unit,email\n+1 555 0102,Peña 2,ana@example.com luis@example.com'],
  ['empty rows', `\n${HEADER}\n,,\n\n${ROW}\n , ,\n`],
  ['a title', `Units; "Cedar Park", 2027\n\n${CLEAN_FILE}`],
  ['a repeated header', `${CLEAN_FILE}${HEADER}\n`],
  ['a title that is not valid CSV', `"Cedar" Park\n${CLEAN_FILE}`],
  ['a wrapped header cell', `unit,"resident\nemails",phone\n${ROW}`],
  ['decomposed accents', CLEAN_FILE.normalize('NFD')],
  ['a quoted email list', `${HEADER}\nPeña 2, "Ana@Example.com;\nluis@example.com" ,+1 555 0102`],
  [
    'two email columns',
    'unit,email 1,email 2,phone\nPeña 2,ana@example.com,luis@example.com,+1 555 0102',
  ],
])('reads a file with %s', async (_, content) => {
  expect((await readContent(content)).rows).toEqual([EXPECTED_ROW]);
});

test('reads windows-1252 when the encoding is given', async () => {
  const content = Buffer.from(`${HEADER}\nPe\xF1a \x96 2,,`, 'latin1');

  expect((await readContent(content, 'windows-1252')).rows[0].label).toBe('Peña – 2');
});

test('keeps the empty first cells of a tab-separated row', async () => {
  const { rows } = await readContent('phone\temails\tunit\n\t\tB-2');

  expect(rows).toEqual([{ label: 'B-2', residentEmails: [] }]);
});

test('reads "N/A" and "-" as empty cells', async () => {
  const { rows } = await readContent(`${HEADER}\nB-2,N/A,-`);

  expect(rows).toEqual([{ label: 'B-2', residentEmails: [] }]);
});

test('lists the columns that it ignores', async () => {
  expect((await readContent(`${HEADER},Notes\n${ROW},corner`)).ignoredColumns).toEqual(['Notes']);
});

test.each([
  [',ana@example.com,', 'row 3: unit must have 1 to 120 characters'],
  ['B-2,ana@example,', 'row 3: resident email must be an email address, received "ana@example"'],
  ['B-2,,5.21555E+12', 'row 3: phone must be one phone number'],
  ['B-2,,5550102.0', 'row 3: phone must be one phone number'],
  ['B-2,a@example.com,b@example.com,911', 'row 3: has 4 cells but the header has 3'],
  ['PEÑA-2,,', 'row 3: unit "PEÑA-2" repeats row 2'],
  ['2-Jan,,', 'row 3: unit "2-Jan" was converted by a spreadsheet'],
  ['Total,,', 'row 3: "Total" is not a unit label'],
  ['Printed on Monday', 'row 3: "Printed on Monday" is one cell'],
  ['"B-2,,\nB-3,,', 'row 3: a quoted cell is not closed'],
  ['\n\nB-2,ana,', 'row 5: resident email'],
])('rejects the row %j', async (line, expectedMessage) => {
  await expect(readContent(CLEAN_FILE + line)).rejects.toThrow(expectedMessage);
});

test.each([
  ['no content', '', 'have no header'],
  ['no units', HEADER, 'row 1: the header has no units below it'],
  ['a missing column', 'unit,phone\nB-2,911', 'row 1: the header has no "resident emails" column'],
  ['a repeated column', `${HEADER},tel\n${ROW},911`, 'row 1: the header has 2 "phone" columns'],
  ['invalid UTF-8', Buffer.from(CLEAN_FILE, 'latin1'), 'line 2: the text cannot be decoded'],
  ['more than 10 MB', Buffer.alloc(MAX_FILE_BYTES + 1), 'above the limit of 10 MB'],
])('rejects a file with %s', async (_, content, expectedMessage) => {
  await expect(readContent(content)).rejects.toThrow(expectedMessage);
});

test('reports every invalid row in one error', async () => {
  await expect(readContent(`${HEADER}\nB-2,ana,\nB-3,,x`)).rejects.toThrow(/row 2: .*\n.*row 3: /);
});
