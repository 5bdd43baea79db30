import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync, readFileSync } from 'node:fs';
import { setPriority } from 'node:os';
import path from 'node:path';
import type { Stop } from './listen';

/** A failure whose one line says all that the developer needs. */
export class Problem extends Error {}

const OFF_THE_NETWORK = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

type Options = Pick<SpawnOptions, 'cwd'> & { env?: Partial<NodeJS.ProcessEnv> };

const withEnvironment = ({ cwd, env }: Options) => ({
  cwd,
  env: { ...process.env, ...OFF_THE_NETWORK, ...env },
});

export async function run(command: string, args: string[], options: Options & { priority?: number } = {}) {
  const child = spawn(command, args, { ...withEnvironment(options), stdio: 'inherit' });
  if (child.pid && options.priority) setPriority(child.pid, options.priority);
  // When a concurrent step fails, this child's further output would bury the error.
  const terminate = () => child.kill();
  process.once('exit', terminate);
  await once(child, 'exit');
  process.off('exit', terminate);
  if (child.exitCode !== 0) throw new Problem(`${command} ${args.join(' ')} failed.`);
}

/** Starts a server, with its output going to `log`, and waits until it prints `ready`. */
export async function startServer(
  command: string,
  args: string[],
  options: Options & { ready: RegExp; log: string },
): Promise<Stop> {
  const { ready, log } = options;
  // In its own process group it misses the terminal's Ctrl-C. It gets exactly one, from us: a second
  // would make the emulators quit without saving.
  const child = spawn(command, args, {
    ...withEnvironment(options),
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const interrupt = () => child.killed || child.kill('SIGINT');
  process.once('exit', interrupt);
  const exited = once(child, 'exit');

  mkdirSync(path.dirname(log), { recursive: true });
  const logFile = createWriteStream(log);
  const started = new Promise<true>((resolve) => {
    for (const output of [child.stdout, child.stderr]) {
      output.on('data', (text: Buffer) => {
        logFile.write(text);
        if (ready.test(text.toString())) resolve(true);
      });
    }
  });
  if ((await Promise.race([started, exited])) !== true) {
    await new Promise((resolve) => logFile.end(resolve));
    throw new Problem(`${command} did not start: ${readFileSync(log, 'utf8').trim().split('\n').at(-1)}`);
  }
  return () => {
    interrupt();
    return exited;
  };
}
