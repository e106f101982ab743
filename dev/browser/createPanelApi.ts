import type { Firestore } from 'firebase-admin/firestore';
import type { IncomingMessage } from 'node:http';

import { json } from 'node:stream/consumers';

import { fromDocumentData } from '@domain';

import type { ServicePorts } from '../emulators/config';
import type { RecordedPush } from '../fakes/bridgePushes';
import type { NetworkConditions } from '../network/createNetworkConditions';
import type { Community } from '../seed/types';
import type { PanelAction, PanelState } from './types';

import { findRecords, getCollection } from '../../functions/src/records';
import { createOtherUsers } from './createOtherUsers';

export interface PanelApiOptions {
  community: Community;
  firestore: Firestore;
  getBuildNumber: () => number;
  network: NetworkConditions;
  ports: ServicePorts;
}

const LISTED_PUSH_COUNT = 6;

async function readState(options: PanelApiOptions): Promise<PanelState> {
  const { community, firestore, getBuildNumber, network, ports } = options;
  const siteId = community.site.id;
  const userIds = Object.values(community.logins).map(({ userId }) => userId);
  const [approvals, alerts, pushSnapshot] = await Promise.all([
    findRecords(getCollection(firestore, 'approvalRequests').where('siteId', '==', siteId)),
    findRecords(getCollection(firestore, 'panicAlerts').where('siteId', '==', siteId)),
    firestore
      .collection('devPushes')
      .where('userIds', 'array-contains-any', userIds)
      .orderBy('sentAt', 'desc')
      .limit(LISTED_PUSH_COUNT)
      .get(),
  ]);
  return {
    activePanicAlerts: alerts.filter(({ state }) => state !== 'resolved'),
    buildNumber: getBuildNumber(),
    community,
    isOffline: network.getMode() === 'offline',
    pendingApprovals: approvals.filter(
      ({ expiresAt, state }) => state === 'pending' && expiresAt > Date.now(),
    ),
    ports,
    pushes: pushSnapshot.docs.map((document) => ({
      ...fromDocumentData<RecordedPush>(document.data()),
      id: document.id,
    })),
  };
}

async function runAction(
  { community, network }: PanelApiOptions,
  action: PanelAction,
): Promise<unknown> {
  const { callFunction, raisePanic } = createOtherUsers(community);
  switch (action.type) {
    case 'acknowledgePanic':
    case 'resolvePanic':
      return callFunction('supervisor', action.type, { alertId: action.alertId });
    case 'raisePanic':
      return raisePanic('secondGuard');
    case 'respondToApproval':
      return callFunction('resident', action.type, {
        decision: action.decision,
        requestId: action.requestId,
      });
    case 'setOffline':
      return network.setMode(action.isOffline ? 'offline' : 'online');
  }
}

/** Returns the handler of `GET /api/state` and `POST /api/action`. */
export function createPanelApi(
  options: PanelApiOptions,
): (request: IncomingMessage) => Promise<unknown> {
  return async (request) => {
    if (request.url === '/api/state') {
      return readState(options);
    }
    // A page of another origin cannot send this content type without a CORS preflight.
    if (request.url === '/api/action' && request.headers['content-type'] === 'application/json') {
      return runAction(options, (await json(request)) as PanelAction);
    }
    throw new Error(`expected /api/state or JSON to /api/action, received ${request.url}`);
  };
}
