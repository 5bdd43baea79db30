import express from 'express';
import { listen, type Stop } from '../stack/listen';
import type { Stack } from '../stack/stack';
import { STAND_INS } from '../standIns';
import { deskPage } from './deskPage';

export async function startDesk(stack: Stack): Promise<Stop> {
  const standIns = await Promise.all(STAND_INS.map(async (make) => make(stack)));
  const desk = express()
    .use((request, response, next) => {
      response.set({
        'access-control-allow-origin': stack.appUrl,
        'access-control-allow-methods': '*',
        'access-control-allow-headers': '*',
      });
      if (request.method === 'OPTIONS') response.sendStatus(204);
      else next();
    })
    .get('/', (_, response) => response.send(deskPage(stack, standIns).markup))
    .use(standIns.map(({ routes }) => routes));

  const close = await listen(desk, stack.host, stack.ports.desk);
  return () => Promise.all([close(), ...standIns.map((standIn) => standIn.stop?.())]);
}
