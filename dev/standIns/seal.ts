import { generateKeyPairSync } from 'node:crypto';
import { certificateSeal, type Seal } from '@/functions/src/services/seal';

const PASSPHRASE = 'development';

async function selfSignedCertificate(): Promise<Buffer> {
  const { asn1, md, pkcs12, pki } = (await import('node-forge')).default;
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const key = pki.privateKeyFromPem(privateKey.export({ type: 'pkcs1', format: 'pem' }).toString());
  const name = [{ name: 'commonName', value: 'Leasemoor development seal' }];

  const certificate = pki.createCertificate();
  certificate.publicKey = pki.setRsaPublicKey(key.n, key.e);
  certificate.serialNumber = '01';
  certificate.validity.notBefore = new Date('2020-01-01');
  certificate.validity.notAfter = new Date('2049-01-01');
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.sign(key, md.sha256.create());
  return Buffer.from(asn1.toDer(pkcs12.toPkcs12Asn1(key, certificate, PASSPHRASE)).getBytes(), 'binary');
}

/** The production seal, with a certificate of its own making that no PDF reader has reason to trust. */
export function selfSignedSeal(): Seal {
  let certificate: Promise<Buffer> | undefined;
  return async (pdf, at) =>
    certificateSeal(await (certificate ??= selfSignedCertificate()), PASSPHRASE)(pdf, at);
}
