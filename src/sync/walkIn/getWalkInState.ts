import type { OpenWalkIn } from '@/store/selectors/walkIns';

export type WalkInState =
  'approved' | 'awaiting' | 'declined' | 'expired' | 'sending' | 'unreachable';

export function getWalkInState({ callState, request }: OpenWalkIn, nowMs: number): WalkInState {
  if (request?.state === 'approved' || request?.state === 'declined') {
    return request.state;
  }
  if (callState === 'sending') {
    return 'sending';
  }
  // A listener reports `pending` before the push is sent, so only the response proves delivery.
  if (callState === 'confirmed' && request?.state === 'pending') {
    return nowMs > request.expiresAt ? 'expired' : 'awaiting';
  }
  return 'unreachable';
}
