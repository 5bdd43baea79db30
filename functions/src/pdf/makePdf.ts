import type { MadeFile } from '@/domain/data/operation';
import type { PrintedLease } from './lease/renderLease';
import type { PdfSheet } from './sheet';

/** The layout engine takes most of a second to load, so only a call that makes a PDF pays for it. */
export async function makePdf(sheet: PdfSheet): Promise<Buffer> {
  const { renderSheet } = await import('./renderSheet');
  return renderSheet(sheet);
}

export async function makeLeasePdf(lease: PrintedLease): Promise<Buffer> {
  const { renderLease } = await import('./lease/renderLease');
  return renderLease(lease);
}

export const pdfName = (title: string) => `${title.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ').trim()}.pdf`;

export const pdfFile = (title: string, pdf: Buffer): MadeFile => ({
  name: pdfName(title),
  mimeType: 'application/pdf',
  base64: pdf.toString('base64'),
});
