import { zipSync, type Zippable } from 'fflate';
import { AppError } from '@/domain/errors/AppError';
import * as operations from '@/domain/privacy/operations';
import { handle } from '../core/job';
import { myFiles } from './myFiles';

/** With one more file of the largest kind, and written as base64, a part still fits a 32 MB reply. */
const FULL_PART_BYTES = 12 * 1024 * 1024;

export const downloadMyData = handle(operations.downloadMyData, async ({ part }, context) => {
  const number = part?.number ?? 1;
  const archive: Zippable = {};
  let [bytes, reached] = [0, !part];
  let next: operations.NextPart | null = null;

  for await (const { path, read } of myFiles(context, context.user)) {
    reached ||= path === part?.startsWith;
    if (!reached) continue;
    if (bytes >= FULL_PART_BYTES) {
      next = { number: number + 1, startsWith: path };
      break;
    }
    const content = await read();
    if (content) archive[path] = [content, { level: path.endsWith('.json') ? 6 : 0 }];
    bytes += content?.length ?? 0;
  }
  if (!reached) throw new AppError('download_outdated');

  const name = `Leasemoor data ${context.now.slice(0, 10)}${part || next ? ` part ${number}` : ''}.zip`;
  return {
    file: { name, mimeType: 'application/zip', base64: Buffer.from(zipSync(archive)).toString('base64') },
    next,
  };
});
