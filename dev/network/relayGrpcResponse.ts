import type { ClientHttp2Stream, IncomingHttpHeaders, ServerHttp2Stream } from 'node:http2';

/** Copies the response of `upstream` to `stream`, and discards what arrives unless `canRelay`. */
export function relayGrpcResponse(
  upstream: ClientHttp2Stream,
  stream: ServerHttp2Stream,
  canRelay: () => boolean,
): void {
  let trailers: IncomingHttpHeaders = {};

  stream.once('wantTrailers', () => stream.sendTrailers(trailers));
  upstream
    .once('response', (responseHeaders) => {
      // A gRPC error without messages carries its status in the headers and has no trailers.
      const endStream = 'grpc-status' in responseHeaders;
      if (canRelay()) {
        stream.respond(responseHeaders, { endStream, waitForTrailers: !endStream });
      }
    })
    .on('data', (chunk: Buffer) => canRelay() && stream.write(chunk))
    .once('trailers', (responseTrailers: IncomingHttpHeaders) => {
      trailers = responseTrailers;
    })
    .once('end', () => canRelay() && stream.end());
}
