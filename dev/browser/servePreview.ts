import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import type { PreviewBundle } from './bundlePreview';

export interface PreviewServer {
  close(): Promise<void>;
  url: string;
}

export interface ServeOptions {
  /** Answers the requests under `/api/`; the result is sent as JSON. */
  handleApiRequest?: (request: IncomingMessage) => Promise<unknown>;
  /** Defaults to a free port. */
  port?: number;
}

const HOST = '127.0.0.1';

// The Firebase SDKs request Google hosts even when they are connected to emulators.
const CONTENT_SECURITY_POLICY = [
  `default-src 'self' http://${HOST}:* data: blob:`,
  `style-src 'self' 'unsafe-inline'`,
  `script-src 'self'`,
].join('; ');

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript; charset=utf-8',
  '.map': 'application/json',
  '.ttf': 'font/ttf',
};

export async function servePreview(
  bundle: PreviewBundle,
  { handleApiRequest, port = 0 }: ServeOptions = {},
): Promise<PreviewServer> {
  const server = createServer(async (request, response) => {
    const [urlPath = '/'] = (request.url ?? '/').split('?');
    if (handleApiRequest && urlPath.startsWith('/api/')) {
      try {
        const body = JSON.stringify((await handleApiRequest(request)) ?? null);
        response.writeHead(200, { 'Content-Type': 'application/json' }).end(body);
      } catch (error) {
        response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
      }
      return;
    }

    const filePath = urlPath === '/' ? '/index.html' : urlPath;
    const contents = bundle.getFile(filePath);
    response.writeHead(contents ? 200 : 404, {
      'Cache-Control': 'no-store',
      'Content-Security-Policy': CONTENT_SECURITY_POLICY,
      'Content-Type': CONTENT_TYPES[path.extname(filePath)] ?? 'text/plain',
    });
    response.end(contents);
  });
  await once(server.listen(port, HOST), 'listening');

  return {
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
  };
}
