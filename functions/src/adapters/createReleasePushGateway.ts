import type { PushSender } from '@domain';

/**
 * The push transport of a deployment is wired in here; each recipient's token is in
 * `users/{userId}.pushToken`. Without a transport nothing is delivered, and the app says so.
 */
export function createReleasePushGateway(): PushSender {
  return { send: () => Promise.resolve({ deliveredUserIds: [] }) };
}
