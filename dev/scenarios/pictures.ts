import { crc32, deflateSync } from 'node:zlib';

/** A box or an oval, placed in hundredths of the picture's width and height. */
type Shape = [kind: 'box' | 'oval', x: number, y: number, width: number, height: number, colour: number];

const SCENES = {
  drippingTrap: [
    ['box', 0, 0, 100, 100, 0xd9cdb8],
    ['box', 0, 78, 100, 22, 0xa9835a],
    ['oval', 8, -22, 60, 44, 0x9aa5ad],
    ['oval', 34, 36, 26, 30, 0xf3f3ef],
    ['oval', 42, 36, 10, 20, 0xd9cdb8],
    ['box', 42, 30, 10, 16, 0xd9cdb8],
    ['box', 34, 21, 8, 31, 0xf3f3ef],
    ['box', 52, 34, 8, 18, 0xf3f3ef],
    ['box', 52, 28, 48, 10, 0xf3f3ef],
    ['box', 33, 40, 10, 5, 0xb9bec2],
    ['oval', 46, 69, 2.4, 5, 0x5d9fd0],
    ['oval', 28, 83, 40, 11, 0x7fb2d6],
  ],
  ceilingStain: [
    ['box', 0, 0, 100, 100, 0xf0ede6],
    ['box', 0, 72, 100, 28, 0xaebfb8],
    ['box', 0, 68, 100, 5, 0xffffff],
    ['oval', 22, 16, 46, 38, 0xd8bf94],
    ['oval', 46, 30, 32, 28, 0xd8bf94],
    ['oval', 33, 24, 30, 23, 0xbf9c66],
    ['oval', 43, 31, 12, 9, 0x9c7844],
  ],
} satisfies Record<string, Shape[]>;
export type Scene = keyof typeof SCENES;

function covers([kind, left, top, width, height]: Shape, x: number, y: number) {
  const across = Math.abs((x - left) / width - 0.5);
  const down = Math.abs((y - top) / height - 0.5);
  return kind === 'box' ? across <= 0.5 && down <= 0.5 : across ** 2 + down ** 2 <= 0.25;
}

const word = (value: number) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');

function chunk(type: string, ...data: Buffer[]) {
  const body = Buffer.concat([Buffer.from(type), ...data]);
  return Buffer.concat([word(body.length - 4), body, word(crc32(body))]);
}

/** A drawing that stands in for a tenant's photo, as a 4:3 PNG. */
export function pictureOf(scene: Scene, width = 640) {
  const height = (width * 3) / 4;
  const stride = 1 + width * 3;
  const pixels = Buffer.alloc(stride * height);
  const shapes: Shape[] = SCENES[scene];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const shape = shapes.findLast((candidate) => covers(candidate, (100 * x) / width, (100 * y) / height));
      pixels.writeUIntBE(shape?.[5] ?? 0, y * stride + 1 + x * 3, 3);
    }
  }
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', word(width), word(height), Buffer.from([8, 2, 0, 0, 0])),
    chunk('IDAT', deflateSync(pixels)),
    chunk('IEND'),
  ]);
}
