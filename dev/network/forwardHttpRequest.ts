import type { FunctionsErrorCodeCore } from 'firebase/functions';
import type { IncomingMessage, ServerResponse } from 'node:http';

import { request as sendRequest } from 'node:http';
import { buffer, text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';

import type { LoggedRequest } from './createNetworkConditions';
import type { ProxyRoute } from './types';

import { EMULATOR_HOST } from '../emulators/config';

// Firestore's lite SDK derives its error code from the HTTP status, and callables from the body.
const HTTP_STATUS_BY_CODE: Record<FunctionsErrorCodeCore, number> = {
  aborted: 409,
  'already-exists': 409,
  cancelled: 499,
  'data-loss': 500,
  'deadline-exceeded': 504,
  'failed-precondition': 400,
  internal: 500,
  'invalid-argument': 400,
  'not-found': 404,
  ok: 200,
  'out-of-range': 400,
  'permission-denied': 403,
  'resource-exhausted': 429,
  unauthenticated: 401,
  unavailable: 503,
  unimplemented: 501,
  unknown: 500,
};

/** Rejects when the connection must be reset. */
export async function forwardHttpRequest(
  route: ProxyRoute,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { conditions } = route;
  const abortController = new AbortController();
  const { signal } = abortController;
  const unsubscribe = conditions.subscribeToReset(() => response.destroy());
  response.once('close', () => {
    unsubscribe();
    abortController.abort();
  });

  const body = await buffer(request);
  const loggedRequest = describeRequest(route, request, body);
  const rule = request.method === 'OPTIONS' ? undefined : conditions.recordRequest(loggedRequest);
  const action = rule?.fault.action;

  if (action?.kind === 'status') {
    return sendJson(response, action.status, {});
  }
  if (action?.kind === 'error') {
    const status = action.code.toUpperCase().replace(/-/g, '_');
    return sendJson(response, HTTP_STATUS_BY_CODE[action.code], {
      error: { details: action.details, message: status, status },
    });
  }
  if (action?.kind === 'delay') {
    await delay(action.delayMs, undefined, { signal });
  }
  if (action?.kind === 'hold') {
    await rule?.removed;
  }
  signal.throwIfAborted();
  if (conditions.getMode() === 'offline') {
    throw new Error(`mode is offline for target ${loggedRequest.target}`);
  }
  if (conditions.getMode() === 'stalled') {
    return;
  }

  const url = new URL(`http://${EMULATOR_HOST}:${route.upstreamPort}${request.url}`);
  const upstreamResponse = await sendUpstream(url, request, body, signal);
  route.channelTracker.trackRequest(url, body.toString());
  loggedRequest.serverStatus = upstreamResponse.statusCode;
  if (action?.kind === 'drop_response') {
    throw new Error(`rule dropped the response for target ${loggedRequest.target}`);
  }
  if (action?.kind === 'hold_response') {
    await rule?.removed;
  }
  await relayResponse(route, upstreamResponse, response);
}

function describeRequest(route: ProxyRoute, request: IncomingMessage, body: Buffer): LoggedRequest {
  const isText = /json|text/.test(request.headers['content-type'] ?? '');
  return { body: isText ? body.toString() : '', target: getTarget(route, request) };
}

function getTarget({ service }: ProxyRoute, { method, url = '' }: IncomingMessage): string {
  if (service === 'functions' && method !== 'POST') {
    return method === 'PUT' ? 'photoUpload' : 'photoDownload';
  }
  // The last word of the path: `/us-central1/admitVisit`, `/documents:commit`, `/v1/token`.
  return /(\w*)(\?|$)/.exec(url)?.[1] ?? '';
}

function sendJson(response: ServerResponse, status: number, content: object): void {
  response
    .writeHead(status, { 'Access-Control-Allow-Origin': '*', 'Content-Type': 'application/json' })
    .end(JSON.stringify(content));
}

function sendUpstream(
  url: URL,
  request: IncomingMessage,
  body: Buffer,
  signal: AbortSignal,
): Promise<IncomingMessage> {
  // An uncompressed response is required for rewriting signed URLs.
  const { 'accept-encoding': acceptEncoding, connection, host, ...headers } = request.headers;
  return new Promise((resolve, reject) => {
    sendRequest(url, { agent: false, headers, method: request.method, signal }, resolve)
      .on('error', reject)
      .end(body);
  });
}

async function relayResponse(
  { conditions, service, upstreamPort }: ProxyRoute,
  upstreamResponse: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { connection, 'content-length': contentLength, ...headers } = upstreamResponse.headers;
  const isCallableResponse = service === 'functions' && headers['content-type']?.includes('json');
  // Signed photo URLs name the emulator's port, and would bypass the proxy.
  const chunks = isCallableResponse
    ? [replacePort(await text(upstreamResponse), upstreamPort, response.req.socket.localPort)]
    : upstreamResponse;

  response.writeHead(upstreamResponse.statusCode ?? 502, headers);
  for await (const chunk of chunks) {
    if (conditions.getMode() === 'online') {
      response.write(chunk);
    }
  }
  if (conditions.getMode() === 'online') {
    response.end();
  }
}

function replacePort(content: string, upstreamPort: number, proxyPort = upstreamPort): string {
  return content
    .split(`//${EMULATOR_HOST}:${upstreamPort}/`)
    .join(`//${EMULATOR_HOST}:${proxyPort}/`);
}
