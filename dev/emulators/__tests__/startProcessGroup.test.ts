import { once } from 'node:events';

import { startProcessGroup } from '../startProcessGroup';

test('stopProcesses ends the descendants of the command', async () => {
  const { child, stopProcesses } = startProcessGroup('sh', [
    '-c',
    'sleep 600 & echo started; wait',
  ]);
  await once(child.stdout, 'data');
  // The descendant inherits the pipe, so the pipe closes only after the descendant has ended.
  const pipeClosed = once(child.stdout, 'close');

  await stopProcesses();

  await pipeClosed;
  expect(child.signalCode).toBe('SIGINT');
});

test('resolves exited to null when the command does not exist', async () => {
  expect(await startProcessGroup('gatelight-missing-command', []).exited).toBeNull();
});
