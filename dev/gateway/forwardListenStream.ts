import type { ClientHttp2Stream, ServerHttp2Stream } from 'node:http2';

import { withTimeout } from '@domain';

import type { GroupLock } from './createGroupLock';

import { getTargetChangeType, readGrpcMessages } from './grpcMessages';

// Limits how long an unanswered request blocks every commit.
const ANSWER_TIMEOUT_MS = 5000;

/** Forwards the requests of `stream` and its end one at a time, each while no commit is running. */
export function forwardListenStream(
  lock: GroupLock,
  stream: ServerHttp2Stream,
  openUpstream: () => ClientHttp2Stream,
): void {
  let upstream: ClientHttp2Stream | undefined;
  let queue = Promise.resolve();
  let isAddingTarget = false;
  let resolveAnswer = (): void => undefined;

  // An answer is REMOVE, or ADD up to the next NO_CHANGE. Each commit also sends a NO_CHANGE.
  function handleResponse(message: Buffer): void {
    const changeType = getTargetChangeType(message);
    isAddingTarget ||= changeType === 'ADD';
    if (changeType === 'REMOVE' || (changeType === 'NO_CHANGE' && isAddingTarget)) {
      isAddingTarget = false;
      resolveAnswer();
    }
  }

  function connectUpstream(): ClientHttp2Stream {
    const newUpstream = openUpstream().once('close', () => resolveAnswer());
    readGrpcMessages(newUpstream, handleResponse);
    return newUpstream;
  }

  function enqueueRequest(sendRequest: (target: ClientHttp2Stream) => void): void {
    async function sendAndWait(): Promise<void> {
      upstream ??= connectUpstream();
      if (upstream.writable) {
        const answer = new Promise<void>((resolve) => (resolveAnswer = resolve));
        sendRequest(upstream);
        await withTimeout(answer, ANSWER_TIMEOUT_MS);
      }
    }
    queue = queue.then(() => lock.runLocked('listen', sendAndWait)).catch(console.error);
  }

  const endUpstream = (): void => enqueueRequest((target) => target.end());
  readGrpcMessages(stream, (message) => enqueueRequest((target) => target.write(message)));
  stream.once('end', endUpstream).once('close', endUpstream);
}
