import type { Command } from 'commander';

import type { ProcessContext } from '../ProcessContext';
import type { SiteOptions } from './shared';

import { parseSiteTime } from '../input/siteTime';
import { exportEvents } from '../operations/exportEvents';
import { getSite } from '../operations/getSite';
import { withServices } from '../withServices';
import { writeNewFile } from '../writeNewFile';
import { addSiteCommand, printFields } from './shared';

interface ExportEventsOptions extends SiteOptions {
  from: string;
  output: string;
  to: string;
}

export function addEventCommands(program: Command, context: ProcessContext): void {
  addSiteCommand(program, 'export-events', "write access events to CSV, in the site's timezone")
    .requiredOption('--from <time>', 'start: 2027-01-15 or "2027-01-15 09:00" (required)')
    .requiredOption('--to <time>', 'end, inclusive; a date alone includes that day (required)')
    .requiredOption('--output <file>', 'new CSV file (required)')
    .action((options: ExportEventsOptions) => runExportEvents(context, options));
}

function runExportEvents(context: ProcessContext, options: ExportEventsOptions): Promise<void> {
  return withServices(context, options.project, async (services) => {
    const site = await getSite(services, options.site);
    const { firstMs } = parseSiteTime('--from', options.from, site.timezone);
    const { lastMs } = parseSiteTime('--to', options.to, site.timezone);
    if (lastMs < firstMs) {
      throw new Error(`--to "${options.to}" is earlier than --from "${options.from}"`);
    }
    const eventCount = await writeNewFile(options.output, (file) =>
      exportEvents(
        services,
        site,
        { endMs: lastMs + 1, startMs: firstMs },
        file.createWriteStream(),
      ),
    );
    printFields(context, { eventCount, file: options.output, timezone: site.timezone });
  });
}
