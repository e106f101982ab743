import type { IncomingHttpHeaders, ServerHttp2Stream } from 'node:http2';

import { connect, constants } from 'node:http2';

import type { ProxyRoute } from './types';

import { EMULATOR_HOST } from '../emulators/config';
import { relayGrpcResponse } from './relayGrpcResponse';

/**
 * Faults reset the stream and keep the connection. The gRPC library of Firestore's Node build has
 * a reconnection backoff that the app cannot reset and that a phone does not have.
 */
export function forwardGrpcStream(
  { conditions, upstreamPort }: ProxyRoute,
  stream: ServerHttp2Stream,
  headers: IncomingHttpHeaders,
): void {
  const resetStream = (): void => {
    stream.destroy(new Error('stream reset by the fault proxy'));
  };
  const canRelay = (): boolean => conditions.getMode() === 'online' && !stream.destroyed;

  stream.on('error', resetStream).once('close', conditions.subscribeToReset(resetStream));
  if (conditions.getMode() === 'offline') {
    resetStream();
  }
  if (!canRelay()) {
    return;
  }

  const session = connect(`http://${EMULATOR_HOST}:${upstreamPort}`).on('error', resetStream);
  const upstream = session.request(headers).on('error', resetStream);

  stream
    .on('data', (chunk: Buffer) => canRelay() && upstream.write(chunk))
    .once('end', () => canRelay() && upstream.end())
    .once('close', () => {
      upstream.close(constants.NGHTTP2_CANCEL);
      session.close();
    });
  relayGrpcResponse(upstream, stream, canRelay);
}
