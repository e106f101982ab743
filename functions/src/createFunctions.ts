import type { CloudFunction } from 'firebase-functions';
import type { FirestoreEvent, QueryDocumentSnapshot } from 'firebase-functions/firestore';

import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';

import type { CallableName, CollectionName, CollectionRecords } from '@domain';

import { fromDocumentData } from '@domain';

import type { CallableFactory } from './defineCallable';
import type { ServerContext, ServerDependencies } from './dependencies';

import * as callables from './callables';
import { pushHighSeverityIncident } from './triggers/pushHighSeverityIncident';
import { pushPanicAlert } from './triggers/pushPanicAlert';
import { resendPanicAlert } from './triggers/resendPanicAlert';

type Trigger = CloudFunction<FirestoreEvent<QueryDocumentSnapshot | undefined>>;

const TRIGGER_TIMEOUT_SECONDS = 60;

const CALLABLE_FACTORIES: Record<CallableName, CallableFactory> = callables;

/** Returns every function by its deployed name. The default Admin app must be initialized. */
export function createFunctions(
  dependencies: ServerDependencies,
): Record<string, ReturnType<CallableFactory> | Trigger> {
  const server: ServerContext = { ...dependencies, firestore: getFirestore() };
  const resendTimeoutSeconds = Math.ceil(server.resendDelayMs / 1000) + TRIGGER_TIMEOUT_SECONDS;
  const callableEntries = Object.entries(CALLABLE_FACTORIES).map(
    ([name, createCallable]) => [name, createCallable(server)] as const,
  );
  return {
    ...Object.fromEntries(callableEntries),
    pushHighSeverityIncident: createTrigger(server, 'incidents', pushHighSeverityIncident),
    pushPanicAlert: createTrigger(server, 'panicAlerts', pushPanicAlert),
    resendPanicAlert: createTrigger(server, 'panicAlerts', resendPanicAlert, resendTimeoutSeconds),
  };
}

/** Calls `handleRecord` for each new record of `collectionName`, and again if it fails. */
function createTrigger<Name extends CollectionName>(
  server: ServerContext,
  collectionName: Name,
  handleRecord: (server: ServerContext, record: CollectionRecords[Name]) => Promise<void>,
  timeoutSeconds = TRIGGER_TIMEOUT_SECONDS,
): Trigger {
  const document: string = `${collectionName}/{id}`;
  return onDocumentCreated({ document, retry: true, timeoutSeconds }, async ({ data }) => {
    if (data) {
      await handleRecord(server, fromDocumentData(data.data()));
    }
  });
}
