import type { DocumentReference } from 'firebase-admin/firestore';

import { randomUUID } from 'node:crypto';

import type { User } from '@domain';

import { truncateName } from '@domain';

import type { AdminServices, BulkOptions } from './types';

import { getReference } from '../../functions/src/records';
import { findAccounts, MAX_LOOKUP_EMAILS } from './findAccounts';
import { splitIntoBatches } from './splitIntoBatches';

export interface Resident {
  email: string;
  /** True when `email` had no account. */
  isNew: boolean;
  user: User;
}

/** Returns the account of each of the distinct, lowercase `emails`. A new account has no password. */
export async function resolveResidents(
  services: AdminServices,
  emails: string[],
  { dryRun, onProgress }: BulkOptions,
): Promise<Resident[]> {
  const residents: Resident[] = [];
  for (const batchEmails of splitIntoBatches(emails, MAX_LOOKUP_EMAILS)) {
    const batchResidents = await findResidents(services, batchEmails);
    if (!dryRun) {
      await createMissingAccounts(services, batchResidents);
      await createMissingDocuments(services, batchResidents);
    }
    residents.push(...batchResidents);
    onProgress?.('Resolving residents', residents.length, emails.length);
  }
  return residents;
}

async function findResidents(services: AdminServices, emails: string[]): Promise<Resident[]> {
  const accounts = await findAccounts(services, emails);
  return emails.map((email) => {
    const account = accounts.find((candidate) => candidate.email?.toLowerCase() === email);
    const id = account?.uid ?? randomUUID();
    const displayName = truncateName(account?.displayName ?? email);
    const user = { authId: id, disabled: account?.disabled ?? false, displayName, id };
    return { email, isNew: !account, user };
  });
}

async function createMissingAccounts(
  { auth }: AdminServices,
  residents: Resident[],
): Promise<void> {
  const accounts = residents
    .filter(({ isNew }) => isNew)
    .map(({ email, user }) => ({ email, uid: user.id }));
  if (accounts.length === 0) {
    return;
  }
  const [failure] = (await auth.importUsers(accounts)).errors;
  if (failure) {
    const email = accounts[failure.index]?.email;
    throw new Error(`could not create an account for "${email}": ${failure.error.message}`);
  }
}

/** Also covers accounts from the Firebase console, and those of an interrupted import. */
async function createMissingDocuments(
  { firestore }: AdminServices,
  residents: Resident[],
): Promise<void> {
  const getUserReference = ({ user }: Resident): DocumentReference<User> =>
    getReference(firestore, 'users', user.id);
  const snapshots = await firestore.getAll(...residents.map(getUserReference));
  const batch = firestore.batch();
  residents
    .filter((_, index) => !snapshots[index]?.exists)
    .forEach((resident) => batch.create(getUserReference(resident), resident.user));
  await batch.commit();
}
