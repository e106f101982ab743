import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Scenarios } from './types';

export interface Feature {
  name: string;
  scenarios: Scenarios;
}

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

export function getFeatureNames(): string[] {
  return readdirSync(SCENARIO_DIRECTORY).map((fileName) => path.basename(fileName, '.ts'));
}

/** `selector` is `<feature>` for all scenarios of that file, or `<feature>/<scenario>` for one. */
export async function loadFeature(selector: string): Promise<Feature> {
  const [name = '', scenarioName] = selector.split('/');
  if (!getFeatureNames().includes(name)) {
    throw new Error(`feature must be one of ${getFeatureNames().join(', ')}, received "${name}"`);
  }
  const { scenarios } = (await import(`./scenarios/${name}.ts`)) as { scenarios: Scenarios };
  if (scenarioName === undefined) {
    return { name, scenarios };
  }
  const scenario = scenarios[scenarioName];
  if (!scenario) {
    const scenarioNames = Object.keys(scenarios).join(', ');
    throw new Error(`scenario must be one of ${scenarioNames}, received "${scenarioName}"`);
  }
  return { name, scenarios: { [scenarioName]: scenario } };
}
