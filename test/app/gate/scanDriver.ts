import { selectSyncState } from '@/store';
import { createScan } from '@/sync/gate/createScan';
import { signIn } from '@/sync/session/signIn';

import { waitUntil } from '../../support';
import { createPhone } from '../../support/phone';

/** Signs `guard` in on a new phone without screens, and waits until the site is cached. */
export async function startGate(guard) {
  const phone = await createPhone();
  const runtime = await phone.startRuntime();
  const waitForSync = () => waitUntil(() => selectSyncState(runtime.store.getState()) === 'synced');
  await signIn(runtime, guard.email, guard.password);
  await waitForSync();

  /** `results` collects every result that the guard would see. */
  function startScan(code) {
    const scan = createScan(runtime, code);
    const results = [];
    scan.subscribe(() => results.push(scan.getState().result));
    const leaveScreen = scan.startChecks();
    phone.onProcessExit(leaveScreen);
    const waitForResult = (expected) =>
      waitUntil(() => expect(scan.getState().result).toMatchObject(expected));
    return { ...scan, leaveScreen, results, waitForResult };
  }

  return { phone, runtime, startScan, waitForSync };
}
