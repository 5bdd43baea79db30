import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startDesk } from '@/dev/desk/startDesk';
import { newManager } from '@/dev/scenarios/account';
import { draftLease } from '@/dev/scenarios/leases';
import { receiptFor } from '@/dev/scenarios/plan';
import { signedLease } from '@/dev/scenarios/signing';
import { mailSettings } from '@/dev/stack/devServices';
import { functionsDirOf, startEmulators } from '@/dev/stack/emulators';
import { run } from '@/dev/stack/processes';
import { stackFor } from '@/dev/stack/stack';
import { connectWorld } from '@/dev/world/world';
import { redeemReceipt } from '@/domain/plan/operations';

// Outside the repository, so that module resolution cannot fall back to the root node_modules.
const stack = { ...stackFor('test'), dataDir: mkdtempSync(path.join(tmpdir(), 'leasemoor-release-')) };
const functionsDirectory = functionsDirOf(stack);
const cleanups = [];
let world;

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));
const writeFunctionsFile = (name, text) => writeFileSync(path.join(functionsDirectory, name), text);

async function installFunctions() {
  for (const name of ['package.json', 'package-lock.json', 'lib', 'web']) {
    cpSync(path.join('functions', name), path.join(functionsDirectory, name), { recursive: true });
  }
  await run('npm', ['ci', '--prefer-offline', '--no-audit', '--loglevel=error'], { cwd: functionsDirectory });

  const settings = { ...mailSettings(stack), METADATA_SERVER_DETECTION: 'none' };
  writeFunctionsFile(
    '.env',
    Object.entries(settings)
      .map((entry) => entry.join('='))
      .join('\n'),
  );
  writeFunctionsFile('.secret.local', 'LEASEMOOR_SECRETS={}');

  // Function discovery inherits neither the environment nor .env, so the metadata probe is disabled in code.
  writeFunctionsFile('offline.js', `process.env.METADATA_SERVER_DETECTION = 'none';`);
  writeFunctionsFile(
    'lib/index.js',
    `import '../offline.js';\n${readFileSync('functions/lib/index.js', 'utf8')}`,
  );
}

function readEndpoints() {
  const script = `const { after, ...others } = await import('./lib/index.js');
    const endpoints = Object.entries({ ...after, ...others }).map(([name, { __endpoint }]) => ({ name, ...__endpoint }));
    console.log(JSON.stringify(endpoints));`;
  return JSON.parse(
    execFileSync('node', ['--input-type=module', '--eval', script], { cwd: functionsDirectory }),
  );
}

beforeAll(async () => {
  await installFunctions();
  cleanups.push(await startDesk(stack), await startEmulators(stack, { functions: true }));
  world = connectWorld(stack, { transport: 'http' });
  cleanups.push(world.close);
});

afterAll(async () => {
  for (const cleanup of cleanups.reverse()) await cleanup();
  rmSync(stack.dataDir, { recursive: true });
});

test('functions/ pins the dependency versions that the other suites test', () => {
  const { dependencies } = readJson('functions/package.json');
  const { packages } = readJson('package-lock.json');
  const testedVersions = Object.keys(dependencies).map((name) => [
    name,
    packages[`node_modules/${name}`].version,
  ]);
  expect(dependencies).toEqual(Object.fromEntries(testedVersions));
});

test('every function declares its memory and timeout', () => {
  const endpoints = readEndpoints();
  expect(endpoints.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['account', 'hourly', 'messages', 'web']),
  );
  expect(
    endpoints.filter(({ availableMemoryMb, timeoutSeconds }) => !availableMemoryMb || !timeoutSeconds),
  ).toEqual([]);
});

test('every function except the static web server declares the secret', () => {
  const withoutSecret = readEndpoints().filter(
    ({ secretEnvironmentVariables }) => secretEnvironmentVariables?.[0]?.key !== 'LEASEMOOR_SECRETS',
  );
  expect(withoutSecret.map(({ name }) => name)).toEqual(['web']);
});

test('with only SMTP configured, a lease is drafted, signed and mailed as a PDF', async () => {
  const manager = await newManager(world);
  const { lease } = await draftLease(world, manager);

  const { signedVersionId } = await signedLease(world, manager, lease);

  expect(signedVersionId).toBe(lease.latestVersionId);
  const attachments = (await world.mailbox.all(manager.email)).flatMap((mail) => mail.attachments);
  expect(attachments.map(({ base64 }) => atob(base64).slice(0, 5))).toEqual(['%PDF-']);
});

test('a receipt from the development store is rejected', async () => {
  const manager = await newManager(world);
  const receipt = await receiptFor(world, manager, 'pro_yearly');
  await expect(manager.call(redeemReceipt, { receipt })).rejects.toMatchObject({
    code: expect.stringMatching(/^(receipt|purchases)_/),
  });
});

test('the web function serves the app for a deep link', async () => {
  const response = await fetch(`${stack.functionsUrl}/web/leases/new`);
  expect(await response.text()).toBe(readFileSync('dist/index.html', 'utf8'));
});

test.each(['apple-app-site-association', 'assetlinks.json'])(
  'the web function serves %s as JSON',
  async (name) => {
    const response = await fetch(`${stack.functionsUrl}/web/.well-known/${name}`);
    expect(response.headers.get('content-type')).toContain('application/json');
  },
);
