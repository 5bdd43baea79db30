import type { BuildOptions } from 'esbuild';

/** Bundling lets the server share domain/ by plain imports; splitting keeps PDF and file code out of a cold start. */
export const functionsBundle = (entry: string, outdir: string) =>
  ({
    entryPoints: [{ in: entry, out: 'index' }, 'functions/src/**/*.worker.mjs'],
    entryNames: '[name]',
    loader: { '.worker.mjs': 'copy' },
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    packages: 'external',
    logLevel: 'error',
  }) satisfies BuildOptions;
