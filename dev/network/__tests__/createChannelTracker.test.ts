import { createChannelTracker } from '../createChannelTracker';

const CHANNEL_URL = 'http://127.0.0.1/google.firestore.v1.Firestore/Listen/channel?database=test';

afterEach(() => jest.restoreAllMocks());

const addTarget = (targetId) => ({ addTarget: { targetId } });

/** Each request is `[query, offset, message]`. Resolves to the removals that the tracker sends. */
async function getRemovals(requests) {
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());
  const tracker = createChannelTracker();
  for (const [query, ofs, message] of requests) {
    const form = message && { count: 1, ofs, req0___data__: JSON.stringify(message) };
    tracker.trackRequest(new URL(`${CHANNEL_URL}&${query}`), String(new URLSearchParams(form)));
  }
  await tracker.removeTargets();
  return fetchMock.mock.calls.map(([url, { body }]) => {
    const { count, ofs, ...messages } = Object.fromEntries(new URLSearchParams(body));
    const targetIds = Object.values(messages).map((text) => JSON.parse(text).removeTarget);
    return { offset: Number(ofs), sessionId: new URL(url).searchParams.get('SID'), targetIds };
  });
}

test('removes the targets of the handshake and of later requests', async () => {
  const removals = await getRemovals([
    ['RID=1', 0, addTarget(2)],
    ['RID=2&SID=a', 1, addTarget(4)],
  ]);

  expect(removals).toEqual([{ offset: 2, sessionId: 'a', targetIds: [2, 4] }]);
});

test('omits a target that the page has removed', async () => {
  const removals = await getRemovals([
    ['RID=1', 0, addTarget(2)],
    ['RID=2&SID=a', 1, addTarget(4)],
    ['RID=3&SID=a', 2, { removeTarget: 2 }],
  ]);

  expect(removals).toMatchObject([{ targetIds: [4] }]);
});

test('keeps two sessions apart when a request of the first follows the second handshake', async () => {
  const removals = await getRemovals([
    ['RID=1', 0, addTarget(2)],
    ['RID=rpc&SID=a'],
    ['RID=7', 0, addTarget(4)],
    ['RID=2&SID=a&TYPE=terminate'],
    ['RID=rpc&SID=b'],
  ]);

  expect(removals).toMatchObject([
    { sessionId: 'b', targetIds: [4] },
    { sessionId: 'a', targetIds: [2] },
  ]);
});
