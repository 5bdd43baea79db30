import * as v from 'valibot';

export const MAX_MEDIA_BYTES = 10 * 1024 * 1024;

/** Holds check photos, maintenance photos, chat images and signature images, for the app and the server. */
export interface MediaStore {
  /** Safe to repeat. Refuses more than `MAX_MEDIA_BYTES` with the `media_too_large` error. */
  put(key: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Null when nothing is stored under the key. */
  get(key: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** Succeeds when nothing is stored under the key. */
  remove(key: string): Promise<void>;
}

export const mediaKeySchema = v.pipe(v.string(), v.regex(/^[\w-]{1,128}\/[\w-]{1,128}\.(jpg|svg)$/));

/** A key begins with whoever added the image, so nobody can attach, or have deleted, another's. */
export const mediaKey = (ownerId: string, id: string, format: 'jpg' | 'svg') => `${ownerId}/${id}.${format}`;
export const ownsMedia = (ownerId: string, key: string) => key.startsWith(`${ownerId}/`);
