import dotenv from 'dotenv';
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { VARIABLE_NAMES } from '@/config/parseFirebaseOptions';

import appManifest from '../../app.json';
import packageManifest from '../../package.json';

const xcodeProject = readFileSync('ios/Gatelight.xcodeproj/project.pbxproj', 'utf8');
const fontFiles = readdirSync('src/assets/fonts').filter((name) => name.endsWith('.ttf'));

it('fails a release bundle with the name of a missing variable', () => {
  const { status, stderr } = spawnSync(
    process.execPath,
    [
      require.resolve('react-native/cli.js'),
      'bundle',
      '--dev=false',
      '--entry-file=index.js',
      '--max-workers=1',
      `--bundle-output=${tmpdir()}/gatelight-unused.bundle`,
    ],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        FIREBASE_API_KEY: 'key',
        FIREBASE_APP_ID: '',
        FIREBASE_PROJECT_ID: 'id',
      },
      timeout: 55_000,
    },
  );

  expect(stderr).toContain('.env has no value for FIREBASE_APP_ID;');
  expect(status).toBe(1);
});

it('lists every required variable in .env.example', () => {
  expect(Object.keys(dotenv.parse(readFileSync('.env.example')))).toEqual(VARIABLE_NAMES);
});

it('has one version in package.json, app.json and the Xcode project', () => {
  const xcodeVersions = xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g);

  expect(new Set([appManifest.version, ...xcodeVersions])).toEqual(
    new Set([packageManifest.version]),
  );
});

it.each(fontFiles)('links %s on both platforms', (fontFile) => {
  expect(readdirSync('android/app/src/main/assets/fonts')).toContain(fontFile);
  expect(readFileSync('ios/Gatelight/Info.plist', 'utf8')).toContain(fontFile);
  expect(xcodeProject).toContain(`${fontFile} in Resources`);
});
