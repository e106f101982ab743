import type { FunctionsErrorCodeCore } from 'firebase/functions';

import type { CallableName } from '@domain';

import type { ActiveFault } from '../fakes/createFaultList';

import { createEmitter } from '../fakes/createEmitter';
import { createFaultList } from '../fakes/createFaultList';

/** `offline` resets every request; `stalled` answers none, and resets them when the mode changes. */
export type NetworkMode = 'offline' | 'online' | 'stalled';

/**
 * `commit` and `batchGet` are the write and the read of `firebase/firestore/lite`. `channel` carries
 * the queries and listeners of a browser.
 */
export type RequestTarget =
  | 'batchGet'
  | 'channel'
  | 'commit'
  | 'lookup'
  | 'photoDownload'
  | 'photoUpload'
  | 'signInWithPassword'
  | 'token'
  | CallableName;

/**
 * `hold` withholds the request and `hold_response` its response, until the rule is removed.
 * `drop_response` resets the connection after the server has answered. `status` and `error` answer
 * without contacting the server.
 */
export type RuleAction =
  | { code: FunctionsErrorCodeCore; details?: unknown; kind: 'error' }
  | { delayMs: number; kind: 'delay' }
  | { kind: 'drop_response' | 'hold_response' | 'hold' }
  | { kind: 'status'; status: number };

export interface RequestRule {
  action: RuleAction;
  bodyIncludes?: string;
  target: RequestTarget;
  /** The number of requests to affect. Defaults to all. */
  times?: number;
}

export interface LoggedRequest {
  /** Empty unless the body is text or JSON. */
  body: string;
  /** The server's status. Absent until it answers, so always absent for a blocked request. */
  serverStatus?: number;
  target: string;
}

export interface NetworkConditions {
  /** Returns the function that removes `rule` and releases the requests that it holds. */
  addRule(rule: RequestRule): () => void;
  getMode(): NetworkMode;
  /** Returns the HTTP/1 requests that were attempted, in order of arrival at the proxy. */
  getRequests(target?: RequestTarget): LoggedRequest[];
  /** Logs `request` and returns the rule that applies to it. */
  recordRequest(request: LoggedRequest): ActiveFault<RequestRule> | undefined;
  setMode(mode: NetworkMode): void;
  /** `listener` is called when the requests in progress must be reset. */
  subscribeToReset(listener: () => void): () => void;
}

export function createNetworkConditions(): NetworkConditions {
  const requests: LoggedRequest[] = [];
  const resets = createEmitter<undefined>();
  const rules = createFaultList<RequestRule>();
  let mode: NetworkMode = 'online';

  return {
    addRule: rules.addFault,
    getMode: () => mode,
    getRequests: (target) => requests.filter((request) => !target || request.target === target),
    recordRequest(request) {
      requests.push(request);
      return rules.takeFault(
        ({ bodyIncludes = '', target }) =>
          mode === 'online' && target === request.target && request.body.includes(bodyIncludes),
      );
    },
    setMode(nextMode) {
      const needsReset = nextMode === 'offline' || (mode === 'stalled' && nextMode === 'online');
      mode = nextMode;
      if (needsReset) {
        resets.emit(undefined);
      }
    },
    subscribeToReset: resets.subscribe,
  };
}
