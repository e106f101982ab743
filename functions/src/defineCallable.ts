import type { CallableFunction, CallableRequest as HttpsRequest } from 'firebase-functions/https';
import type * as z from 'zod';

import { HttpsError, onCall } from 'firebase-functions/https';

import type { CallableName, CallableRequest, Callables, Role, StaffMember } from '@domain';

import { ROLES, SESSION_GRACE_MS } from '@domain';

import type { Account } from './access';
import type { ServerContext } from './dependencies';

import { assertSessionActive, authenticateAccount, authorizeStaff } from './access';
import { omitUndefined } from './omitUndefined';
import { RequestError } from './RequestError';
import { parseInput } from './schemas';

export interface AccountContext extends ServerContext {
  account: Account;
  nowMs: number;
}

export interface StaffContext extends AccountContext {
  staff: StaffMember;
}

export type CallableFactory = (server: ServerContext) => CallableFunction<unknown, Promise<object>>;

interface Definition<Name extends CallableName, Context> {
  handleRequest(
    context: Context,
    input: CallableRequest<Name>,
  ): Promise<Callables[Name]['response']>;
  schema: z.ZodType<CallableRequest<Name>>;
}

interface StaffDefinition<Name extends CallableName> extends Definition<Name, StaffContext> {
  /**
   * When the action took place on the phone. An action from before the session expired is accepted
   * for SESSION_GRACE_MS after it.
   */
  getActionTimeMs?(input: CallableRequest<Name>): number | undefined;
  /** Defaults to every staff role. */
  roles?: readonly Role[];
}

/** A callable for any enabled account. `handleRequest` decides what that account may do. */
export function defineAccountCallable<Name extends CallableName>(
  definition: Definition<Name, AccountContext>,
): CallableFactory {
  return createFactory((context, data) =>
    definition.handleRequest(context, parseInput(definition.schema, data)),
  );
}

/** A callable for staff with one of `roles`, a site and an active session. */
export function defineStaffCallable<Name extends CallableName>(
  definition: StaffDefinition<Name>,
): CallableFactory {
  const { getActionTimeMs, handleRequest, roles = ROLES, schema } = definition;
  return createFactory((context, data) => {
    const { account, nowMs } = context;
    const staff = authorizeStaff(account, roles);
    assertSessionActive(account, getActionTimeMs ? nowMs - SESSION_GRACE_MS : nowMs);
    const input = parseInput(schema, data);
    assertSessionActive(account, Math.min(getActionTimeMs?.(input) ?? nowMs, nowMs));
    return handleRequest({ ...context, staff }, input);
  });
}

function createFactory(
  handleRequest: (context: AccountContext, data: unknown) => Promise<object>,
): CallableFactory {
  return (server) =>
    onCall(async ({ auth, data }: HttpsRequest<unknown>) => {
      try {
        const account = await authenticateAccount(server.firestore, auth);
        const response = await handleRequest({ ...server, account, nowMs: Date.now() }, data ?? {});
        // The callable protocol would send an undefined field as null.
        return omitUndefined({ ...response, serverNowMs: Date.now() });
      } catch (error) {
        throw error instanceof RequestError
          ? new HttpsError(error.code, error.message, error.details)
          : error;
      }
    });
}
