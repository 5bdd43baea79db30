import { Directory, File, Paths } from 'expo-file-system';

// Not the cache folder, which the system may empty while a photo is still waiting to be sent.
const folder = () => new Directory(Paths.document, 'photos');
const fileFor = (key: string) => new File(folder(), key.replace('/', '~'));

/** Photos on this device by media key: those waiting to be sent, and those fetched for viewing. */
export const devicePhotos = {
  put(key: string, bytes: Uint8Array<ArrayBuffer>) {
    folder().create({ idempotent: true });
    return Promise.resolve(fileFor(key).write(bytes));
  },
  bytes: async (key: string) => (fileFor(key).exists ? await fileFor(key).bytes() : null),
  uri: (key: string) => Promise.resolve(fileFor(key).exists ? fileFor(key).uri : null),
  keepOnly(isNeeded: (key: string) => boolean) {
    for (const file of folder().exists ? folder().list() : []) {
      if (!isNeeded(file.name.replace('~', '/'))) file.delete();
    }
    return Promise.resolve();
  },
};
