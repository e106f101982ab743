import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Firestore as LiteFirestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';

/** The SDK instances of one Firebase app. An entry point creates them and passes them to `App`. */
export interface FirebaseClient {
  auth: Auth;
  /** Serves queries and listeners. */
  firestore: Firestore;
  /** Serves writes. It has no write queue of its own, so the outbox is the only one. */
  firestoreLite: LiteFirestore;
  functions: Functions;
}
