import { defineConfig } from 'vitest/config';

const resolve = { alias: { '@': import.meta.dirname } };

export default defineConfig({
  test: {
    // Server tests spend much of their time waiting for emulator locks, so this exceeds two cores.
    maxWorkers: 3,
    projects: [
      {
        resolve,
        test: {
          name: 'unit',
          include: [
            '{domain,constants,lib,state,hooks,components,features,functions/src,dev}/**/*.test.{ts,tsx}',
          ],
          setupFiles: ['test/support/seedProperties.ts'],
          isolate: false,
          testTimeout: 60_000,
        },
      },
      {
        resolve,
        test: {
          name: 'server',
          include: ['test/{rules,functions}/**/*.test.ts'],
          setupFiles: ['test/support/seedProperties.ts'],
          isolate: false,
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      {
        resolve,
        test: {
          name: 'release',
          include: ['test/release/**/*.test.ts'],
          testTimeout: 240_000,
          hookTimeout: 480_000,
        },
      },
    ],
  },
});
