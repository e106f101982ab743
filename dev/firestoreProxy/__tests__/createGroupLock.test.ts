import { setImmediate as flushPromises } from 'node:timers/promises';

import { createGroupLock } from '../createGroupLock';

afterEach(() => jest.restoreAllMocks());

async function startOperation(lock, group) {
  const operation = { finish: undefined, hasStarted: false };
  void lock.runLocked(group, () => {
    operation.hasStarted = true;
    return new Promise((resolve) => (operation.finish = resolve));
  });
  await flushPromises();
  return operation;
}

test.each([
  ['commit', 'commit', true],
  ['commit', 'listen', false],
  ['listen', 'commit', false],
  ['listen', 'listen', true],
])('during a %s, hasStarted of a %s is %s', async (activeGroup, group, expected) => {
  const lock = createGroupLock();
  await startOperation(lock, activeGroup);

  expect((await startOperation(lock, group)).hasStarted).toBe(expected);
});

test('starts a waiting operation when the other group has finished', async () => {
  const lock = createGroupLock();
  const commit = await startOperation(lock, 'commit');
  const listen = await startOperation(lock, 'listen');

  commit.finish();
  await flushPromises();

  expect(listen.hasStarted).toBe(true);
});

test('starts a commit concurrently with another although a listen is waiting', async () => {
  const lock = createGroupLock();
  await startOperation(lock, 'commit');
  await startOperation(lock, 'listen');

  expect((await startOperation(lock, 'commit')).hasStarted).toBe(true);
});

test('queues a commit behind a listen that has waited for a second', async () => {
  const lock = createGroupLock();
  await startOperation(lock, 'commit');
  await startOperation(lock, 'listen');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);

  expect((await startOperation(lock, 'commit')).hasStarted).toBe(false);
});

test('queues a listen behind a waiting commit', async () => {
  const lock = createGroupLock();
  await startOperation(lock, 'listen');
  await startOperation(lock, 'commit');

  expect((await startOperation(lock, 'listen')).hasStarted).toBe(false);
});

test('releases the lock of an operation that rejects', async () => {
  const lock = createGroupLock();
  await expect(lock.runLocked('commit', () => Promise.reject(new Error('reset')))).rejects.toThrow(
    'reset',
  );

  expect((await startOperation(lock, 'listen')).hasStarted).toBe(true);
});
