import type { UserRecord } from 'firebase-admin/auth';

import type { AdminServices } from './types';

/** The limit of `getUsers`. */
export const MAX_LOOKUP_EMAILS = 100;

/** Omits the emails that have no account. */
export async function findAccounts(
  { auth }: AdminServices,
  emails: string[],
): Promise<UserRecord[]> {
  const { users } = await auth.getUsers(emails.map((email) => ({ email })));
  return users;
}
