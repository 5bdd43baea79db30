import { AppError } from '@/domain/errors/AppError';
import { services } from '../services';
import { devicePhotos } from './devicePhotos';

/** Copies picked photos to the media store. Do this before saving the record that names them. */
export async function storePhotos(keys: readonly string[]) {
  const { media } = services();
  for (const key of keys) {
    const bytes = await devicePhotos.bytes(key);
    if (!bytes || !media) throw new AppError('photo_lost');
    await media.put(key, bytes);
  }
}
