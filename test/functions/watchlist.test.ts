import { randomUUID } from 'node:crypto';

import { callAs } from '../support';
import { createStaffedSite } from './createStaffedSite';

let gate;

beforeAll(async () => {
  gate = await createStaffedSite();
});

async function addEntry(kind, value, id = randomUUID()) {
  const request = { id, kind, reason: 'Theft', value };
  return (await callAs(gate.supervisor, 'addWatchlistEntry', request)).entry;
}

test('stores a plate normalized, with its author', async () => {
  const { id } = await addEntry('plate', 'abc 123');

  expect(await gate.getRecord('watchlistEntries', id)).toMatchObject({
    createdBy: gate.supervisor.id,
    value: 'ABC123',
  });
});

test('returns the stored entry for a replayed id', async () => {
  const entry = await addEntry('name', 'Ivan Cruz');

  expect(await addEntry('name', 'Another Name', entry.id)).toEqual(entry);
});

test('refuses a name without a letter or digit', async () => {
  await expect(addEntry('name', '---')).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});

test('removes an entry, also when the request is replayed', async () => {
  const { id } = await addEntry('name', 'Ivan Cruz');

  await callAs(gate.supervisor, 'removeWatchlistEntry', { entryId: id });
  await callAs(gate.supervisor, 'removeWatchlistEntry', { entryId: id });

  expect(await gate.getRecord('watchlistEntries', id)).toBeUndefined();
});
