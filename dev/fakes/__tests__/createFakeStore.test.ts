import { setImmediate as flushMicrotasks } from 'node:timers/promises';

import { createFakeStore } from '../createFakeStore';

test('fails only as many writes as the fault allows', async () => {
  const { controls, openStore } = createFakeStore();
  const store = openStore(() => true);
  controls.addFault({ kind: 'full', operation: 'write', times: 1 });

  await expect(store.setMany({ first: '1' })).rejects.toThrow('disk is full');
  await store.setMany({ second: '2' });

  expect(await controls.getEntries()).toEqual({ second: '2' });
});

test.each([
  { expectedEntries: {}, kind: 'hold' },
  { expectedEntries: { outbox: '1' }, kind: 'hold_result' },
] as const)(
  'stores $expectedEntries and confirms nothing when the process dies during $kind',
  async ({ expectedEntries, kind }) => {
    const { controls, openStore } = createFakeStore();
    const removeFault = controls.addFault({ kind, operation: 'write' });
    const onSettled = jest.fn();
    let isAlive = true;
    openStore(() => isAlive)
      .setMany({ outbox: '1' })
      .finally(onSettled);
    await flushMicrotasks();

    isAlive = false;
    removeFault();
    await flushMicrotasks();

    expect(await controls.getEntries()).toEqual(expectedEntries);
    expect(onSettled).not.toHaveBeenCalled();
  },
);
