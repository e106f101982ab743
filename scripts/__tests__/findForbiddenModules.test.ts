import { findForbiddenModules } from '../findForbiddenModules';

it.each(['dev/logins.ts', 'test/support/cleanup.ts', 'node_modules/zod/index.js'])(
  'finds %s',
  (source) => {
    expect(findForbiddenModules([`/project/${source}`], '/project')).toEqual([source]);
  },
);

it('ignores a dev directory above the project or inside a package', () => {
  const sources = ['/dev/project/src/App.tsx', '/dev/project/node_modules/library/dev/index.js'];

  expect(findForbiddenModules(sources, '/dev/project')).toEqual([]);
});
