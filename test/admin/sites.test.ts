import { randomUUID } from 'node:crypto';

import { getSite } from '../../admin/operations/getSite';
import { createSiteFixture, getAdminServices } from '../support';
import { runAdminCommand } from './runAdminCommand';

const CREATE_SITE = ['create-site', '--name', ' Los  Álamos ', '--timezone', 'america/chicago'];

test('create-site stores normalized settings', async () => {
  const { fields } = await runAdminCommand([
    ...CREATE_SITE,
    '--photo-required',
    '--emergency-phone',
    '911',
    '--max-visit-hours',
    '6',
  ]);

  expect(await getSite(getAdminServices(), fields.siteId)).toEqual({
    emergencyPhone: '911',
    id: fields.siteId,
    maxVisitHours: 6,
    name: 'Los Álamos',
    photoRequired: true,
    timezone: 'America/Chicago',
  });
});

test.each([
  ['--timezone', 'America/Springfield', 'timezone must be an IANA name'],
  ['--timezone', 'EST', 'timezone must be an IANA name'],
  ['--name', ' ', 'name must have 1 to 120 characters'],
  ['--id', 'north.gate', 'site id must be'],
  ['--emergency-phone', 'front desk', 'emergencyPhone must be one phone number'],
  ['--max-visit-hours', '0', 'maxVisitHours must be an integer from 1 to 720'],
  ['--max-visit-hours', '1.5', 'whole number'],
])('create-site rejects %s "%s"', async (option, value, expectedMessage) => {
  await expect(runAdminCommand([...CREATE_SITE, option, value])).rejects.toThrow(expectedMessage);
});

test('create-site rejects an id that is in use', async () => {
  const args = [...CREATE_SITE, '--id', randomUUID()];
  await runAdminCommand(args);

  await expect(runAdminCommand(args)).rejects.toThrow('already exists');
});

test('update-site keeps the settings that are not given', async () => {
  const { getRecord, site } = await createSiteFixture({ maxVisitHours: 4, photoRequired: true });

  await runAdminCommand(['update-site', '--site', site.id, '--name', 'Oak Hill']);

  expect(await getRecord('sites', site.id)).toEqual({ ...site, name: 'Oak Hill' });
});

test('update-site clears the photo requirement and the emergency phone', async () => {
  const { getRecord, site } = await createSiteFixture({
    emergencyPhone: '911',
    photoRequired: true,
  });

  await runAdminCommand([
    'update-site',
    '--site',
    site.id,
    '--no-photo-required',
    '--emergency-phone',
    '',
  ]);

  expect(await getRecord('sites', site.id)).toEqual({
    ...site,
    emergencyPhone: undefined,
    photoRequired: false,
  });
});

test('list-sites prints the name of a site by its id', async () => {
  const { site } = await createSiteFixture();

  const { fields } = await runAdminCommand(['list-sites']);

  expect(fields[site.id]).toBe(site.name);
});
