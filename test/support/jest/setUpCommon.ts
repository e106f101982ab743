import { EMULATOR_CLIENT_ENVIRONMENT } from '../../../dev/emulators/config';
import { addFileCleanup, runFileCleanups, runTestCleanups } from '../cleanup';

Object.assign(process.env, EMULATOR_CLIENT_ENVIRONMENT);

// Firebase Auth leaves its request timeout of up to 60 s running after a network failure. Like a
// process exit, the end of a test file cancels the timeouts that remain.
const timeouts = new Set<NodeJS.Timeout>();
const { clearTimeout: clearRealTimeout } = globalThis;
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(target, receiver, parameters) {
    const timeout = Reflect.apply(target, receiver, parameters);
    timeouts.add(timeout);
    return timeout;
  },
});
addFileCleanup(() => timeouts.forEach((timeout) => clearRealTimeout(timeout)));

afterEach(runTestCleanups);
afterAll(runFileCleanups);
