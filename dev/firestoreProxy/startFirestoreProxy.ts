import type { IncomingMessage, ServerResponse } from 'node:http';
import type {
  ClientHttp2Session,
  ClientHttp2Stream,
  IncomingHttpHeaders,
  ServerHttp2Stream,
} from 'node:http2';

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
 * during a commit, the emulator corrupts that stream or fails that commit. Here they are
 * mutually exclusive.
 */
export function startFirestoreProxy(port: number, upstreamPort: number): Promise<HttpListener> {
  const lock = createGroupLock();
  let session = connectSession();

  function connectSession(): ClientHttp2Session {
    return connect(`http://${EMULATOR_HOST}:${upstreamPort}`).on('error', console.error);
  }

  async function proxyGrpcStream(
    stream: ServerHttp2Stream,
    headers: IncomingHttpHeaders,
  ): Promise<void> {
    function openUpstream(): ClientHttp2Stream {
      if (session.closed || session.destroyed) {
        session = connectSession();
      }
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

  async function proxyHttpRequest(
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
        proxyGrpcStream(stream.on('error', resetStream), headers).catch(resetStream);
      },
      handleHttpRequest(request, response) {
        proxyHttpRequest(request, response).catch(() => response.destroy());
      },
    },
    port,
  );
}
