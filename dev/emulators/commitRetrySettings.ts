import type { Settings } from 'firebase-admin/firestore';

import { GrpcStatus } from 'firebase-admin/firestore';

const LISTENER_ERROR_CODES = [GrpcStatus.CANCELLED, GrpcStatus.UNKNOWN];

interface GrpcCall {
  callback?: (error: { code: GrpcStatus } | null, response: unknown) => void;
  methodDefinition: { path: string };
}

/** The SDK retries both a batch and a transaction after ABORTED. */
function reportCommitAsAborted(call: GrpcCall): GrpcCall {
  if (!call.methodDefinition.path.endsWith('/Commit')) {
    return call;
  }
  return {
    ...call,
    callback(error, response) {
      if (error && LISTENER_ERROR_CODES.includes(error.code)) {
        error.code = GrpcStatus.ABORTED;
      }
      call.callback?.(error, response);
    },
  };
}

/**
 * When one client closes a listener during another's commit, the Firestore emulator stores the
 * write and answers with that listener's error. With these settings, the SDK repeats the write.
 */
export const COMMIT_RETRY_SETTINGS: Settings = {
  'grpc.callInvocationTransformer': reportCommitAsAborted,
};
