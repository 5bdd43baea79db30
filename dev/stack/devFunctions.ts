import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { context } from 'esbuild';
import { functionsBundle } from '../build/functionsBundle';
import { functionsDirOf } from './emulators';
import type { Stop } from './listen';
import type { Stack } from './stack';

/** Bundles a functions entry for the emulator, and again whenever its source changes. */
export async function bundleForEmulator(stack: Stack): Promise<Stop> {
  const folder = functionsDirOf(stack);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  const manifest = {
    type: 'module',
    main: 'lib/index.js',
    dependencies: { 'firebase-admin': '*', 'firebase-functions': '*' },
  };
  writeFileSync(path.join(folder, 'package.json'), JSON.stringify(manifest));

  const bundler = await context({
    ...functionsBundle('dev/functionsEntry.ts', path.join(folder, 'lib')),
    define: { STACK: JSON.stringify(stack) },
    // The CLI's discovery step does not pass the environment on.
    banner: { js: `process.env.METADATA_SERVER_DETECTION = 'none';` },
  });
  await bundler.rebuild();
  await bundler.watch();
  return () => bundler.dispose();
}

/** A function's first call takes about two seconds in the emulator. */
export const warmFunctions = ({ functionsUrl }: Stack) =>
  Promise.all(
    ['account', 'link', 'documents'].map((callable) =>
      fetch(`${functionsUrl}/${callable}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: '{"data":null}',
      }),
    ),
  );
