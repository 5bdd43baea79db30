import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { listInitialScripts } from '@/dev/build/addCompileHints';
import { LOGINS } from '@/dev/sample/logins';
import { PROJECT_ID } from '@/dev/stack/addresses';
import { sumOf } from '@/domain/values/money';

const contentsOf = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => /\.(m?js|hbc|html)$/.test(file))
    .map((file) => readFileSync(path.join(folder, file), 'latin1'))
    .join('\n');

const FROM_DEV = [
  PROJECT_ID,
  LOGINS.manager.email,
  'leasemoor.test',
  '4242424242424242',
  'Leasemoor development seal',
  'deskUrl',
];

test.each([
  ['web', 'dist'],
  ['iOS', '.build/phones/_expo/static/js/ios'],
  ['Android', '.build/phones/_expo/static/js/android'],
  ['functions', 'functions/lib'],
])('the %s bundle holds the product and nothing from dev/', (_, folder) => {
  const bundle = contentsOf(folder);
  expect(bundle.includes('Link expired, send a new one')).toBe(true);
  expect(FROM_DEV.filter((marker) => bundle.includes(marker))).toEqual([]);
});

test('the first load is at most 500 KB of gzipped JavaScript', () => {
  const bytes = sumOf(listInitialScripts('dist'), (script) => gzipSync(readFileSync(script)).length);
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(500_000);
});
