import { JPEG_QUALITY, storedSize, type Picture } from './photoSize';

// expo-image-manipulator resamples in JavaScript on the web, which freezes the page on a large photo.
export async function shrinkPhoto(picture: Picture) {
  const image = Object.assign(new Image(), { src: picture.uri });
  await image.decode();
  const { width, height } = storedSize(picture);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas.');
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}
