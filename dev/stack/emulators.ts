import { mkdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { jsonFile } from './jsonFile';
import { startServer } from './processes';
import type { Stack } from './stack';

export const functionsDirOf = (stack: Stack) => path.join(stack.dataDir, 'functions');

/** With `functions`, it runs the bundle that is already in `functionsDirOf(stack)`. */
export function startEmulators(stack: Stack, { functions = false, keepData = false }) {
  const { host, ports, dataDir, projectId } = stack;
  const at = (server: keyof typeof ports) => ({ host, port: ports[server] });

  // The CLI reads nothing outside the folder of its configuration.
  jsonFile<object>(stack, 'firebase', {}).write({
    firestore: { rules: 'firestore.rules' },
    ...(functions && { functions: { source: 'functions', runtime: 'nodejs22' } }),
    emulators: {
      auth: at('auth'),
      firestore: { ...at('firestore'), websocketPort: ports.firestoreSocket },
      functions: at('functions'),
      hub: at('hub'),
      logging: at('logging'),
      eventarc: at('eventarc'),
      tasks: at('tasks'),
      ui: { enabled: false },
      // Each server test file has a project of its own.
      singleProjectMode: false,
    },
  });
  const rules = path.join(dataDir, 'firestore.rules');
  rmSync(rules, { force: true });
  symlinkSync(path.resolve('firestore.rules'), rules);

  // The CLI finds its emulators through a file in the temporary folder, which two stacks must not share.
  const TMPDIR = path.join(tmpdir(), `leasemoor-${ports.hub}`);
  mkdirSync(TMPDIR, { recursive: true });
  mkdirSync(path.join(dataDir, 'saved'), { recursive: true });

  const only = ['auth', 'firestore', ...(functions ? ['functions'] : [])].join();
  const keeping = keepData ? ['--import', 'saved', '--export-on-exit'] : [];
  return startServer('firebase', ['emulators:start', '--project', projectId, '--only', only, ...keeping], {
    cwd: dataDir,
    env: { TMPDIR, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
    ready: /All emulators ready/,
    log: path.join(dataDir, 'emulators.log'),
  });
}
