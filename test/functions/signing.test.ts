import { describe, expect, it } from 'vitest';
import { uniqueEmail } from '@/dev/scenarios/account';
import { invitationTo } from '@/dev/scenarios/signing';
import { leaseVersions } from '@/domain/leases/records';
import * as operations from '@/domain/signing/operations';
import { sha256 } from '@/functions/src/core/hashes';
import { outForSignature } from '../support/signing';
import { expectRefusal, useWorld } from '../support/world';

const world = useWorld();
const open = (token) => world.visitor.call(operations.openSigningLink, { token });
const typesOf = (events) => events.map(({ type }) => type);

describe('signing', () => {
  it('records nothing when a link is only loaded, and keeps no token', async () => {
    const { token, current } = await outForSignature(world);
    const before = await current();
    await open(token);
    expect(await current()).toEqual(before);

    await world.visitor.call(operations.markViewed, { token });
    expect((await current()).signers[0].status).toBe('viewed');
    for (const collection of await world.store.db.listCollections()) {
      expect(JSON.stringify((await collection.get()).docs.map((doc) => doc.data()))).not.toContain(token);
    }
  });

  it('refuses a signature that is out of turn, blank, unprintable or without consent', async () => {
    const { manager, lease, signature, sign, current } = await outForSignature(world);
    await expectRefusal(
      manager.call(operations.signInApp, { leaseId: lease.id, ...signature }),
      'not_your_turn',
    );
    await expectRefusal(sign({ mark: { kind: 'typed', name: '   ' } }), 'invalid');
    await expectRefusal(sign({ mark: { kind: 'drawn', path: '' } }), 'invalid');
    await expectRefusal(sign({ mark: { kind: 'typed', name: 'አበበ' } }), 'unprintable');
    await expectRefusal(sign({ consented: false }), 'invalid');
    expect(typesOf((await current()).events)).toEqual(['sent', 'link_mailed']);
  });

  it('is blocked when the text shown, or the text stored, is not the one that was sent', async () => {
    const { version, sign } = await outForSignature(world);
    const body = version.body.replace('$1,200.00', '$2,200.00');
    await expectRefusal(sign({ shownHash: sha256(body) }), 'hash_mismatch');

    await world.store.transact((tx) => tx.update(leaseVersions, version.id, { body, sha256: sha256(body) }));
    await expectRefusal(sign(), 'hash_mismatch');
    await expectRefusal(sign({ shownHash: sha256(body) }), 'hash_mismatch');
  });

  it('lets a token sign only its own request', async () => {
    const [mine, theirs] = await Promise.all([outForSignature(world), outForSignature(world)]);
    const aimed = { signatureRequestId: theirs.request.id, signerId: theirs.signers[0].id };
    await expectRefusal(theirs.sign({ token: mine.token, ...aimed }), 'hash_mismatch');
    await expectRefusal(theirs.sign({ token: sha256(theirs.token) }), 'signing_link_dead');
    await mine.sign(aimed);
    expect((await theirs.current()).signers[0].status).toBe('sent');
  });

  it('signs once when the last signer double-taps while mail is down, and sends the copies later', async () => {
    world.clock.set('2027-01-10T18:00:00.000Z');
    const { manager, lease, version, signature, signers, sign, current } = await outForSignature(world);
    await sign({ mark: { kind: 'drawn', path: 'M10 10L200 120' } });
    await world.mailbox.setServer('down');
    const tap = () => manager.call(operations.signInApp, { leaseId: lease.id, ...signature });
    await Promise.all([tap(), tap()]);

    const signed = await current();
    expect(signed.lease).toMatchObject({ status: 'signed', signedVersionId: version.id });
    expect(signed.signers.map(({ signature }) => signature.sha256)).toEqual([version.sha256, version.sha256]);
    expect(signed.signers[0].signature.consent).toContain('You may use paper');
    expect(
      Buffer.from(await world.services.media.get(signed.signers[0].signatureImageKey)).toString(),
    ).toContain('M10 10');
    expect(typesOf(signed.events).slice(2)).toEqual([
      'consented',
      'signed',
      'consented',
      'signed',
      'completed',
      'pdf_made',
    ]);
    expect(await world.mailbox.all(manager.email, /signed lease/)).toEqual([]);

    await world.mailbox.setServer('up');
    await world.runJob();
    await world.runJob();
    for (const { email } of signers) expect(await world.mailbox.all(email, /signed lease/)).toHaveLength(1);
  });

  it('gives two signers who share a mailbox a link each, in turn', async () => {
    const email = uniqueEmail('home');
    const tenants = [
      { name: 'Ana Ruiz', email },
      { name: 'Ben Ruiz', email: ` ${email.toUpperCase()}` },
    ];
    const { signers, sign, current } = await outForSignature(world, { tenants });
    await sign();
    await sign();
    expect((await current()).signers.map(({ status }) => status)).toEqual(['signed', 'sent', 'waiting']);
    expect((await open((await invitationTo(world, signers[1])).token)).progress.signer.name).toBe('Ben Ruiz');
  });
});

