import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, storedSize, type Picture } from './photoSize';

/** A scaled-down JPEG. Encoding it anew also drops the place where it was taken. */
export async function shrinkPhoto(picture: Picture) {
  const image = await ImageManipulator.manipulate(picture.uri)
    .resize({ width: storedSize(picture).width })
    .renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return new File(saved.uri).bytes();
}
