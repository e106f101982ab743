import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export interface AdminServices {
  auth: Auth;
  firestore: Firestore;
}

/** Called after each batch of a long operation. */
export type ProgressHandler = (completedCount: number, totalCount: number) => void;
