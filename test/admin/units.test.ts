import { randomUUID } from 'node:crypto';

import { findAccounts } from '../../admin/operations/findAccounts';
import { getUnitByLabel } from '../../admin/operations/getUnitByLabel';
import { createSiteFixture, getAdminServices } from '../support';
import { runAdminCommand } from './runAdminCommand';
import { writeTemporaryFile } from './temporaryFiles';

let fixture;
let newEmail;

beforeEach(async () => {
  fixture = await createSiteFixture();
  newEmail = `${randomUUID()}@gatelight.test`;
});

function runImport(lines: string[], args: string[] = []) {
  const filePath = writeTemporaryFile(
    'units.csv',
    ['unit,resident emails,phone', ...lines].join('\n'),
  );
  return runAdminCommand(['import-units', filePath, '--site', fixture.site.id, ...args]);
}

function getUnit(label: string) {
  return getUnitByLabel(getAdminServices(), fixture.site.id, label);
}

async function expectNothingWritten() {
  expect(await fixture.getRecords('units')).toEqual([
    { ...fixture.unit, updatedAt: expect.any(Number) },
  ]);
  expect(await findAccounts(getAdminServices(), [newEmail])).toEqual([]);
}

test('links a resident email to its existing account', async () => {
  await runImport([`B-2,${fixture.resident.email.toUpperCase()},555 0102`]);

  expect(await getUnit('B-2')).toMatchObject({
    phone: '555 0102',
    residentUserIds: [fixture.resident.id],
  });
});

test('creates one account without a password for a new email in two units', async () => {
  await runImport([`B-2,${newEmail},`, `B-3,${newEmail},`]);

  const [account] = await findAccounts(getAdminServices(), [newEmail]);
  expect(account.passwordHash).toBeUndefined();
  expect((await getUnit('B-2')).residentUserIds).toEqual([account.uid]);
  expect((await getUnit('B-3')).residentUserIds).toEqual([account.uid]);
});

test('adds the user document of an account that has none', async () => {
  const { uid } = await getAdminServices().auth.createUser({ email: newEmail });

  await runImport([`B-2,${newEmail},`]);

  expect(await fixture.getRecord('users', uid)).toMatchObject({ disabled: false, id: uid });
});

test('keeps the role of a staff member who is also a resident', async () => {
  const guard = await fixture.addStaff();

  await runImport([`B-2,${guard.email},`]);

  expect(await fixture.getRecord('users', guard.id)).toMatchObject({ role: 'guard' });
});

test('changes nothing on a second run', async () => {
  const lines = [`B-2,${newEmail},555 0102`, 'B-3,,'];
  await runImport(lines);
  const expectedUnits = await fixture.getRecords('units');

  const { fields } = await runImport(lines);

  expect(await fixture.getRecords('units')).toEqual(expectedUnits);
  expect(fields).toMatchObject({ accountsCreated: '0', unitsUnchanged: '2' });
});

test('updates a unit in place when its label is spelled differently', async () => {
  await runImport(['a 101,,555 0101']);

  expect(await fixture.getRecords('units')).toEqual([
    expect.objectContaining({ id: fixture.unit.id, label: 'a 101', residentUserIds: [] }),
  ]);
});

test('keeps and counts a unit that the file omits', async () => {
  const { fields } = await runImport(['B-2,,']);

  expect(fields.unitsKeptButNotInFile).toBe('1');
  expect(await getUnit('A-101')).toMatchObject({ id: fixture.unit.id });
});

test('--dry-run reports the changes and writes nothing', async () => {
  const { fields } = await runImport([`B-2,${newEmail},`], ['--dry-run']);

  expect(fields).toMatchObject({ accountsCreated: '1', newAccount: newEmail, unitsCreated: '1' });
  await expectNothingWritten();
});

test('writes nothing when one row is invalid', async () => {
  await expect(runImport([`B-2,${newEmail},`, 'B-3,ana@,'])).rejects.toThrow('row 3:');

  await expectNothingWritten();
});

test('reports progress after each write batch', async () => {
  const { stderr } = await runImport(Array.from({ length: 501 }, (_, index) => `C-${index},,`));

  expect(stderr).toBe('Writing units: 500/501\nWriting units: 501/501\n');
});
