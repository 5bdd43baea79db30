import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { MAX_RAW_CHARACTERS } from '@/domain/copilot/input';
import { AppError, type ErrorCode } from '@/domain/errors/AppError';

const TIME_LIMIT_MS = 20_000;
const MEMORY_LIMIT_MB = 300;
const MEMORY_CHECK_MS = 20;

type Outcome = { pages: string[] } | { refusal: ErrorCode };

/** The text of each page. A small file can unpack to gigabytes, so it is read in a thread that can be stopped. */
export async function unpack(format: 'pdf' | 'docx', bytes: Uint8Array): Promise<string[]> {
  // The thread's own limit covers its heap but not its buffers, which only the process's size shows.
  const memoryCeiling = process.memoryUsage.rss() + MEMORY_LIMIT_MB * 1024 * 1024;
  const deadline = performance.now() + TIME_LIMIT_MS;
  const worker = new Worker(path.join(import.meta.dirname, 'unpack.worker.mjs'), {
    workerData: { format, bytes, maxCharacters: MAX_RAW_CHARACTERS },
    resourceLimits: { maxOldGenerationSizeMb: MEMORY_LIMIT_MB },
    execArgv: [],
  });
  const watch = setInterval(() => {
    if (process.memoryUsage.rss() > memoryCeiling || performance.now() > deadline) void worker.terminate();
  }, MEMORY_CHECK_MS);

  try {
    const outcome = await new Promise<Outcome>((resolve, reject) => {
      worker.once('message', resolve);
      worker.once('exit', () => resolve({ refusal: 'upload_too_complex' }));
      worker.on('error', (error: NodeJS.ErrnoException) => {
        if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') reject(error);
      });
    });
    if ('refusal' in outcome) throw new AppError(outcome.refusal);
    return outcome.pages;
  } finally {
    clearInterval(watch);
    await worker.terminate();
  }
}
