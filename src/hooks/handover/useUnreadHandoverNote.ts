import type { HandoverNote } from '@domain';

import { useRuntime, useStoreSelector } from '@/hooks/app';
import { selectUnreadHandoverNote } from '@/store/selectors/handover';
import { markNoteRead } from '@/sync/handover/readReceipts';

export function useUnreadHandoverNote(): {
  markRead: (noteId: string) => void;
  note: HandoverNote | undefined;
} {
  const runtime = useRuntime();
  const note = useStoreSelector(selectUnreadHandoverNote);
  return { markRead: (noteId) => markNoteRead(runtime, noteId), note };
}
