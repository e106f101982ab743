import type { Role } from '@domain';

import type { AdminServices } from '../../admin/operations/types';
import type { Community, LoginName, SeededLogin } from './types';

import { createUser } from '../../admin/operations/createUser';
import { DEV_LOGINS } from '../logins';

/** Creates the accounts of DEV_LOGINS. `emailSuffix` is appended to the mailbox of each. */
export async function seedAccounts(
  services: AdminServices,
  siteId: string,
  emailSuffix: string,
): Promise<Community['logins']> {
  async function createAccount(
    name: LoginName,
    assignment: { role?: Role; siteId?: string },
  ): Promise<SeededLogin> {
    const email = DEV_LOGINS[name].email.replace('@', `${emailSuffix}@`);
    const login = { ...DEV_LOGINS[name], email };
    const user = await createUser(services, { ...login, ...assignment });
    return { ...login, userId: user.id };
  }

  const [guard, secondGuard, supervisor, admin, noSite, resident] = await Promise.all([
    createAccount('guard', { role: 'guard', siteId }),
    createAccount('secondGuard', { role: 'guard', siteId }),
    createAccount('supervisor', { role: 'supervisor', siteId }),
    createAccount('admin', { role: 'admin', siteId }),
    createAccount('noSite', { role: 'guard' }),
    createAccount('resident', {}),
  ]);
  return { admin, guard, noSite, resident, secondGuard, supervisor };
}
