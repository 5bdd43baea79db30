import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { newManager, uniqueEmail } from '@/dev/scenarios/account';
import { draftLease, latestOf } from '@/dev/scenarios/leases';
import { sendLease } from '@/dev/scenarios/signing';
import { editLease } from '@/domain/leases/operations';
import { inviteesFrom } from '@/domain/signing/invitees';
import { sendForSignature } from '@/domain/signing/operations';
import { sha256 } from '@/functions/src/core/hashes';
import { outForSignature } from '../support/signing';
import { expectRefusal, useWorld } from '../support/world';

const world = useWorld();
const inputFor = (versionId, { parties }) => ({
  requestId: randomUUID(),
  versionId,
  signers: inviteesFrom(parties),
  replaces: null,
});
const addSection = (manager, version, text) =>
  manager.call(editLease, { versionId: version.id, edit: { kind: 'add', title: 'Bicycles', text } });

describe('sending a lease', () => {
  it('freezes it under its hash, and mails once however often it is repeated', async () => {
    const manager = await newManager(world);
    const { lease, version } = await draftLease(world, manager);
    const input = inputFor(version.id, version);
    expect(await manager.call(sendForSignature, input)).toEqual(await manager.call(sendForSignature, input));
    await expectRefusal(sendLease(world, manager, lease), 'version_already_out');

    expect(await latestOf(world, lease.id)).toMatchObject({
      lease: { status: 'out_for_signature' },
      version: { frozen: true, sha256: sha256(version.body) },
    });
    expect(await world.mailbox.all(input.signers[0].email)).toHaveLength(1);
  });

  it('voids version 1 for version 2 only once that is confirmed', async () => {
    const { manager, lease, version, sign, current } = await outForSignature(world);
    const { versionId } = await addSection(manager, version, 'Bicycles go in the shed.');
    await expectRefusal(manager.call(sendForSignature, inputFor(version.id, version)), 'newer_version');
    await expectRefusal(manager.call(sendForSignature, inputFor(versionId, version)), 'replaces_request');

    const second = await sendLease(world, manager, lease);
    expect(await current()).toMatchObject({
      request: { status: 'voided', reason: 'Replaced by version 2' },
      lease: { status: 'out_for_signature', signatureRequestId: second.request.id },
    });
    await expectRefusal(sign(), 'request_voided');
  });

  it('lets only one of two overlapping leases out, even when both are sent at once', async () => {
    const manager = await newManager(world);
    const first = await draftLease(world, manager);
    const second = await draftLease(world, manager, { unitId: first.lease.unitId });
    const results = await Promise.allSettled(
      [first, second].map(({ lease }) => sendLease(world, manager, lease)),
    );
    expect(results.map((result) => result.reason?.code ?? 'sent').sort()).toEqual(['sent', 'unit_taken']);
  });

  it('lets a renewal out over its predecessor, but not a second one', async () => {
    world.clock.set('2027-02-01T18:00:00.000Z');
    const { manager, lease, signAll } = await outForSignature(world);
    await signAll();
    await expectRefusal(sendLease(world, manager, lease), 'not_sendable');

    const terms = { startDate: '2028-01-01', endDate: '2028-12-31' };
    const renewal = () =>
      draftLease(world, manager, { unitId: lease.unitId, renewsLeaseId: lease.id, terms });
    const [first, second] = [await renewal(), await renewal()];
    expect((await sendLease(world, manager, first.lease)).request.status).toBe('pending');
    await expectRefusal(sendLease(world, manager, second.lease), 'unit_taken');
  });

  it('waits for “Before you send”, and for text that the PDF can print', async () => {
    const manager = await newManager(world);
    const unready = await draftLease(world, manager, { property: { assetType: 'home' }, ready: false });
    await expectRefusal(sendLease(world, manager, unready.lease), 'checklist_open');

    const { lease } = await draftLease(world, manager, {
      tenants: [{ name: 'አበበ', email: uniqueEmail('abebe') }],
    });
    await expect(sendLease(world, manager, lease)).rejects.toThrow('cannot print አ በ in the lease');
  });
});

it('calls a boat agreement a charter in the invitation', async () => {
  const property = { name: 'Sea Lark', assetType: 'boat', identifier: 'ABC12345D404' } as const;
  const { signers } = await outForSignature(world, { property });
  expect((await world.mailbox.latest(signers[0].email)).subject).toContain(
    'please sign the charter for Sea Lark',
  );
});