describe('a request that ends early', () => {
  const endings = {
    voided: ({ manager, request }) =>
      manager.call(operations.voidSignatureRequest, { signatureRequestId: request.id, reason: 'Wrong rent' }),
    async expired({ sign }) {
      world.clock.advanceDays(30);
      await expectRefusal(sign(), 'request_expired');
      await world.runJob();
    },
  };

  it.each(Object.keys(endings))(
    'cannot be signed or read once %s, and its lease is a draft again',
    async (status) => {
      const sent = await outForSignature(world);
      await endings[status](sent);
      await expectRefusal(sent.sign(), `request_${status}`);
      await expectRefusal(
        world.visitor.call(operations.getPdfByLink, { token: sent.token }),
        `request_${status}`,
      );
      expect(await open(sent.token)).toMatchObject({ body: null, progress: { status } });
      expect(await sent.current()).toMatchObject({
        request: { status },
        lease: { status: 'draft', signatureRequestId: null },
      });
      expect(await world.mailbox.all(sent.signers[0].email, /Signing has stopped/)).toHaveLength(1);
    },
  );

  it('is voided by a decline, whose reason reaches the manager', async () => {
    const { manager, token, sign, current } = await outForSignature(world);
    await world.visitor.call(operations.declineToSign, { token, reason: 'The <b>rent</b> is wrong' });
    expect(await current()).toMatchObject({ request: { status: 'voided' }, lease: { status: 'draft' } });
    expect((await world.mailbox.latest(manager.email, /declined/)).html).toContain('The &lt;b&gt;rent');
    await expectRefusal(sign(), 'request_voided');
  });
});

describe('a signing link', () => {
  it('dies when the address is corrected, and a refused address shows as not delivered', async () => {
    const { manager, request, signers, token, sign, signature, current } = await outForSignature(world);
    const correct = (email) =>
      manager.call(operations.correctSignerAddress, {
        signatureRequestId: request.id,
        signerId: signers[0].id,
        email,
      });

    await correct('refused@example.test');
    expect((await current()).signers[0].delivery).toBe('refused');
    expect(await world.mailbox.all(manager.email, /^Not delivered/)).toHaveLength(1);
    await expectRefusal(open(token), 'signing_link_dead');
    await expectRefusal(sign(), 'signing_link_dead');

    const email = uniqueEmail('right');
    await correct(email);
    await sign({ token: (await world.mailbox.latest(email)).token });
    await manager.call(operations.signInApp, { leaseId: request.leaseId, ...signature });
    expect((await current()).lease.parties).toContainEqual(
      expect.objectContaining({ role: 'tenant', email }),
    );
    expect(await world.mailbox.all(signers[0].email)).toHaveLength(1);
  });

  it('is sent again by a reminder, which waits out a mail outage and leaves the first one working', async () => {
    const { manager, request, signers, token, current } = await outForSignature(world);
    await world.mailbox.setServer('down');
    await manager.call(operations.remindSigner, { signatureRequestId: request.id, signerId: signers[0].id });
    expect((await current()).signers[0].delivery).toBe('queued');

    await world.mailbox.setServer('up');
    await world.runJob();
    expect((await current()).signers[0].delivery).toBe('accepted');
    const reminder = await world.mailbox.latest(signers[0].email, /^Reminder/);
    expect(await open(reminder.token)).toEqual(await open(token));
  });
});
