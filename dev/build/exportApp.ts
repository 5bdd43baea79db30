import { cpSync } from 'node:fs';
import path from 'node:path';
import { run } from '../stack/processes';
import { addCompileHints } from './addCompileHints';
import { compressAssets } from './compressAssets';
import { writeServiceWorker } from './serviceWorker';

/** Expo refuses a public folder outside the project, and dev/ is a project of its own. */
export const sharePublicFolder = () => cpSync('public', 'dev/public', { recursive: true });

const TREE_SHAKING = { EXPO_UNSTABLE_TREE_SHAKING: '1', EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1' };

/** `project` is "." for the production entry, or "dev" for the entry that injects stand-ins. */
export async function exportApp(
  project: '.' | 'dev',
  platforms: string[],
  outputDirectory: string,
  { flags = [], priority }: { flags?: string[]; priority?: number } = {},
) {
  const isWeb = platforms.includes('web');
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  await run('expo', ['export', ...platformFlags, '--output-dir', path.resolve(outputDirectory), ...flags], {
    cwd: project,
    priority,
    // Tree shaking is experimental, so it is enabled only for the build that the browser tests execute.
    env: isWeb ? TREE_SHAKING : {},
  });
  if (!isWeb) return;
  addCompileHints(outputDirectory);
  await writeServiceWorker(outputDirectory);
  await compressAssets(outputDirectory);
}
