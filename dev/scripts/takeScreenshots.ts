import { Command, Option } from 'commander';

import type { Feature } from '../screenshots/features';
import type { Variant } from '../screenshots/variants';

import { startBrowserPreview } from '../browser/startBrowserPreview';
import { connectAdminSdk } from '../emulators/connectAdminSdk';
import { startEmulators } from '../emulators/startEmulators';
import { captureFeature } from '../screenshots/captureFeature';
import { getFeatureNames, loadFeature } from '../screenshots/features';
import { VARIANTS } from '../screenshots/variants';
import { reportFailure } from './reportFailure';

// While a panic alert waits for its re-send, the emulator delays other triggers and its shutdown.
const EMULATOR_ENVIRONMENT = { GATELIGHT_RESEND_DELAY_MS: '1000' };

interface Options {
  jobs: string;
  reuseEmulators?: boolean;
  variant?: string[];
}

async function captureFeatures(
  features: Feature[],
  variant: Variant,
  jobCount: string,
): Promise<void> {
  const preview = await startBrowserPreview();
  const admin = connectAdminSdk();
  const featureQueue = [...features];

  async function runJobs(): Promise<void> {
    for (let feature = featureQueue.shift(); feature; feature = featureQueue.shift()) {
      const { failures, sheetPaths } = await captureFeature({ admin, preview }, feature, variant);
      sheetPaths.forEach((sheetPath) => console.log(sheetPath));
      for (const failure of failures) {
        console.error(failure);
        process.exitCode = 1;
      }
    }
  }

  try {
    await Promise.all(Array.from({ length: Number(jobCount) }, runJobs));
  } finally {
    await preview.close();
    await admin.close();
  }
}

async function takeScreenshots(selectors: string[], options: Options): Promise<void> {
  const features = await Promise.all(
    (selectors.length > 0 ? selectors : getFeatureNames()).map(loadFeature),
  );
  const variants = VARIANTS.filter(({ name }) => options.variant?.includes(name) ?? true);
  for (const variant of variants) {
    // The Firestore emulator slows with every scenario, so each variant starts a new one.
    const emulators = options.reuseEmulators
      ? undefined
      : await startEmulators({ environment: EMULATOR_ENVIRONMENT });
    try {
      await captureFeatures(features, variant, options.jobs);
    } finally {
      await emulators?.stopProcesses();
    }
  }
}

new Command('npm run screenshots --')
  .description('Writes screenshots and contact sheets of the app to build/screenshots/.')
  .argument('[scenarios...]', '<feature> or <feature>/<scenario> (default: all)')
  .addOption(
    new Option('--variant <names...>', '(default: all)').choices(VARIANTS.map(({ name }) => name)),
  )
  .option('--jobs <count>', 'how many phones run at once', '2')
  .option('--reuse-emulators', 'use the running emulators instead of starting them')
  .action(takeScreenshots)
  .parseAsync()
  .catch(reportFailure);
