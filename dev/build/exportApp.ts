import { cpSync } from 'node:fs';
import path from 'node:path';
import { run } from '../stack/processes';
import { writeServiceWorker } from './serviceWorker';

/** Expo refuses a public folder outside the project, and dev/ is a project of its own. */
export const sharePublicFolder = () => cpSync('public', 'dev/public', { recursive: true });

/** `project` is "." for the production entry, or "dev" for the one that hands stand-ins in. */
export async function exportApp(
  project: '.' | 'dev',
  platforms: string[],
  folder: string,
  flags: string[] = [],
) {
  const chosen = platforms.flatMap((platform) => ['--platform', platform]);
  await run('expo', ['export', ...chosen, '--output-dir', path.resolve(folder), ...flags], {
    cwd: project,
    env: { EXPO_UNSTABLE_TREE_SHAKING: '1', EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1' },
  });
  if (platforms.includes('web')) await writeServiceWorker(folder);
}
