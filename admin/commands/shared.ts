import type { Command } from 'commander';

import type { ProcessContext } from '../ProcessContext';

export interface ProjectOptions {
  project: string;
}

export interface SiteOptions extends ProjectOptions {
  site: string;
}

export function addProjectCommand(program: Command, name: string, description: string): Command {
  return program
    .command(name)
    .description(description)
    .requiredOption('--project <id>', 'Firebase project id (required)');
}

export function addSiteCommand(program: Command, name: string, description: string): Command {
  return addProjectCommand(program, name, description).requiredOption(
    '--site <id>',
    'site id (required)',
  );
}

/** Prints one `name: value` line for each defined field. */
export function printFields(
  { stdout }: ProcessContext,
  fields: Record<string, boolean | number | string | undefined>,
): void {
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      stdout.write(`${name}: ${value}\n`);
    }
  }
}
