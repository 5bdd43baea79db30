import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { Problem } from './processes';
import type { Stack } from './stack';

const onPath = (...programs: string[]) =>
  programs
    .flatMap((program) =>
      (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.join(folder, program)),
    )
    .find(existsSync);

export function chromiumPath() {
  // The headless shell opens a page in about half the time of the full browser.
  const found =
    process.env.CHROMIUM_PATH ??
    onPath('chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome');
  if (!found) throw new Problem('Chromium is missing: put it on PATH, or set CHROMIUM_PATH.');
  return found;
}

/** Keeps Chromium from calling home. */
export const CHROMIUM_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

export async function checkPrerequisites({ host, ports }: Stack) {
  if (!onPath('firebase'))
    throw new Problem('The Firebase CLI is missing: install firebase-tools 14 and put it on PATH.');
  if (!onPath('java'))
    throw new Problem('Java is missing: the Firestore emulator needs Java 17 or later on PATH.');

  for (const port of Object.values(ports)) {
    const probe = createServer().listen(port, host);
    await once(probe, 'listening').catch(() => {
      throw new Problem(
        `Port ${port} on ${host} is busy: free it, or move all ports with LEASEMOOR_FIRST_PORT.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
