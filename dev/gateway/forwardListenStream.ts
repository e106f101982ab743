import type { ClientHttp2Stream, ServerHttp2Stream } from 'node:http2';

import { withTimeout } from '@domain';

import type { GroupLock } from './createGroupLock';

import { decodeRequest, decodeResponse, encodeRequest, readMessages } from './listenMessages';

// Limits how long an unanswered request blocks every commit.
const ANSWER_TIMEOUT_MS = 10_000;

/** Forwards the requests of `stream` and its end one at a time, each while no commit is running. */
export function forwardListenStream(
  lock: GroupLock,
  stream: ServerHttp2Stream,
  upstream: ClientHttp2Stream,
): void {
  const targetIds = new Set<number>();
  let database = '';
  let queue = Promise.resolve();
  let isAddingTarget = false;
  let resolveAnswer = (): void => undefined;

  // An answer is REMOVE, or ADD up to the next NO_CHANGE. Each commit also sends a NO_CHANGE.
  function handleResponse(message: Buffer): void {
    const change = decodeResponse(message).targetChange;
    if (change?.type === 'ADD') {
      change.targetIds.forEach((targetId) => targetIds.add(targetId));
      isAddingTarget = true;
    } else if (change?.type === 'REMOVE' || (change?.type === 'NO_CHANGE' && isAddingTarget)) {
      change.targetIds.forEach((targetId) => targetIds.delete(targetId));
      isAddingTarget = false;
      resolveAnswer();
    }
  }

  async function sendAndWait(sendData: () => void): Promise<void> {
    if (upstream.writable) {
      const answer = new Promise<void>((resolve) => (resolveAnswer = resolve));
      sendData();
      await withTimeout(answer, ANSWER_TIMEOUT_MS);
    }
  }

  async function forwardRequest(message: Buffer): Promise<void> {
    const request = decodeRequest(message);
    database = request.database;
    // The emulator does not answer the removal of a target that its rules have already refused.
    if (!request.removeTarget || targetIds.has(request.removeTarget)) {
      await sendAndWait(() => upstream.write(message));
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
    queue = queue.then(() => lock.runLocked('listen', operation)).catch(console.error);
  }

  readMessages(upstream, handleResponse);
  upstream.once('close', () => resolveAnswer());
  readMessages(stream, (message) => enqueueOperation(() => forwardRequest(message)));
  stream.once('end', () => enqueueOperation(endUpstream));
  stream.once('close', () => enqueueOperation(endUpstream));
}
