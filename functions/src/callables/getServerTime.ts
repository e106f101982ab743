import * as z from 'zod';

import { defineStaffCallable } from '../defineCallable';

/** Has no body of its own: every callable checks access and adds `serverNowMs`. */
export const getServerTime = defineStaffCallable<'getServerTime'>({
  handleRequest: () => Promise.resolve({}),
  schema: z.strictObject({}),
});
