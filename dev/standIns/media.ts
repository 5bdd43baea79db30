import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import * as v from 'valibot';
import { MAX_MEDIA_BYTES, mediaKeySchema } from '@/domain/media/mediaStore';
import type { MakeStandIn } from '../desk/standIn';

function filesIn(folder: string) {
  const fileFor = (request: express.Request) => path.join(folder, request.path);

  return express
    .Router()
    .use((request, response, next) => {
      if (!v.is(mediaKeySchema, request.path.slice(1))) response.sendStatus(400);
      else next();
    })
    .put('/*key', express.raw({ limit: MAX_MEDIA_BYTES }), async (request, response) => {
      await mkdir(path.dirname(fileFor(request)), { recursive: true });
      await writeFile(fileFor(request), request.body as Buffer);
      response.sendStatus(204);
    })
    .delete('/*key', async (request, response) => {
      await rm(fileFor(request), { force: true });
      response.sendStatus(204);
    })
    .use(express.static(folder), (_, response) => response.sendStatus(404));
}

/** Keeps media as files, where every local device and the functions can reach them. */
export const mediaFiles: MakeStandIn = ({ dataDir }) => ({
  routes: express.Router().use('/media', filesIn(path.join(dataDir, 'media'))),
});
