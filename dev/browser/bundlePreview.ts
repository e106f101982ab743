import { transformAsync } from '@babel/core';
import * as esbuild from 'esbuild';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

export interface BundleOptions {
  /** Builds React and the app without development checks, as a release does. */
  isProduction: boolean;
  /** When set, the bundle is rebuilt on every source change and this is called after each build. */
  onRebuild?: () => void;
}

export interface PreviewBundle {
  dispose(): Promise<void>;
  /** Returns the latest output for `urlPath`, such as `/phone.js`. */
  getFile(urlPath: string): Uint8Array | undefined;
}

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.jsx', '.js', '.mjs'];

/** Reanimated reads the closure of each worklet from properties that its Babel plugin adds. */
const workletsPlugin: esbuild.Plugin = {
  name: 'worklets',
  setup(build) {
    build.onLoad({ filter: /[\\/]src[\\/].+\.tsx?$/ }, async ({ path: filename }) => {
      const source = await readFile(filename, 'utf8');
      if (!/react-native-reanimated|'worklet'/.test(source)) {
        return undefined;
      }
      const result = await transformAsync(source, {
        babelrc: false,
        configFile: false,
        filename,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
      });
      return { contents: result?.code ?? source, loader: 'tsx' };
    });
  },
};

/** Bundles the phone page and the panel page in memory. Rejects when the first build fails. */
export async function bundlePreview(options: BundleOptions): Promise<PreviewBundle> {
  const files = new Map<string, Uint8Array>();
  const outputPlugin: esbuild.Plugin = {
    name: 'output',
    setup(build) {
      build.onEnd(({ errors, outputFiles = [] }) => {
        for (const file of outputFiles) {
          files.set(`/${path.basename(file.path)}`, file.contents);
        }
        if (errors.length === 0) {
          options.onRebuild?.();
        }
      });
    },
  };

  const context = await esbuild.context({
    absWorkingDir: PROJECT_DIRECTORY,
    alias: { 'react-native': 'react-native-web' },
    bundle: true,
    define: {
      __DEV__: String(!options.isProduction),
      global: 'globalThis',
      'process.env': '{}',
      'process.env.NODE_ENV': JSON.stringify(options.isProduction ? 'production' : 'development'),
    },
    entryNames: '[name]',
    entryPoints: [
      { in: 'dev/preview/panel/index.tsx', out: 'panel' },
      { in: 'dev/preview/phone/index.tsx', out: 'phone' },
      'dev/preview/pages/*',
    ],
    jsx: 'automatic',
    loader: { '.html': 'copy', '.js': 'jsx', '.png': 'dataurl', '.ttf': 'file' },
    logLevel: 'error',
    outdir: 'build/preview',
    plugins: [workletsPlugin, outputPlugin],
    resolveExtensions: [
      ...SOURCE_EXTENSIONS.map((extension) => `.web${extension}`),
      ...SOURCE_EXTENSIONS,
    ],
    sourcemap: options.onRebuild !== undefined,
    // The project's tsconfig leaves JSX untransformed for Metro.
    tsconfigRaw: {
      compilerOptions: {
        baseUrl: PROJECT_DIRECTORY,
        paths: { '@/*': ['./src/*'], '@domain': ['./domain/index.ts'] },
      },
    },
    write: false,
  });

  try {
    await context.rebuild();
  } catch (error) {
    await context.dispose();
    throw error;
  }
  if (options.onRebuild) {
    await context.watch();
  }
  return { dispose: () => context.dispose(), getFile: (urlPath) => files.get(urlPath) };
}
