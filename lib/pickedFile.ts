/** A file that the user chose. Nothing is read until asked for, so that its size can be refused first. */
export interface PickedFile {
  name: string;
  size: number;
  mimeType: string;
  base64(): Promise<string>;
  bytes(): Promise<Uint8Array>;
}
