import type { Role } from './enums';

import { ROLES } from './enums';

export function isRole(value: unknown): value is Role {
  return ROLES.some((role) => role === value);
}

export function hasSupervisorRights(role: Role): boolean {
  return role === 'supervisor' || role === 'admin';
}
