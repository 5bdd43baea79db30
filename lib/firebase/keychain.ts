import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// Some iOS releases refuse a value above 2,048 bytes, and a character can take four.
const PIECE = /[^]{1,500}/gu;

// SecureStore throws on the colons and brackets in Firebase's keys.
const slot = (key: string, part: number | 'count') =>
  `${key.replace(/[^a-zA-Z0-9-]/g, (mark) => `_${mark.charCodeAt(0)}_`)}.${part}`;

async function pieceSlots(key: string) {
  const length = Number(await getItemAsync(slot(key, 'count')));
  return Array.from({ length }, (_, part) => slot(key, part));
}

/** The device's secure storage, in the shape that Firebase Auth keeps its session in. */
export const keychain = {
  async getItem(key: string) {
    const pieces = await Promise.all((await pieceSlots(key)).map((name) => getItemAsync(name)));
    return pieces.length === 0 || pieces.includes(null) ? null : pieces.join('');
  },

  async setItem(key: string, value: string) {
    // The count goes first and comes back last, so an interrupted write reads as nothing, not as a mixture.
    await keychain.removeItem(key);
    const pieces = value.match(PIECE) ?? [];
    await Promise.all(pieces.map((piece, part) => setItemAsync(slot(key, part), piece)));
    await setItemAsync(slot(key, 'count'), String(pieces.length));
  },

  async removeItem(key: string) {
    const names = await pieceSlots(key);
    await deleteItemAsync(slot(key, 'count'));
    await Promise.all(names.map((name) => deleteItemAsync(name)));
  },
};
