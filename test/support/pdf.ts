import { extractText, getDocumentProxy } from 'unpdf';

/** A PDF's words, page by page, and its page size in points. */
export async function readPdf({ base64 }) {
  const pdf = await getDocumentProxy(new Uint8Array(Buffer.from(base64, 'base64')));
  const pages = (await extractText(pdf)).text.map((page) => page.normalize('NFKC').replace(/\s+/g, ' '));
  const size = (await pdf.getPage(1)).view.slice(2).map(Math.round);
  return { pages, text: pages.join(' '), size };
}
