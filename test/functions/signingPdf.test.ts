import { createHash } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { uniqueEmail } from '@/dev/scenarios/account';
import { joinedTenant } from '@/dev/scenarios/tenants';
import { blocksOf } from '@/domain/document/blocks';
import { parseDocument } from '@/domain/document/parseDocument';
import { leaseVersions } from '@/domain/leases/records';
import * as operations from '@/domain/signing/operations';
import { auditEvents } from '@/domain/signing/records';
import { sha256 } from '@/functions/src/core/hashes';
import { readPdf } from '../support/pdf';
import { outForSignature } from '../support/signing';
import { expectRefusal, useWorld } from '../support/world';

const world = useWorld();
const NAMES = ['李明', 'Zoë Łęcka', 'سارة'];
const verify = (code) => world.visitor.call(operations.verifyCertificate, { code });

describe('the finished PDF', () => {
  let sent, file, pdf;
  beforeAll(async () => {
    world.clock.set('2027-04-10T18:00:00.000Z');
    sent = await outForSignature(world, {
      tenants: NAMES.map((name) => ({ name, email: uniqueEmail('tenant') })),
      terms: { startDate: '2027-05-01', endDate: '2028-04-30' },
    });
    expect(await verify(sent.request.code)).toBeNull();
    await sent.signAll();
    file = await sent.manager.call(operations.getSignedPdf, { leaseId: sent.lease.id });
    pdf = await readPdf(file);
  });

  it('is the same file in every party’s mail, from a link, and in a tenant’s account', async () => {
    for (const { email } of sent.signers) {
      expect((await world.mailbox.latest(email, /signed lease/)).attachments).toMatchObject([
        { base64: file.base64 },
      ]);
    }
    expect(await world.visitor.call(operations.getPdfByLink, { token: sent.token })).toEqual(file);
    const tenant = await joinedTenant(world, sent.manager, sent.lease.id);
    expect(await tenant.call(operations.getSignedPdf, { leaseId: sent.lease.id })).toEqual(file);
  });

  it('prints each name in the body, on its line and in the certificate', () => {
    const [lease, certificate] = pdf.text.split('Certificate of completion');
    const lines = lease.slice(lease.lastIndexOf('Signatures'));
    for (const name of NAMES)
      for (const part of [pdf.pages[0], lines, certificate]) expect(part).toContain(name);
    expect(certificate).toContain(sent.request.code);
    expect(certificate).toContain('Zoë Łęcka agreed to electronic records');
  });

  it('has the start date as it was agreed, and the hash on every page of US Letter', () => {
    expect(pdf.pages[0]).toContain('May 1, 2027');
    for (const page of pdf.pages) expect(page).toContain(sent.version.sha256);
    expect(pdf.size).toEqual([612, 792]);
  });

  it('is sealed over every one of its bytes', () => {
    const bytes = Buffer.from(file.base64, 'base64');
    const [start, end, rest] = /ByteRange \[0 (\d+) (\d+) (\d+)/
      .exec(bytes.toString('latin1'))
      .slice(1)
      .map(Number);
    const digest = createHash('sha256')
      .update(bytes.subarray(0, start))
      .update(bytes.subarray(end))
      .digest('hex');
    expect(end + rest).toBe(bytes.length);
    expect(bytes.toString('latin1', start, end)).toContain(digest);
  });

  it('can be asked for again after its link has expired, and a stranger hears the same answer', async () => {
    const { email } = sent.signers[0];
    world.clock.set('2028-04-10T18:00:00.000Z');
    await expectRefusal(
      world.visitor.call(operations.getPdfByLink, { token: sent.token }),
      'signing_link_dead',
    );
    const ask = (email) => world.visitor.call(operations.requestSignedCopies, { email });
    expect(await ask(email.toUpperCase())).toEqual(await ask('stranger@example.test'));

    const { token } = await world.mailbox.latest(email, /signed lease/);
    expect(await world.visitor.call(operations.getPdfByLink, { token })).toEqual(file);
    expect(await world.mailbox.all('stranger@example.test')).toEqual([]);
  });

  it('verifies by its code without giving the lease away, until its text or trail is touched', async () => {
    const { code } = sent.request;
    const record = await verify(code.toLowerCase());
    expect(record).toMatchObject({
      intact: true,
      sha256: sent.version.sha256,
      pdfSha256: sha256(Buffer.from(file.base64, 'base64')),
    });
    expect(record.signatures.map(({ role }) => role)).toEqual(['Tenant', 'Tenant', 'Tenant', 'Landlord']);
    expect(JSON.stringify(record)).not.toMatch(/Zoë|Maple|@/);

    const setBody = (body) =>
      world.store.transact((tx) => tx.update(leaseVersions, sent.version.id, { body }));
    await setBody(`${sent.version.body} `);
    expect((await verify(code)).intact).toBe(false);
    await setBody(sent.version.body);
    await world.store.transact((tx) => tx.delete(auditEvents, `${sent.request.id}-3`));
    expect((await verify(code)).intact).toBe(false);
  });
});

describe('a lease as a PDF', () => {
  const unsigned = async (details) => {
    const { token, version } = await outForSignature(world, details);
    return { version, ...(await readPdf(await world.visitor.call(operations.getPdfByLink, { token }))) };
  };

  it('is A4 outside North America', async () => {
    const property = { jurisdiction: 'NZ', currency: 'NZD', timeZone: 'Pacific/Auckland' };
    expect((await unsigned({ property })).size).toEqual([595, 842]);
  });

  it('prints a standard apartment lease on at most 10 pages', async () => {
    expect((await unsigned({})).pages.length).toBeLessThanOrEqual(10);
  });

  it('loses no word, and has an aircraft’s truth-in-leasing clause directly above the signatures', async () => {
    const { version, pages } = await unsigned({ property: { assetType: 'aircraft', identifier: 'N512LM' } });
    const bare = (text) => text.normalize('NFKC').replace(/\s/g, '');
    const printed = bare(
      pages.map((page) => page.replace(/^Leasemoor .*? Unit A|Version 1 · SHA.*$/g, '')).join(''),
    );
    const document = parseDocument(version.body);
    const paragraphs = blocksOf(document).filter(({ kind }) => kind === 'paragraph');
    for (const { text } of paragraphs) expect(printed).toContain(bare(text));

    expect(document.sections.at(-1)).toMatchObject({
      title: expect.stringMatching(/truth.in.leasing/i),
      emphasis: 'large',
    });
    expect(pages.at(-1)).toContain('Truth in leasing');
    expect(bare(pages.at(-1))).toContain(bare(paragraphs.at(-1).text + document.signatures[0].label));
  });
});
