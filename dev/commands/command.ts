import { AppError } from '@/domain/errors/AppError';
import type { Stop } from '../stack/listen';
import { Problem } from '../stack/processes';

const running: Stop[] = [];

/** Has what was started stopped when the command ends, however it ends. */
export async function keep(starting: Promise<Stop>) {
  running.push(await starting);
}

export async function stopAll() {
  for (const stop of running.splice(0).reverse()) await stop();
}

let ending: Promise<never> | undefined;
const end = (code: number) => (ending ??= stopAll().then(() => process.exit(code)));

export function command(main: (args: string[]) => Promise<unknown>) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => end(130));
  main(process.argv.slice(2)).then(
    () => end(0),
    (error: unknown) => {
      console.error(error instanceof Problem || error instanceof AppError ? error.message : error);
      return end(1);
    },
  );
}
