import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

// Quality 11 takes several times as long for under 2% fewer bytes.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

async function compressFile(file: string) {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI_OPTIONS));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** Writes `.br` and `.gz` copies of each script and font, which the web function serves as they are. */
export async function compressAssets(directory: string) {
  const files = (await readdir(directory, { recursive: true })).filter((file) => /\.(js|ttf)$/.test(file));
  await Promise.all(files.map((file) => compressFile(path.join(directory, file))));
}
