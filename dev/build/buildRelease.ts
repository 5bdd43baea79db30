import { cpSync, rmSync } from 'node:fs';
import { build } from 'esbuild';
import { exportApp } from './exportApp';
import { functionsBundle } from './functionsBundle';

export const buildWeb = (priority?: number) => exportApp('.', ['web'], 'dist', { priority });

/** The functions' folder holds the web build too, since one of them serves it. */
async function buildFunctions() {
  for (const folder of ['functions/lib', 'functions/web']) rmSync(folder, { recursive: true, force: true });
  await build(functionsBundle('functions/src/index.ts', 'functions/lib'));
  cpSync('dist', 'functions/web', { recursive: true });
}

/** `priority` is one of `os.constants.priority`. */
export async function buildRelease(priority?: number) {
  await buildWeb(priority);
  await buildFunctions();
  // Hermes ships no compiler for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await exportApp('.', ['ios', 'android'], '.build/phones', { flags, priority });
}
