import type { PushReceiver } from '@domain';

/**
 * The integration point for a push transport. Without one the phone has no token and receives no
 * messages; an open app still gets alerts through its Firestore listeners.
 */
export function createReleasePushGateway(): PushReceiver {
  return {
    onMessage: () => () => undefined,
    register: async () => null,
  };
}
