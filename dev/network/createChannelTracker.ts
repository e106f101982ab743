import { EMULATOR_HOST } from '../emulators/config';

export interface ChannelTracker {
  terminateChannels(): Promise<void>;
  trackRequest(path: string): void;
}

/**
 * The Firestore emulator keeps the listeners of a closed browser page and evaluates them at every
 * write, which slows it down. This sends the WebChannel termination that such a page omitted.
 */
export function createChannelTracker(upstreamPort: number): ChannelTracker {
  const terminationUrls = new Map<string, URL>();
  return {
    async terminateChannels() {
      await Promise.allSettled([...terminationUrls.values()].map((url) => fetch(url.href)));
    },
    trackRequest(path) {
      const url = new URL(path, `http://${EMULATOR_HOST}:${upstreamPort}`);
      const sessionId = url.searchParams.get('SID');
      const requestId = Number(url.searchParams.get('RID'));
      if (sessionId && requestId) {
        url.searchParams.set('RID', String(requestId + 1));
        url.searchParams.set('TYPE', 'terminate');
        terminationUrls.set(sessionId, url);
      }
    },
  };
}
