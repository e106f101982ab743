import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import devConfig from '../../firebase.dev.json';
import releaseConfig from '../../firebase.json';
import functionsManifest from '../../functions/package.json';
import rootManifest from '../../package.json';

const resolvePath = (relativePath: string) => path.resolve(__dirname, '../..', relativePath);

test.each([
  releaseConfig.firestore.indexes,
  releaseConfig.firestore.rules,
  releaseConfig.storage.rules,
  `${releaseConfig.functions.source}/package-lock.json`,
])('the deployed file %s exists', (relativePath) => {
  expect(existsSync(resolvePath(relativePath))).toBe(true);
});

test('the release deploys the rules and indexes that the emulators test', () => {
  expect(releaseConfig.firestore).toEqual(devConfig.firestore);
});

test('the release functions depend on the package versions that the tests use', () => {
  expect(rootManifest.devDependencies).toMatchObject(functionsManifest.dependencies);
});

test('the storage rules grant no access', () => {
  const rules = readFileSync(resolvePath(releaseConfig.storage.rules), 'utf8');

  expect(rules.match(/allow .*/g)).toEqual(['allow read, write: if false;']);
});
