/** Signs a PDF digitally, so that a reader can tell whether it has changed since. */
export type Seal = (pdf: Buffer, at: Date) => Promise<Buffer>;

/** Room for a signature that carries a whole certificate chain. */
const SIGNATURE_BYTES = 16_384;

/** Seals with a PKCS #12 certificate and key. Its libraries load only when there is a PDF to seal. */
export const certificateSeal =
  (p12: Buffer, passphrase: string): Seal =>
  async (pdf, at) => {
    const [{ PDFDocument }, { pdflibAddPlaceholder }, { P12Signer }, { SignPdf }] = await Promise.all([
      import('pdf-lib'),
      import('@signpdf/placeholder-pdf-lib'),
      import('@signpdf/signer-p12'),
      import('@signpdf/signpdf'),
    ]);
    const pdfDoc = await PDFDocument.load(pdf, { updateMetadata: false });
    pdflibAddPlaceholder({
      pdfDoc,
      name: 'Leasemoor',
      reason: 'Signed by every party',
      contactInfo: '',
      location: '',
      signingTime: at,
      signatureLength: SIGNATURE_BYTES,
    });
    const prepared = await pdfDoc.save({ useObjectStreams: false });
    return new SignPdf().sign(prepared, new P12Signer(p12, { passphrase }), at);
  };
