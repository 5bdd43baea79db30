import { AppError } from '@/domain/errors/AppError';
import { MAX_MEDIA_BYTES, type MediaStore } from '@/domain/media/mediaStore';

/** The file-system store at `address`. */
export function deskMediaStore(address: string): MediaStore {
  async function ask(key: string, request?: RequestInit) {
    const response = await fetch(`${address}/${key}`, request);
    if (response.ok || (response.status === 404 && !request)) return response;
    throw new Error(`The media store answered ${response.status}.`);
  }
  return {
    async put(key, bytes) {
      if (bytes.length > MAX_MEDIA_BYTES) throw new AppError('media_too_large');
      await ask(key, { method: 'PUT', headers: { 'content-type': 'application/octet-stream' }, body: bytes });
    },
    async get(key) {
      const response = await ask(key);
      return response.ok ? new Uint8Array(await response.arrayBuffer()) : null;
    },
    async remove(key) {
      await ask(key, { method: 'DELETE' });
    },
  };
}
