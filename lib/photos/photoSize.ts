const LONGEST_SIDE = 1600;
export const JPEG_QUALITY = 0.75;

export interface Picture {
  uri: string;
  width: number;
  height: number;
}

/** Large enough to read a check or see a leak, and small enough for a weak connection. */
export function storedSize({ width, height }: Picture) {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
