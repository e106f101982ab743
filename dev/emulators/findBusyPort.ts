import { createServer } from 'node:net';

import { EMULATOR_HOST } from './config';

/** Returns the first of `ports` that cannot be bound on loopback. */
export async function findBusyPort(ports: number[]): Promise<number | undefined> {
  const busyFlags = await Promise.all(ports.map(isPortBusy));
  return ports.find((_port, index) => busyFlags[index]);
}

function isPortBusy(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(true));
    server.listen(port, EMULATOR_HOST, () => server.close(() => resolve(false)));
  });
}
