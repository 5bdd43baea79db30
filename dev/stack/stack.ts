import path from 'node:path';
import { addressesOf, portsFrom } from './addresses';

/** Where one running copy of the product and its stand-ins is found. */
export type Stack = ReturnType<typeof addressesOf> & { dataDir: string };

const FIRST_PORTS = { dev: 8300, test: 8400 };

export const stackFor = (purpose: keyof typeof FIRST_PORTS, host = '127.0.0.1'): Stack => ({
  ...addressesOf(host, portsFrom(Number(process.env.LEASEMOOR_FIRST_PORT ?? FIRST_PORTS[purpose]))),
  // No leading dot: the functions emulator does not watch files under a hidden directory.
  dataDir: path.resolve('local-data', purpose),
});
