import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import { randomUUID } from 'node:crypto';

import type { FirebaseClient } from '@/data/firebase/types';
import type { CallableName, CallableRequest, CallableResponse, PanicAlert } from '@domain';

import { toDocumentData } from '@domain';

import type { Community, LoginName } from '../seed/types';

import { connectFirebaseClient } from '../emulators/connectFirebaseClient';

/** Acts as the seeded accounts would from their own phones, through the rules and functions. */
export interface OtherUsers {
  callFunction<Name extends CallableName>(
    loginName: LoginName,
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>>;
  /** Resolves to the id of the alert. */
  raisePanic(loginName: LoginName): Promise<string>;
}

export function createOtherUsers({ logins, site }: Community): OtherUsers {
  async function runAs<Result>(
    loginName: LoginName,
    action: (client: FirebaseClient) => Promise<Result>,
  ): Promise<Result> {
    const client = connectFirebaseClient({ appName: randomUUID() });
    const { email, password } = logins[loginName];
    try {
      await signInWithEmailAndPassword(client.auth, email, password);
      return await action(client);
    } finally {
      await deleteApp(client.auth.app);
    }
  }

  return {
    callFunction: (loginName, name, request) =>
      runAs(loginName, async ({ functions }) => {
        const callable = httpsCallable<typeof request, CallableResponse<typeof name>>(
          functions,
          name,
        );
        return (await callable(request)).data;
      }),

    raisePanic: (loginName) =>
      runAs(loginName, async ({ firestoreLite }) => {
        const alert: PanicAlert = {
          createdAt: Date.now(),
          guardId: logins[loginName].userId,
          guardName: logins[loginName].displayName,
          id: randomUUID(),
          lat: 19.433_08,
          lng: -99.134_57,
          siteId: site.id,
          state: 'sent',
        };
        await setDoc(doc(firestoreLite, 'panicAlerts', alert.id), {
          ...toDocumentData(alert),
          receivedAt: serverTimestamp(),
        });
        return alert.id;
      }),
  };
}
