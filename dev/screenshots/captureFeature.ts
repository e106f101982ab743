import path from 'node:path';

import { createI18n } from '@/assets/locales';

import type { BrowserPreview } from '../browser/startBrowserPreview';
import type { AdminConnection } from '../emulators/connectAdminSdk';
import type { Feature } from './features';
import type { Scenario } from './types';
import type { Variant } from './variants';

import { createOtherUsers } from '../browser/createOtherUsers';
import { deleteSiteRecords } from '../emulators/deleteSiteRecords';
import { seedCommunity } from '../seed/seedCommunity';
import { writeContactSheets } from './writeContactSheets';

const OUTPUT_DIRECTORY = 'build/screenshots';

export interface CaptureResult {
  /** One message per failed scenario or uncaught page error. */
  failures: string[];
  sheetPaths: string[];
}

/** Runs every scenario of `feature`. A failed one leaves a `FAILED` screenshot and stops no other. */
export async function captureFeature(
  { admin, preview }: { admin: AdminConnection; preview: BrowserPreview },
  feature: Feature,
  variant: Variant,
): Promise<CaptureResult> {
  const failures: string[] = [];
  const screenshotPaths: string[] = [];
  const { t } = createI18n(variant.language);

  function addFailure(scenarioName: string, error: unknown): void {
    const cause = error instanceof Error ? error.stack : error;
    failures.push(`${feature.name}/${scenarioName} in ${variant.name}: ${cause}`);
  }

  async function runScenario(scenarioName: string, scenario: Scenario): Promise<void> {
    const community = await seedCommunity(admin, { ...scenario.seedOptions, isUnique: true });
    const otherUsers = createOtherUsers(community);
    // A cold function answers after the app's timeout, which the app shows as offline.
    await otherUsers.callFunction('guard', 'getServerTime', {});
    const phone = await preview.openPhone(variant);

    async function captureScreen(name: string): Promise<void> {
      const fileName = `${scenarioName}-${name}.png`;
      const screenshotPath = path.join(OUTPUT_DIRECTORY, variant.name, feature.name, fileName);
      await phone.takeScreenshot(screenshotPath);
      screenshotPaths.push(screenshotPath);
    }

    try {
      await scenario.runSteps({
        admin,
        captureScreen,
        community,
        otherUsers,
        page: phone.page,
        phone,
        t,
      });
    } catch (error) {
      await captureScreen('FAILED');
      throw error;
    } finally {
      phone.pageErrors.forEach((error) => addFailure(scenarioName, error));
      await phone.close();
      await deleteSiteRecords(admin.firestore, community.site.id);
    }
  }

  for (const [scenarioName, scenario] of Object.entries(feature.scenarios)) {
    await runScenario(scenarioName, scenario).catch((error) => addFailure(scenarioName, error));
  }

  const sheetPaths = await writeContactSheets(preview.browser, {
    outputPrefix: path.join(OUTPUT_DIRECTORY, 'sheets', `${feature.name}-${variant.name}`),
    screenshotPaths,
    screenWidth: variant.viewport.width,
  });
  return { failures, sheetPaths };
}
