import { Duplex, PassThrough } from 'node:stream';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { addTestCleanup } from '../../../test/support/cleanup';
import { createGroupLock } from '../createGroupLock';
import { forwardListenStream } from '../forwardListenStream';
import { decodeRequest, encodeRequest } from '../listenMessages';

const CHANGE_TYPES = { ADD: 1, NO_CHANGE: 0, REMOVE: 2 };

function startForwarding() {
  const lock = createGroupLock();
  const stream = new PassThrough();
  const requests = [];
  const upstream = new Duplex({
    read: () => undefined,
    write(message, _encoding, callback) {
      requests.push(decodeRequest(message));
      callback();
    },
  });
  addTestCleanup(() => upstream.destroy());
  forwardListenStream(lock, stream, upstream);

  return {
    async canCommit() {
      const commit = jest.fn(() => Promise.resolve());
      void lock.runLocked('commit', commit);
      await flushPromises();
      return commit.mock.calls.length > 0;
    },
    requests,
    async sendChange(type, targetId = 0) {
      // The gRPC prefix, and a ListenResponse with one target change of one target.
      upstream.push(
        Buffer.from([0, 0, 0, 0, 6, 0x12, 4, 0x08, CHANGE_TYPES[type], 0x10, targetId]),
      );
      await flushPromises();
    },
    async sendRequest(request) {
      stream.write(encodeRequest({ database: 'test', ...request }));
      await flushPromises();
    },
    stream,
  };
}

describe('after a request that adds target 2', () => {
  test.each([
    ['no response', [], false],
    ['the snapshot of an earlier commit', [['NO_CHANGE']], false],
    ['the removal of another target', [['REMOVE', 4]], false],
    ['its acknowledgement alone', [['ADD', 2]], false],
    ['its first snapshot', [['ADD', 2], ['NO_CHANGE']], true],
    ['its refusal', [['REMOVE', 2]], true],
  ])('and %s, canCommit is as expected', async (_, changes, expected) => {
    const { canCommit, sendChange, sendRequest } = startForwarding();
    await sendRequest({ addTarget: { targetId: 2 } });

    for (const change of changes) {
      await sendChange(...change);
    }

    expect(await canCommit()).toBe(expected);
  });
});

test('does not forward the removal of a refused target', async () => {
  const { requests, sendChange, sendRequest } = startForwarding();
  await sendRequest({ addTarget: { targetId: 2 } });
  await sendChange('REMOVE', 2);

  await sendRequest({ removeTarget: 2 });

  expect(requests).toHaveLength(1);
});

test('removes the open target of a stream that was reset', async () => {
  const { requests, sendChange, sendRequest, stream } = startForwarding();
  await sendRequest({ addTarget: { targetId: 2 } });
  await sendChange('ADD', 2);
  await sendChange('NO_CHANGE');

  stream.destroy();
  await flushPromises();

  expect(requests.at(-1)).toMatchObject({ database: 'test', removeTarget: 2 });
});
