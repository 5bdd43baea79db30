import { deflateSync } from 'node:zlib';
import { PDFHexString, PDFName } from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { createDocx, createPdf } from '@/dev/scenarios/leaseFiles';
import { ONE_SIDED_LEASE } from '@/dev/scenarios/leaseTexts';
import { builtInReview } from '@/domain/copilot/builtInReview';
import { textOfFile } from './textOfFile';

async function findingsIn(name: string, bytes: Buffer) {
  const { text } = await textOfFile(name, bytes);
  return JSON.stringify(builtInReview(text), (key, value) => (key === 'span' ? undefined : value), 1);
}

const lockedPdf = () =>
  createPdf(ONE_SIDED_LEASE, ({ context }) => {
    const key = PDFHexString.of('ab'.repeat(32));
    context.trailerInfo.ID = context.obj([key, key]);
    context.trailerInfo.Encrypt = context.obj({ Filter: 'Standard', V: 1, R: 2, O: key, U: key, P: -4 });
  });

/** Under 2 KB, whose one page inflates to 400 MB. */
const bombPdf = () =>
  createPdf('', (pdf) => {
    const packed = deflateSync(deflateSync(Buffer.alloc(400e6), { level: 1 }));
    const stream = pdf.context.stream(packed, { Filter: ['FlateDecode', 'FlateDecode'] });
    pdf.getPage(0).node.set(PDFName.of('Contents'), pdf.context.register(stream));
  });

const officeContainer = (part: string) =>
  Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.from(part, 'utf16le')]);

describe('reading a lease file', () => {
  it('gives the same findings from PDF, DOCX and TXT', async () => {
    const expected = await findingsIn('lease.txt', Buffer.from(ONE_SIDED_LEASE));
    expect(expected).toContain('entry_without_notice');
    expect(
      await findingsIn('LEASE.TXT', Buffer.from(`\uFEFF${ONE_SIDED_LEASE.replaceAll('\n', '\r\n')}`)),
    ).toBe(expected);
    expect(await findingsIn('lease.docx', createDocx(ONE_SIDED_LEASE))).toBe(expected);
    expect(await findingsIn('lease.pdf', await createPdf(ONE_SIDED_LEASE))).toBe(expected);
  });

  it('reads what was typed into a PDF form, and names pages that hold no text', async () => {
    const form = await createPdf(`Monthly rent:\n${'The tenant keeps the home clean. '.repeat(4)}`, (pdf) => {
      const field = pdf.getForm().createTextField('rent');
      field.setText('$975');
      field.addToPage(pdf.getPage(0), { x: 130, y: 777, width: 80, height: 12 });
      pdf.addPage();
    });
    expect(await textOfFile('form.pdf', form)).toEqual({
      text: expect.stringMatching(/^Monthly rent: \$975\n/),
      pagesWithoutText: [2],
    });
  });

  it('takes exactly 60,000 characters whole', async () => {
    expect((await textOfFile('long.txt', Buffer.from('é'.repeat(60_000)))).text).toHaveLength(60_000);
  });

  it.each([
    ['upload_too_large', 'a.pdf', () => Buffer.alloc(10 * 1024 * 1024 + 1)],
    ['review_text_too_long', 'a.docx', () => createDocx('x'.repeat(60_001))],
    ['review_text_empty', 'a.txt', () => Buffer.from(' \r\n')],
    ['upload_scanned', 'a.pdf', () => createPdf('Scanned with a phone')],
    ['upload_locked', 'a.pdf', lockedPdf],
    ['upload_locked', 'a.docx', () => officeContainer('EncryptedPackage')],
    ['upload_unsupported', 'a.doc', () => officeContainer('WordDocument')],
    ['upload_unsupported', 'a.png', () => Buffer.from('picture')],
    ['upload_damaged', 'a.pdf', async () => (await createPdf(ONE_SIDED_LEASE)).subarray(0, 900)],
    ['upload_damaged', 'a.docx', () => createDocx(ONE_SIDED_LEASE).subarray(0, 300)],
    ['upload_not_utf8', 'a.txt', () => Buffer.from('Rent: £900', 'latin1')],
    ['upload_too_complex', 'a.pdf', bombPdf],
  ])('refuses with %s: %s', async (code, name, make) => {
    await expect(textOfFile(name, await make())).rejects.toMatchObject({ code });
  });
});
