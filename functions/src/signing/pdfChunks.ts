import { pdfChunks, type SignatureRequest } from '@/domain/signing/records';
import { sha256 } from '../core/hashes';
import type { Reader } from '../core/reader';
import type { Transaction } from '../core/transaction';

const CHUNK_BYTES = 600_000;

const chunkIds = (requestId: string, length: number) =>
  Array.from({ length }, (_, at) => `${requestId}-${at}`);

export const getSignedFileName = ({ title, agreementNoun }: SignatureRequest) =>
  `${title} - signed ${agreementNoun}`;

/** Returns what the request must keep to read it back. */
export function writePdf(tx: Transaction, requestId: string, pdf: Buffer) {
  const chunks = Math.ceil(pdf.length / CHUNK_BYTES);
  chunkIds(requestId, chunks).forEach((id, at) => {
    const base64 = pdf.toString('base64', at * CHUNK_BYTES, (at + 1) * CHUNK_BYTES);
    tx.create(pdfChunks, { id, requestId, base64 });
  });
  return { chunks, sha256: sha256(pdf) };
}

export async function readPdf(reader: Reader, request: SignatureRequest): Promise<Buffer> {
  const chunks = await reader.getMany(pdfChunks, chunkIds(request.id, request.pdf?.chunks ?? 0));
  const pdf = Buffer.concat(chunks.map((chunk) => Buffer.from(chunk?.base64 ?? '', 'base64')));
  if (sha256(pdf) !== request.pdf?.sha256) throw new Error(`The stored PDF of ${request.id} is damaged.`);
  return pdf;
}
