import { useNowMs, useStoreSelector } from '@/hooks/app';
import { MINUTE_MS, SESSION_DURATION_MS } from '@domain';

const EXPIRY_WARNING_MS = 30 * MINUTE_MS;

export function useSessionExpiry(): { expiresAt: number; isExpiring: boolean } {
  const nowMs = useNowMs();
  const signedInAt = useStoreSelector((state) => state.session.user?.signedInAt ?? 0);
  const expiresAt = signedInAt + SESSION_DURATION_MS;
  return { expiresAt, isExpiring: nowMs >= expiresAt - EXPIRY_WARNING_MS };
}
