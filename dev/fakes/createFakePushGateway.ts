import type { PushMessage, PushReceiver } from '@domain';

import { createEmitter } from './createEmitter';

export interface FakePushGateway extends PushReceiver {
  emitMessage(message: PushMessage): void;
}

/** Without a transport, `register` resolves to null, as the release gateway does. */
export function createFakePushGateway({ hasTransport = true } = {}): FakePushGateway {
  const messages = createEmitter<PushMessage>();
  const token = hasTransport ? `fake-push-token-${Math.random().toString(36).slice(2)}` : null;
  return {
    emitMessage: messages.emit,
    onMessage: messages.subscribe,
    register: async () => token,
  };
}
