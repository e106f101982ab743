import type { IncomingMessage, ServerResponse } from 'node:http';
import type { ClientHttp2Stream, IncomingHttpHeaders, ServerHttp2Stream } from 'node:http2';

import { request as sendRequest } from 'node:http';
import { connect, constants } from 'node:http2';
import { buffer } from 'node:stream/consumers';
import { finished, pipeline } from 'node:stream/promises';

import type { HttpListener } from '../network/listenForHttp';

import { EMULATOR_HOST } from '../emulators/config';
import { listenForHttp } from '../network/listenForHttp';
import { relayGrpcResponse } from '../network/relayGrpcResponse';
import { createGroupLock } from './createGroupLock';
import { forwardListenStream } from './forwardListenStream';

/**
 * Listens on `port` in front of the running Firestore emulator. When a gRPC listener starts or ends
 * during a commit, the emulator corrupts that stream or fails that commit, so they take turns here.
 */
export function startGateway(port: number, upstreamPort: number): Promise<HttpListener> {
  const lock = createGroupLock();
  const session = connect(`http://${EMULATOR_HOST}:${upstreamPort}`);

  async function forwardGrpcStream(
    stream: ServerHttp2Stream,
    headers: IncomingHttpHeaders,
  ): Promise<void> {
    function openUpstream(): ClientHttp2Stream {
      const upstream = session.request(headers).on('error', (error) => stream.destroy(error));
      relayGrpcResponse(upstream, stream, () => !stream.destroyed);
      return upstream;
    }

    if (headers[':path']?.endsWith('/Listen')) {
      forwardListenStream(lock, stream, openUpstream());
    } else if (headers[':path']?.endsWith('/Commit')) {
      const body = await buffer(stream.iterator({ destroyOnReturn: false }));
      await lock.runLocked('commit', () => finished(openUpstream().end(body)));
    } else {
      const upstream = stream.pipe(openUpstream());
      stream.once('close', () => upstream.close(constants.NGHTTP2_CANCEL));
    }
  }

  async function forwardHttpRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const { headers, method, url: path = '' } = request;
    const body = await buffer(request);

    async function exchangeMessages(): Promise<void> {
      const options = { agent: false, headers, host: EMULATOR_HOST, method, path };
      const upstream = await new Promise<IncomingMessage>((resolve, reject) => {
        sendRequest({ ...options, port: upstreamPort }, resolve)
          .on('error', reject)
          .end(body);
      });
      await pipeline(upstream, response.writeHead(upstream.statusCode ?? 502, upstream.headers));
    }

    await (path.includes(':commit')
      ? lock.runLocked('commit', exchangeMessages)
      : exchangeMessages());
  }

  return listenForHttp(
    {
      handleGrpcStream(stream, headers) {
        const resetStream = (): void => stream.close(constants.NGHTTP2_INTERNAL_ERROR);
        forwardGrpcStream(stream.on('error', resetStream), headers).catch(resetStream);
      },
      handleHttpRequest(request, response) {
        forwardHttpRequest(request, response).catch(() => response.destroy());
      },
    },
    port,
  );
}
