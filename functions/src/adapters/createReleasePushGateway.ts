import type { PushSender } from '@domain';

/**
 * The push transport of a deployment is configured here; each recipient's token is in
 * `users/{userId}.pushToken`. Without a transport nothing is delivered, which the app reports.
 */
export function createReleasePushGateway(): PushSender {
  return { send: () => Promise.resolve({ deliveredUserIds: [] }) };
}
