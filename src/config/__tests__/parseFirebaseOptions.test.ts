import { parseFirebaseOptions } from '../parseFirebaseOptions';

it('maps the trimmed variables to Firebase options', () => {
  const options = parseFirebaseOptions({
    FIREBASE_API_KEY: 'key ',
    FIREBASE_APP_ID: 'app',
    FIREBASE_PROJECT_ID: 'project',
  });

  expect(options).toEqual({ apiKey: 'key', appId: 'app', projectId: 'project' });
});

it('names each variable that is missing or blank', () => {
  const environment = { FIREBASE_API_KEY: ' ', FIREBASE_APP_ID: 'app' };

  expect(() => parseFirebaseOptions(environment)).toThrow(
    '.env has no value for FIREBASE_API_KEY, FIREBASE_PROJECT_ID; see .env.example',
  );
});
