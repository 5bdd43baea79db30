import { strToU8, zipSync } from 'fflate';
import { PDFDocument } from 'pdf-lib';

const PARAGRAPHS_PER_PAGE = 30;

export async function createPdf(text: string, modifyPdf?: (pdf: PDFDocument) => void) {
  const pdf = await PDFDocument.create();
  const paragraphs = text.split('\n');
  for (let index = 0; index < paragraphs.length; index += PARAGRAPHS_PER_PAGE) {
    const pageText = paragraphs.slice(index, index + PARAGRAPHS_PER_PAGE).join('\n');
    pdf.addPage().drawText(pageText, { x: 60, y: 780, size: 10, lineHeight: 13, maxWidth: 470 });
  }
  modifyPdf?.(pdf);
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

export function createDocx(text: string) {
  const paragraphs = text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .split('\n')
    .map((line) => `<w:p><w:r><w:t xml:space="preserve">${line}</w:t></w:r></w:p>`);
  const xml = `<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"><w:body>${paragraphs.join('')}</w:body></w:document>`;
  return Buffer.from(zipSync({ 'word/document.xml': strToU8(xml) }));
}
