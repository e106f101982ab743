import type { i18n } from 'i18next';
import type { Page } from 'playwright-core';

import type { OtherUsers } from '../browser/createOtherUsers';
import type { PhoneDriver } from '../browser/openPhone';
import type { AdminConnection } from '../emulators/connectAdminSdk';
import type { SeedOptions } from '../seed/seedCommunity';
import type { Community } from '../seed/types';

export interface ScenarioContext {
  admin: AdminConnection;
  /** Saves the current screen as `<scenario>-<name>.png`. */
  captureScreen(name: string): Promise<void>;
  community: Community;
  otherUsers: OtherUsers;
  page: Page;
  phone: PhoneDriver;
  /** Translates into the language of the current variant. */
  t: i18n['t'];
}

/** Starts on a freshly seeded site, with the phone on the Sign-in screen. */
export interface Scenario {
  runSteps(context: ScenarioContext): Promise<void>;
  seedOptions?: Omit<SeedOptions, 'isUnique'>;
}

/** What each file in scenarios/ exports as `scenarios`, by name. */
export type Scenarios = Record<string, Scenario>;
