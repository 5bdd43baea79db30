import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import express from 'express';
import { webhookStatus } from '@/functions/src/core/webhookStatus';
import { startDesk } from '../desk/startDesk';
import { addressesOf } from '../stack/addresses';
import { listen } from '../stack/listen';
import type { Stack } from '../stack/stack';
import { connectWorld, type World } from './world';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export const eraseRecords = ({ host, ports, projectId }: Stack) =>
  fetch(`http://${host}:${ports.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`, {
    method: 'DELETE',
  });

/** A world that shares only the emulators of `shared`: its project, clock, mailbox and stand-ins are its own. */
export async function openPrivateWorld(shared: Stack): Promise<World> {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const [desk, smtp, functions] = await Promise.all([freePort(), freePort(), freePort()]);
  const stack = {
    ...addressesOf(shared.host, { ...shared.ports, desk, smtp, functions }, projectId),
    dataDir: path.join(shared.dataDir, projectId),
  };
  const stopDesk = await startDesk(stack);
  const world = connectWorld(stack);

  const hooks = express().post(
    '/*prefix/hooks/:name',
    express.raw({ type: '*/*' }),
    async (request, response) => {
      const received = { rawBody: request.body as Buffer, headers: request.headers };
      response.sendStatus(
        await webhookStatus(() => world.backend.receiveWebhook(request.params.name, received)),
      );
    },
  );
  const stopHooks = await listen(hooks, stack.host, functions);

  return {
    ...world,
    async close() {
      await Promise.all([stopDesk(), stopHooks()]);
      await world.close();
      await eraseRecords(stack);
      rmSync(stack.dataDir, { recursive: true, force: true });
    },
  };
}
