import type { Settings } from 'firebase-admin/firestore';

const RETRY_POLICY = {
  backoffMultiplier: 2,
  initialBackoff: '0.05s',
  maxAttempts: 4,
  maxBackoff: '1s',
  retryableStatusCodes: ['CANCELLED', 'UNKNOWN'],
};

/**
 * When one client closes a listener during another's commit, the Firestore emulator stores the
 * write and answers with that listener's error. With these settings, gRPC repeats the commit.
 */
export const COMMIT_RETRY_SETTINGS: Settings = {
  'grpc.service_config': JSON.stringify({
    methodConfig: [
      {
        name: [{ method: 'Commit', service: 'google.firestore.v1.Firestore' }],
        retryPolicy: RETRY_POLICY,
      },
    ],
  }),
};
