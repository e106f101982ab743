import type { Command } from 'commander';

import { InvalidArgumentError } from 'commander';

import type { Site } from '@domain';

import { DEFAULT_MAX_VISIT_HOURS } from '@domain';

import type { SiteInput } from '../operations/createSite';
import type { SiteChanges } from '../operations/updateSite';
import type { ProcessContext } from '../ProcessContext';
import type { ProjectOptions, SiteOptions } from './shared';

import { findRecords, getCollection } from '../../functions/src/records';
import { createSite } from '../operations/createSite';
import { updateSite } from '../operations/updateSite';
import { withServices } from '../withServices';
import { addProjectCommand, addSiteCommand, printFields } from './shared';

const TIMEZONE_HELP = 'IANA timezone, such as America/Chicago';

export function addSiteCommands(program: Command, context: ProcessContext): void {
  const createCommand = addProjectCommand(program, 'create-site', 'create a site')
    .requiredOption('--name <name>', 'name that guards see (required)')
    .requiredOption('--timezone <name>', `${TIMEZONE_HELP} (required)`)
    .option('--id <id>', 'site id: letters, digits, "-" and "_" (default: generated)');
  addSettingOptions(createCommand).action(({ project, ...input }: ProjectOptions & SiteInput) =>
    withServices(context, project, async (services) => {
      printSite(context, await createSite(services, input));
    }),
  );

  const updateCommand = addSiteCommand(program, 'update-site', "change a site's settings")
    .option('--name <name>', 'name that guards see')
    .option('--timezone <name>', TIMEZONE_HELP);
  addSettingOptions(updateCommand).action(
    ({ project, site, ...changes }: SiteChanges & SiteOptions) => {
      if (Object.keys(changes).length === 0) {
        throw new Error('update-site requires at least one setting; --help lists them');
      }
      return withServices(context, project, async (services) => {
        printSite(context, await updateSite(services, site, changes));
      });
    },
  );

  addProjectCommand(program, 'list-sites', 'print the id and name of each site').action(
    ({ project }: ProjectOptions) =>
      withServices(context, project, async ({ firestore }) => {
        const sites = await findRecords(getCollection(firestore, 'sites'));
        printFields(context, Object.fromEntries(sites.map((site) => [site.id, site.name])));
      }),
  );
}

function addSettingOptions(command: Command): Command {
  return command
    .option('--photo-required', 'require a photo of every visitor')
    .option('--no-photo-required', 'require a photo only when the pass does')
    .option('--emergency-phone <number>', 'number on the panic screen; "" removes it')
    .option(
      '--max-visit-hours <hours>',
      `hours after which a visit is an overstay (${DEFAULT_MAX_VISIT_HOURS} for a new site)`,
      parseHours,
    );
}

function parseHours(text: string): number {
  if (!/^\d+$/.test(text.trim())) {
    throw new InvalidArgumentError('Expected a whole number of hours.');
  }
  return Number(text);
}

function printSite(context: ProcessContext, { id, ...settings }: Site): void {
  printFields(context, { siteId: id });
  printFields(context, settings);
}
