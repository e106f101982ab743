import { Command, CommanderError } from 'commander';

import type { ProcessContext } from './ProcessContext';

import { addEventCommands } from './commands/events';
import { addPassCommands } from './commands/passes';
import { addSiteCommands } from './commands/sites';
import { addUnitCommands } from './commands/units';
import { addUserCommands } from './commands/users';
import { getErrorMessage } from './getErrorMessage';

/** Runs one command and resolves to its exit code. */
export async function runProgram(args: string[], context: ProcessContext): Promise<number> {
  const program = new Command('npm run admin --')
    .description('Provisions the sites, accounts, units and passes of a Gatelight project.')
    .exitOverride()
    .configureOutput({
      writeErr: (text) => context.stderr.write(text),
      writeOut: (text) => context.stdout.write(text),
    });
  addSiteCommands(program, context);
  addUserCommands(program, context);
  addUnitCommands(program, context);
  addPassCommands(program, context);
  addEventCommands(program, context);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    // Commander has already printed its help text or message.
    if (error instanceof CommanderError) {
      return error.exitCode;
    }
    context.stderr.write(`error: ${getErrorMessage(error)}\n`);
    return 1;
  }
}
