import { createStore, delMany, get, keys, set } from 'idb-keyval';

const table = createStore('leasemoor', 'photos');
const read = async (key: string) => (await get<Uint8Array<ArrayBuffer>>(key, table)) ?? null;

export const devicePhotos = {
  put: (key: string, bytes: Uint8Array<ArrayBuffer>) => set(key, bytes, table),
  bytes: read,
  async uri(key: string) {
    const bytes = await read(key);
    return bytes && URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
  },
  async keepOnly(isNeeded: (key: string) => boolean) {
    const unneeded = (await keys<string>(table)).filter((key) => !isNeeded(key));
    await delMany(unneeded, table);
  },
};
