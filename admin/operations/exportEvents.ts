import type { Writable } from 'node:stream';

import { stringify } from 'csv-stringify';
import { DateTime } from 'luxon';
import { pipeline } from 'node:stream/promises';

import type { AccessEvent, Site, TimeRange } from '@domain';

import type { AdminServices } from './types';

import { getCollection } from '../../functions/src/records';
import { readPages } from './readPages';

type EventRow = { time: string; utcOffset: string } & AccessEvent;

const COLUMNS: { header: string; key: keyof EventRow }[] = [
  { header: 'time', key: 'time' },
  { header: 'utc offset', key: 'utcOffset' },
  { header: 'movement', key: 'movement' },
  { header: 'visitor', key: 'visitorName' },
  { header: 'unit', key: 'unitLabel' },
  { header: 'plate', key: 'plate' },
  { header: 'companions', key: 'companions' },
  { header: 'pass type', key: 'passType' },
  { header: 'approval', key: 'approval' },
  { header: 'denial reason', key: 'reason' },
  { header: 'note', key: 'note' },
  { header: 'watchlist note', key: 'watchlistNote' },
  { header: 'guard', key: 'guardName' },
  { header: 'verified offline', key: 'verifiedOffline' },
  { header: 'missed exit', key: 'missedExit' },
  { header: 'pass id', key: 'passId' },
  { header: 'visit id', key: 'visitId' },
  { header: 'event id', key: 'id' },
];

/** Streams the events of `range` to `output` as CSV, oldest first, and returns their count. */
export async function exportEvents(
  { firestore }: AdminServices,
  site: Site,
  range: TimeRange,
  output: Writable,
): Promise<number> {
  const query = getCollection(firestore, 'accessEvents')
    .where('siteId', '==', site.id)
    .where('at', '>=', new Date(range.startMs))
    .where('at', '<', new Date(range.endMs))
    .orderBy('at');

  let eventCount = 0;
  async function* readRows(): AsyncGenerator<EventRow> {
    for await (const events of readPages(query)) {
      eventCount += events.length;
      yield* events.map((event) => toEventRow(event, site.timezone));
    }
  }

  const stringifier = stringify({
    // Excel reads a file as UTF-8 only when it has a byte order mark.
    bom: true,
    cast: { boolean: (value) => (value ? 'yes' : 'no') },
    columns: COLUMNS,
    escape_formulas: true,
    header: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
  await pipeline(readRows, stringifier, output);
  return eventCount;
}

// The offset has its own column, so that spreadsheets read `time` as a date.
function toEventRow(event: AccessEvent, timezone: string): EventRow {
  const time = DateTime.fromMillis(event.at, { zone: timezone });
  return {
    ...event,
    time: time.toFormat('yyyy-MM-dd HH:mm:ss'),
    utcOffset: time.toFormat("'UTC'ZZ"),
  };
}
