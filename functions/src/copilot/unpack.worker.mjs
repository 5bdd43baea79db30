// Plain JavaScript, because a worker thread loads its file as it is, without the bundler.
import { parentPort, workerData } from 'node:worker_threads';

const { format, bytes, maxCharacters } = workerData;

async function pdfPages() {
  const { getDocumentProxy } = await import('unpdf');
  const pdf = await getDocumentProxy(bytes, { stopAtErrors: true, verbosity: 0 });
  const pages = [];
  for (let number = 1, length = 0; number <= pdf.numPages && length <= maxCharacters; number++) {
    const text = await pageText(await pdf.getPage(number));
    pages.push(text);
    length += text.length;
  }
  return pages;
}

async function pageText(page) {
  const { items } = await page.getTextContent();
  // What was typed into a form is not part of the page's text, so it is put back after its label.
  for (const { fieldType, fieldValue, rect } of await page.getAnnotations()) {
    if (!['Tx', 'Ch'].includes(fieldType) || !fieldValue?.length) continue;
    const [left, bottom, , top] = rect;
    const label = items.findLast(({ transform: [, , , , x, y] }) => x <= left && y >= bottom - 2 && y <= top);
    if (label) label.str += ` ${fieldValue} `;
    else items.push({ str: `\n${fieldValue}`, transform: [] });
  }
  return items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join('');
}

const ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"' };

// Mammoth's raw text leaves out footnotes and line breaks; its HTML keeps both.
async function docxPages() {
  const { default: mammoth } = await import('mammoth');
  const { value: html } = await mammoth.convertToHtml(
    { buffer: Buffer.from(bytes) },
    { convertImage: mammoth.images.imgElement(() => ({ src: '' })), includeEmbeddedStyleMap: false },
  );
  const text = html
    .replace(/<\/p><\/t[dh]>/g, ' ')
    .replace(/<br \/>|<\/tr>|<li\b[^>]*>/g, '\n')
    .replace(/<\/(?:p|h\d|ol|ul|table)>/g, '\n\n')
    .replace(/<[^>]*>/g, '')
    .replace(/&(?:amp|lt|gt|quot);/g, (entity) => ENTITIES[entity]);
  return [text];
}

try {
  parentPort.postMessage({ pages: await (format === 'pdf' ? pdfPages() : docxPages()) });
} catch (error) {
  parentPort.postMessage({
    refusal: error.name === 'PasswordException' ? 'upload_locked' : 'upload_damaged',
  });
}
