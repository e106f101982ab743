import promptForPassword from '@inquirer/password';
import { text } from 'node:stream/consumers';

import type { ProcessContext } from '../ProcessContext';

const MIN_PASSWORD_LENGTH = 8;

/** Prompts on a terminal and otherwise reads standard input. Arguments would reach the shell history. */
export async function readPassword(context: ProcessContext): Promise<string> {
  const password = context.stdin.isTTY
    ? await promptPasswordTwice(context)
    : (await text(context.stdin)).replace(/\r?\n$/, '');
  if (password.length < MIN_PASSWORD_LENGTH || password.includes('\n')) {
    throw new Error(`password must be one line of at least ${MIN_PASSWORD_LENGTH} characters`);
  }
  return password;
}

async function promptPasswordTwice({ stderr, stdin }: ProcessContext): Promise<string> {
  const streams = { input: stdin, output: stderr };
  const password = await promptForPassword({ message: 'Password' }, streams);
  if (password !== (await promptForPassword({ message: 'Password again' }, streams))) {
    throw new Error('the two passwords differ');
  }
  return password;
}
