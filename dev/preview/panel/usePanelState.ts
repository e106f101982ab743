import { useCallback, useEffect, useState } from 'react';

import type { PanelAction, PanelState } from '../../browser/types';

const POLL_INTERVAL_MS = 700;

export interface PanelConnection {
  errorMessage: string | undefined;
  /** True until the server has answered every action. A function's first call takes seconds. */
  isSending: boolean;
  sendAction(action: PanelAction): void;
  state: PanelState | undefined;
}

async function requestApi(path: string, init?: RequestInit): Promise<unknown> {
  const response = await fetch(path, init);
  if (!response.ok) {
    throw new Error(await response.text());
  }
  return response.json() as Promise<unknown>;
}

/** Polls the dev server, which reads the emulators without passing through the fault proxy. */
export function usePanelState(): PanelConnection {
  const [state, setState] = useState<PanelState>();
  const [pollError, setPollError] = useState<string>();
  const [actionError, setActionError] = useState<string>();
  const [pendingCount, setPendingCount] = useState(0);

  const refreshState = useCallback(async () => {
    try {
      setState((await requestApi('/api/state')) as PanelState);
      setPollError(undefined);
    } catch {
      setPollError('The dev server does not answer. Start it with npm run dev.');
    }
  }, []);

  useEffect(() => {
    void refreshState();
    const timer = setInterval(refreshState, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refreshState]);

  function sendAction(action: PanelAction): void {
    setActionError(undefined);
    setPendingCount((count) => count + 1);
    void requestApi('/api/action', {
      body: JSON.stringify(action),
      headers: { 'Content-Type': 'application/json' },
      method: 'POST',
    })
      .then(refreshState, (error: Error) => setActionError(error.message))
      .finally(() => setPendingCount((count) => count - 1));
  }

  return { errorMessage: pollError ?? actionError, isSending: pendingCount > 0, sendAction, state };
}
