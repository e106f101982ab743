import type { Duplex, Readable } from 'node:stream';

import { withTimeout } from '@domain';

import type { GroupLock } from './createGroupLock';

import { decodeRequest, decodeResponse, encodeRequest, readMessages } from './listenMessages';

// Limits how long a request without a response blocks every commit.
const RESPONSE_TIMEOUT_MS = 10_000;

interface PendingRequest {
  addedTargetId?: number;
  removedTargetId?: number;
  resolve(): void;
}

/** Forwards the requests of `stream` and its end one at a time, each while no commit is running. */
export function forwardListenStream(lock: GroupLock, stream: Readable, upstream: Duplex): void {
  const targetIds = new Set<number>();
  let database = '';
  let queue = Promise.resolve();
  let pending: PendingRequest | undefined;

  // A response ends with the target's REMOVE, or with the first NO_CHANGE after its ADD. Commits
  // also send both types.
  function handleResponse(message: Buffer): void {
    const change = decodeResponse(message).targetChange;
    const { addedTargetId = 0, removedTargetId = 0 } = pending ?? {};
    if (change?.type === 'ADD') {
      change.targetIds.forEach((targetId) => targetIds.add(targetId));
    } else if (change?.type === 'REMOVE') {
      change.targetIds.forEach((targetId) => targetIds.delete(targetId));
      if (change.targetIds.includes(addedTargetId || removedTargetId)) {
        pending?.resolve();
      }
    } else if (change?.type === 'NO_CHANGE' && targetIds.has(addedTargetId)) {
      pending?.resolve();
    }
  }

  async function sendAndWait(
    sendData: () => void,
    request: Omit<PendingRequest, 'resolve'> = {},
  ): Promise<void> {
    if (upstream.writable) {
      const response = new Promise<void>((resolve) => (pending = { ...request, resolve }));
      sendData();
      await withTimeout(response, RESPONSE_TIMEOUT_MS).catch(console.error);
    }
  }

  async function forwardRequest(message: Buffer): Promise<void> {
    const request = decodeRequest(message);
    const { addTarget, removeTarget } = request;
    database = request.database;
    // The emulator ignores the removal of a target that its rules have already refused.
    if (!removeTarget || targetIds.has(removeTarget)) {
      await sendAndWait(() => upstream.write(message), {
        addedTargetId: addTarget?.targetId,
        removedTargetId: removeTarget,
      });
    }
  }

  // The emulator keeps the document targets of an ended stream, and fails a later write to them.
  async function endUpstream(): Promise<void> {
    for (const removeTarget of targetIds) {
      await forwardRequest(encodeRequest({ database, removeTarget }));
    }
    await sendAndWait(() => upstream.end());
  }

  function enqueueOperation(operation: () => Promise<void>): void {
    queue = queue.then(() => lock.runLocked('listen', operation));
  }

  readMessages(upstream, handleResponse);
  upstream.once('close', () => pending?.resolve());
  readMessages(stream, (message) => enqueueOperation(() => forwardRequest(message)));
  // A client ends its requests or resets the stream. The second `endUpstream` sends nothing.
  stream.once('end', () => enqueueOperation(endUpstream));
  stream.once('close', () => enqueueOperation(endUpstream));
}
