import path from 'node:path';

const FORBIDDEN_MODULE_PATTERN = /^(dev|test)\/|(^|\/)node_modules\/zod\//;

/** The source map `sources` that a release must not contain, relative to `projectDirectory`. */
export function findForbiddenModules(sources: string[], projectDirectory: string): string[] {
  return sources
    .map((source) => path.relative(projectDirectory, source).replaceAll(path.sep, '/'))
    .filter((source) => FORBIDDEN_MODULE_PATTERN.test(source));
}
