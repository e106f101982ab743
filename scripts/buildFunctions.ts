import { build } from 'esbuild';
import path from 'node:path';
import { parseArgs } from 'node:util';

export type FunctionsTarget = 'dev' | 'release';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

const TARGETS: Record<FunctionsTarget, { entryFile: string; outputFile: string }> = {
  dev: { entryFile: 'dev/functions/index.ts', outputFile: 'dev/functions/lib/index.js' },
  release: { entryFile: 'functions/src/index.ts', outputFile: 'functions/lib/index.js' },
};

/**
 * Bundles the entry point of `target`, with domain/, into `outputFile`. Only the two Firebase
 * packages stay external; functions/package.json installs them.
 */
export async function buildFunctions(
  target: FunctionsTarget,
  outputFile = TARGETS[target].outputFile,
): Promise<void> {
  await build({
    absWorkingDir: PROJECT_DIRECTORY,
    bundle: true,
    entryPoints: [TARGETS[target].entryFile],
    external: ['firebase-admin', 'firebase-functions'],
    outfile: outputFile,
    platform: 'node',
    target: 'node20',
  });
}

if (require.main === module) {
  const { values } = parseArgs({ options: { dev: { type: 'boolean' } } });
  buildFunctions(values.dev ? 'dev' : 'release').catch((error: unknown) => {
    console.error(String(error));
    process.exitCode = 1;
  });
}
