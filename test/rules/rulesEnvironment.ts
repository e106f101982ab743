import type { RulesTestEnvironment } from '@firebase/rules-unit-testing';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, getDocFromServer, setDoc, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { toDocumentData } from '@domain';

import type { Account } from './identities';

export type Client = Awaited<ReturnType<typeof createClient>>;

let environment: RulesTestEnvironment;

export function readRules() {
  return readFileSync(join(__dirname, '../../firestore.rules'), 'utf8');
}

/** Gives the current test file its own emulator project, in which no trigger is registered. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    // The SDK logs every refused write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      firestore: { rules: readRules() },
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    });
  });

  afterAll(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
  });
}

/** Writes a document as the server does, bypassing the rules. */
export function seedDocument(path: string, record: object) {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), toDocumentData(record)),
  );
}

/**
 * Creates a user and returns a client that is signed in as that user, or a signed-out client for a
 * null `account`. `userFields` overrides the user document without changing the token's claims.
 */
export async function createClient(account: Account | null, userFields = {}) {
  const userId = randomUUID();
  if (!account) {
    return { firestore: environment.unauthenticatedContext().firestore(), userId };
  }
  const { disabled = false, sessionAgeMs = 0, ...claims } = account;
  const user = { authId: userId, disabled, displayName: 'Ana Ruiz', id: userId, ...claims };
  await seedDocument(`users/${userId}`, { ...user, ...userFields });
  return connectClient(userId, claims, sessionAgeMs);
}

/** Returns a client with a token for `userId`, whether or not that user has a document. */
export function connectClient(userId: string, claims: object, sessionAgeMs = 0) {
  const context = environment.authenticatedContext(userId, {
    ...claims,
    auth_time: Math.floor((Date.now() - sessionAgeMs) / 1000),
  });
  return { firestore: context.firestore(), userId };
}

export function readDocument(client: Client, path: string) {
  return getDocFromServer(doc(client.firestore, path));
}

export function writeDocument(client: Client, path: string, record: object) {
  return setDoc(doc(client.firestore, path), toDocumentData(record));
}

/** Rejects when `operation` fails for any cause other than the rules. */
export async function getDecision(operation: Promise<unknown>) {
  try {
    await operation;
    return 'allowed';
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return 'denied';
  }
}
