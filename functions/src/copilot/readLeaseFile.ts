import * as operations from '@/domain/copilot/operations';
import { handle } from '../core/job';
import { textOfFile } from './textOfFile';

export const readLeaseFile = handle(operations.readLeaseFile, async ({ fileName, base64 }) => ({
  fileName,
  ...(await textOfFile(fileName, Buffer.from(base64, 'base64'))),
}));
