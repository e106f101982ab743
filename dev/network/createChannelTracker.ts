export interface ChannelTracker {
  /** Removes every target that is still registered. */
  removeTargets(): Promise<void>;
  /** Call it for each request that the emulator has responded to. */
  trackRequest(url: URL, body: string): void;
}

interface Channel {
  /** The number of messages that the client has sent. */
  messageCount: number;
  sessionId?: string;
  targetIds: Set<number>;
  /** The URL of the latest request that had messages. */
  url: URL;
}

interface ListenRequest {
  addTarget?: { targetId: number };
  removeTarget?: number;
}

/**
 * The Firestore emulator keeps the targets of a closed WebChannel and evaluates them at every write,
 * which slows it down. This sends the removals that a closed page omitted.
 */
export function createChannelTracker(): ChannelTracker {
  const channels: Channel[] = [];

  return {
    async removeTargets() {
      await Promise.allSettled(channels.map(sendRemovals));
    },
    trackRequest(url, body) {
      if (!url.pathname.endsWith('/Listen/channel')) {
        return;
      }
      const sessionId = url.searchParams.get('SID') ?? undefined;
      if (!sessionId) {
        channels.unshift({ messageCount: 0, targetIds: new Set(), url });
      }
      // A handshake has no session id, so the next request supplies it.
      const channel =
        channels.find((other) => other.sessionId === sessionId) ??
        channels.find((other) => !other.sessionId);
      if (channel) {
        channel.sessionId = sessionId;
        trackMessages(channel, url, new URLSearchParams(body));
      }
    },
  };
}

function trackMessages(channel: Channel, url: URL, form: URLSearchParams): void {
  for (let index = 0; index < Number(form.get('count')); index += 1) {
    const request = JSON.parse(form.get(`req${index}___data__`) ?? '{}') as ListenRequest;
    if (request.addTarget) {
      channel.targetIds.add(request.addTarget.targetId);
    } else if (request.removeTarget) {
      channel.targetIds.delete(request.removeTarget);
    }
    channel.messageCount = Number(form.get('ofs')) + index + 1;
    channel.url = url;
  }
}

async function sendRemovals({ messageCount, sessionId, targetIds, url }: Channel): Promise<void> {
  if (!sessionId) {
    return;
  }
  const database = url.searchParams.get('database');
  const form = new URLSearchParams({ count: String(targetIds.size), ofs: String(messageCount) });
  [...targetIds].forEach((removeTarget, index) =>
    form.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
  );
  url.searchParams.set('RID', String(Number(url.searchParams.get('RID')) + 1));
  url.searchParams.set('SID', sessionId);
  const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
  await fetch(url.href, { body: form.toString(), headers, method: 'POST' });
}
