import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export interface AdminServices {
  auth: Auth;
  firestore: Firestore;
}

export interface BulkOptions {
  /** Computes the result and writes nothing. */
  dryRun?: boolean;
  /** Called after each batch. */
  onProgress?: (stage: string, completedCount: number, totalCount: number) => void;
}
