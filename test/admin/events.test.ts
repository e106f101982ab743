import { parse } from 'csv-parse/sync';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { PAGE_SIZE } from '../../admin/operations/readPages';
import { getReference } from '../../functions/src/records';
import { addTestCleanup, createSiteFixture, getAdminServices } from '../support';
import { runAdminCommand } from './runAdminCommand';
import { getTemporaryPath } from './temporaryFiles';

const NOON_MS = Date.parse('2027-01-15T12:00:00-08:00');

let site;

beforeEach(async () => {
  ({ site } = await createSiteFixture({ timezone: 'America/Los_Angeles' }));
});

async function addEvents(eventFields: object[]) {
  const { firestore } = getAdminServices();
  const creation = firestore.batch();
  const deletion = firestore.batch();
  for (const fields of eventFields) {
    const reference = getReference(firestore, 'accessEvents', randomUUID());
    creation.create(reference, {
      at: NOON_MS,
      guardId: 'guard',
      guardName: 'Marco Ruiz',
      id: reference.id,
      movement: 'entry',
      siteId: site.id,
      unitLabel: 'A-101',
      visitorName: 'Ana',
      ...fields,
    });
    deletion.delete(reference);
  }
  await creation.commit();
  addTestCleanup(() => deletion.commit());
}

async function runExport(to = '2027-01-15') {
  const outputPath = getTemporaryPath('events.csv');
  await runAdminCommand([
    'export-events',
    '--site',
    site.id,
    '--from',
    '2027-01-15',
    '--to',
    to,
    '--output',
    outputPath,
  ]);
  const text = readFileSync(outputPath, 'utf8');
  return { rows: parse(text, { bom: true, columns: true }), text };
}

test("exports the whole day in the site's timezone, oldest first", async () => {
  const times = ['01-16T00:00:00', '01-15T23:59:59', '01-15T00:00:00', '01-14T23:59:59'];
  await addEvents(times.map((time) => ({ at: Date.parse(`2027-${time}-08:00`) })));

  const { rows } = await runExport();

  expect(rows).toMatchObject([
    { time: '2027-01-15 00:00:00', 'utc offset': 'UTC-08:00' },
    { time: '2027-01-15 23:59:59', 'utc offset': 'UTC-08:00' },
  ]);
});

test('omits the events of another site', async () => {
  await addEvents([{ siteId: randomUUID() }]);

  expect((await runExport()).rows).toEqual([]);
});

test.each(['=1+1', '+1', '-1', '@A1'])('keeps the visitor name %s as text', async (visitorName) => {
  await addEvents([{ visitorName }]);

  expect((await runExport()).rows[0].visitor).toBe(`'${visitorName}`);
});

test('preserves accents, quotes and line breaks', async () => {
  await addEvents([{ note: 'one\ntwo', visitorName: 'Peña, "Inés"' }]);

  expect((await runExport()).rows).toMatchObject([{ note: 'one\ntwo', visitor: 'Peña, "Inés"' }]);
});

test('writes the byte order mark and header for an empty range', async () => {
  expect((await runExport()).text).toMatch(/^\uFEFF"time","utc offset",/);
});

test('exports each event once when a page ends between equal times', async () => {
  await addEvents(Array.from({ length: PAGE_SIZE + 1 }, () => ({})));

  const { rows } = await runExport();

  expect(rows).toHaveLength(PAGE_SIZE + 1);
  expect(new Set(rows.map((row) => row['event id'])).size).toBe(PAGE_SIZE + 1);
});

test('rejects --to earlier than --from', async () => {
  await expect(runExport('2027-01-14')).rejects.toThrow('is earlier than --from');
});
