import { strToU8, zipSync } from 'fflate';
import { PDFDocument } from 'pdf-lib';

export async function pdfOf(text: string, change?: (pdf: PDFDocument) => void) {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText(text, { x: 60, y: 780, size: 10, lineHeight: 13, maxWidth: 470 });
  change?.(pdf);
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

export function docxOf(text: string) {
  const paragraphs = text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .split('\n')
    .map((line) => `<w:p><w:r><w:t xml:space="preserve">${line}</w:t></w:r></w:p>`);
  const xml = `<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><w:body>${paragraphs.join('')}</w:body></w:document>`;
  return Buffer.from(zipSync({ 'word/document.xml': strToU8(xml) }));
}
