import { createHash, randomBytes } from 'node:crypto';

export const sha256 = (content: string | Uint8Array) => createHash('sha256').update(content).digest('hex');

/** An id that follows from what a record is for, so that a repeated request names the same record. */
export const derivedId = (...parts: (string | number)[]) => sha256(JSON.stringify(parts)).slice(0, 24);

/** The secret for a link. Only its hash is ever stored. */
export function issueToken() {
  const token = randomBytes(32).toString('base64url');
  return { token, hash: sha256(token) };
}
