import type { Command } from 'commander';

import { Option } from 'commander';

import type { Role, User } from '@domain';

import { ROLES } from '@domain';

import type { UserChanges } from '../operations/updateUser';
import type { ProcessContext } from '../ProcessContext';
import type { ProjectOptions } from './shared';

import { readPassword } from '../input/readPassword';
import { createUser } from '../operations/createUser';
import { parseEmail } from '../operations/fields';
import { findAccounts } from '../operations/findAccounts';
import { updateUser } from '../operations/updateUser';
import { withServices } from '../withServices';
import { addProjectCommand, printFields } from './shared';

type AccountKind = 'resident' | Role;

interface CreateUserOptions extends ProjectOptions {
  email: string;
  name: string;
  role: AccountKind;
  site?: string;
}

interface UpdateUserOptions extends ProjectOptions {
  disable?: boolean;
  email: string;
  enable?: boolean;
  name?: string;
  role?: AccountKind;
  setPassword?: boolean;
  /** False for `--no-site`. */
  site?: false | string;
}

const PASSWORD_HELP = 'the password is read from a hidden prompt or standard input';

export function addUserCommands(program: Command, context: ProcessContext): void {
  addProjectCommand(program, 'create-user', `create an account; ${PASSWORD_HELP}`)
    .requiredOption('--email <address>', 'sign-in email (required)')
    .requiredOption('--name <name>', 'display name (required)')
    .addOption(createRoleOption('role (required)').makeOptionMandatory())
    .option('--site <id>', 'site of a staff account; without one it cannot open the app')
    .action((options: CreateUserOptions) => runCreateUser(context, options));

  addProjectCommand(program, 'update-user', 'change an account')
    .requiredOption('--email <address>', 'email of the account (required)')
    .option('--name <name>', 'new display name')
    .addOption(createRoleOption('new role; resident also removes the site'))
    .option('--site <id>', 'new site')
    .option('--no-site', 'remove the site')
    .addOption(new Option('--disable', 'refuse sign-in and every request').conflicts('enable'))
    .option('--enable', 'allow sign-in again')
    .option('--set-password', `replace the password; ${PASSWORD_HELP}`)
    .action((options: UpdateUserOptions) => runUpdateUser(context, options));
}

function createRoleOption(description: string): Option {
  return new Option('--role <role>', description).choices([...ROLES, 'resident']);
}

async function runCreateUser(context: ProcessContext, options: CreateUserOptions): Promise<void> {
  const email = parseEmail('--email', options.email);
  await withServices(context, options.project, async (services) => {
    const user = await createUser(services, {
      displayName: options.name,
      email,
      password: await readPassword(context),
      role: options.role === 'resident' ? undefined : options.role,
      siteId: options.site,
    });
    printUser(context, user);
  });
}

async function runUpdateUser(context: ProcessContext, options: UpdateUserOptions): Promise<void> {
  const email = parseEmail('--email', options.email);
  const changes: UserChanges = {
    disabled: options.enable ? false : options.disable,
    displayName: options.name,
    role: options.role === 'resident' ? null : options.role,
    siteId: options.site === false ? null : options.site,
  };
  if (!options.setPassword && Object.values(changes).every((value) => value === undefined)) {
    throw new Error('update-user requires at least one change; --help lists them');
  }
  await withServices(context, options.project, async (services) => {
    const [account] = await findAccounts(services, [email]);
    if (!account) {
      throw new Error(`no account has the email "${email}"`);
    }
    const password = options.setPassword ? await readPassword(context) : undefined;
    printUser(context, await updateUser(services, account.uid, { ...changes, password }));
  });
}

function printUser(context: ProcessContext, user: User): void {
  printFields(context, {
    disabled: user.disabled,
    name: user.displayName,
    role: user.role ?? 'resident',
    siteId: user.siteId ?? 'none',
    userId: user.id,
  });
}
