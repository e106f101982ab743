import type { FirebaseOptions } from 'firebase/app';

export const VARIABLE_NAMES = [
  'FIREBASE_API_KEY',
  'FIREBASE_APP_ID',
  'FIREBASE_PROJECT_ID',
] as const;

export type Environment = Partial<Record<(typeof VARIABLE_NAMES)[number], string>>;

/** Throws an error that names every missing variable. metro.config.js calls it at build time. */
export function parseFirebaseOptions(environment: Environment): FirebaseOptions {
  const missingNames = VARIABLE_NAMES.filter((name) => !environment[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`.env has no value for ${missingNames.join(', ')}; see .env.example`);
  }
  return {
    apiKey: environment.FIREBASE_API_KEY?.trim(),
    appId: environment.FIREBASE_APP_ID?.trim(),
    projectId: environment.FIREBASE_PROJECT_ID?.trim(),
  };
}
