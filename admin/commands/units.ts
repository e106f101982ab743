import type { Command } from 'commander';

import { stringify } from 'csv-stringify/sync';

import type { ProcessContext } from '../ProcessContext';
import type { SiteOptions } from './shared';

import { importUnits } from '../operations/importUnits';
import { readUnitFile } from '../unitFile/readUnitFile';
import { withServices } from '../withServices';
import { addSiteCommand, printFields } from './shared';

interface ImportUnitsOptions extends SiteOptions {
  dryRun?: boolean;
  encoding: string;
}

export function addUnitCommands(program: Command, context: ProcessContext): void {
  addSiteCommand(program, 'import-units', 'create or update units, and accounts for new residents')
    .argument('<file>', 'CSV file with the columns unit, resident emails and phone')
    .option('--dry-run', 'print the units as read and the changes, and write nothing')
    .option('--encoding <name>', 'encoding of a file without a byte order mark', 'utf-8')
    .action((filePath: string, options: ImportUnitsOptions) =>
      runImportUnits(context, filePath, options),
    );
}

async function runImportUnits(
  context: ProcessContext,
  filePath: string,
  { dryRun, encoding, project, site }: ImportUnitsOptions,
): Promise<void> {
  const { ignoredColumns, rows } = await readUnitFile(filePath, encoding);
  if (ignoredColumns.length > 0) {
    context.stderr.write(`warning: ignored the columns ${ignoredColumns.join(', ')}\n`);
  }
  await withServices(context, project, async (services) => {
    const { newResidentEmails, ...counts } = await importUnits(services, site, rows, {
      dryRun,
      onProgress: (stage, completedCount, totalCount) =>
        context.stderr.write(`${stage}: ${completedCount}/${totalCount}\n`),
    });
    if (dryRun) {
      const table = rows.map((row) => [row.label, row.residentEmails.join(' '), row.phone]);
      context.stdout.write(stringify([['unit', 'resident emails', 'phone'], ...table]));
      newResidentEmails.forEach((email) => printFields(context, { newAccount: email }));
      context.stdout.write('Dry run: nothing was written. An import would give these counts.\n');
    }
    printFields(context, {
      accountsCreated: newResidentEmails.length,
      unitsCreated: counts.createdCount,
      unitsKeptButNotInFile: counts.omittedCount,
      unitsUnchanged: counts.unchangedCount,
      unitsUpdated: counts.updatedCount,
    });
  });
}
