import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newManager } from '@/dev/scenarios/account';
import { aiInputs, spoilNextAiReply } from '@/dev/scenarios/ai';
import { allowAi, answersFor, draftLease, latestOf } from '@/dev/scenarios/leases';
import { addProperty } from '@/dev/scenarios/properties';
import { DISCLAIMER } from '@/domain/document/document';
import { withValues } from '@/domain/drafting/answers';
import { checklistOf } from '@/domain/drafting/checklist';
import * as operations from '@/domain/leases/operations';
import { leasesByActivity } from '@/domain/leases/queries';
import { draftings, leases, leaseVersions } from '@/domain/leases/records';
import { wordingReplySchema } from '@/domain/leases/specialClauses';
import { sha256 } from '@/functions/src/core/hashes';
import { requireReadyToSend } from '@/functions/src/leases/requireReadyToSend';
import { chatCompletionsAi } from '@/functions/src/services/aiChatCompletions';
import { expectRefusal, useWorld } from '../support/world';

const world = useWorld();
const shed = { kind: 'add', title: 'Shed', text: 'Tenant may use the shed.' } as const;

test('the AI service words special terms after consent, without seeing who or how much', async () => {
  const manager = await newManager(world);
  const { unit } = await addProperty(world, manager);
  const answers = await answersFor(world, unit.id, {
    values: { specialTerms: 'jordan can use the garage for $40' },
  });
  const input = { requestId: randomUUID(), unitId: unit.id, answers, useAi: true };
  await expectRefusal(manager.call(operations.draftLease, input), 'ai_consent_needed');
  expect(await aiInputs(world)).toEqual([]);

  await allowAi(world, manager);
  const { leaseId } = await manager.call(operations.draftLease, input);
  expect(await manager.call(operations.draftLease, input)).toEqual({ leaseId });
  const { version } = await latestOf(world, leaseId);
  expect(version).toMatchObject({ number: 1, source: 'generated', sha256: sha256(version.body) });
  expect(version.body).toContain('jordan may use the garage for $40.');
  expect(version.body).toContain(DISCLAIMER);

  await manager.call(operations.changeAnswers, {
    versionId: version.id,
    answers: withValues(answers, { rentAmount: 1300_00 }),
  });
  const changed = await latestOf(world, leaseId);
  expect(changed.lease).toMatchObject({ rentAmount: 1300_00, latestVersionNumber: 2 });
  expect(changed.version.body).toContain('jordan may use the garage for $40.');
  expect(await aiInputs(world)).toEqual([expect.not.stringMatching(/jordan|morgan|maple|\d/i)]);
});

test('a failed AI call makes no lease and costs nothing, and neither does drafting without AI', async () => {
  const manager = await newManager(world);
  await allowAi(world, manager);
  const details = {
    unitId: (await addProperty(world, manager)).unit.id,
    useAi: true,
    values: { specialTerms: 'no tubas' },
  };
  for (const [fault, code] of [
    ['gateway_timeout', 'timeout'],
    ['overloaded', 'ai_unavailable'],
    ['truncate', 'ai_unusable'],
    ['garble', 'ai_unusable'],
    ['refuse', 'ai_refused'],
  ] as const) {
    await spoilNextAiReply(world, fault, 'tubas');
    await expectRefusal(draftLease(world, manager, details), code);
  }
  expect(await world.store.list(leasesByActivity({ managerId: manager.uid }))).toEqual([]);

  for (let used = 0; used < 3; used++) await draftLease(world, manager, details);
  await expectRefusal(draftLease(world, manager, details), 'upgrade_needed');
  expect((await draftLease(world, manager, { ...details, useAi: false })).version.body).toMatch(
    /no tubas.*without AI wording/s,
  );
});

test('a reply that stalls after its headers meets the deadline', async () => {
  await spoilNextAiReply(world, 'hang', 'stalls');
  const ai = chatCompletionsAi({
    baseUrl: `${world.stack.deskUrl}/ai/v1`,
    apiKey: '',
    model: 'any',
    deadlineMs: 300,
  });
  const input = JSON.stringify({ facts: [], specialTerms: ['stalls'] });
  await expectRefusal(
    ai.ask({ name: 'lease_wording', instructions: '', input, schema: wordingReplySchema, maxTokens: 9 }),
    'timeout',
  );
});

test('an answer past a New York limit needs a reason, except on an office', async () => {
  const manager = await newManager(world);
  const terms = { rentAmount: 2000_00, deposit: 4000_00, lateFeeType: 'flat', lateFeeValue: 100_00 } as const;
  const { unit } = await addProperty(world, manager, { jurisdiction: 'US-NY' });
  const answers = await answersFor(world, unit.id, { terms });
  const draftWith = (reasons) =>
    manager.call(operations.draftLease, {
      requestId: randomUUID(),
      unitId: unit.id,
      answers: { ...answers, reasons },
      useAi: false,
    });

  await expect(draftWith({})).rejects.toThrow(/Deposit: New York limits/);
  const reasons = { 'deposit-400000': 'Seasonal unit', 'late-fee-10000': 'Co-op' };
  expect((await latestOf(world, (await draftWith(reasons)).leaseId)).drafting.answers.reasons).toEqual(
    reasons,
  );
  const office = await draftLease(world, manager, {
    property: { jurisdiction: 'US-NY', assetType: 'office' },
    terms,
  });
  expect(office.lease).toMatchObject(terms);
});

test('an edit makes one version however often it is sent, and never overwrites a newer one', async () => {
  const [manager, stranger] = [await newManager(world), await newManager(world)];
  const { lease, version } = await draftLease(world, manager);
  const edit = (change, versionId = version.id, actor = manager) =>
    actor.call(operations.editLease, { versionId, edit: change });

  const second = await edit(shed);
  expect(await edit(shed)).toEqual(second);
  await expectRefusal(edit({ kind: 'remove', sectionId: 'smoking' }), 'newer_version');
  await expectRefusal(edit(shed, second.versionId, stranger), 'not_found');
  const long = { ...shed, text: 'word '.repeat(4000) };
  const lengthen = ({ versionId }) => edit(long, versionId);
  await expectRefusal(lengthen(second).then(lengthen).then(lengthen), 'lease_too_long');
  expect(await world.store.get(leaseVersions, version.id)).toEqual(version);

  expect(await manager.call(operations.discardDraft, { leaseId: lease.id })).toEqual({ deleted: true });
  const { store } = world;
  expect(
    await Promise.all([
      store.get(leases, lease.id),
      store.get(leaseVersions, second.versionId),
      store.get(draftings, version.id),
    ]),
  ).toEqual([null, null, null]);
});

test('official wording is needed before sending, and is pasted only once', async () => {
  const manager = await newManager(world);
  const { lease, version, drafting } = await draftLease(world, manager, {
    values: { yearBuilt: 1960 },
    ready: false,
  });
  await expectRefusal(requireReadyToSend(world.store, version), 'checklist_open');

  const items = checklistOf(drafting.answers);
  const lead = items.find(({ kind, reusable }) => kind === 'wording' && reusable) ?? expect.unreachable();
  const { versionId } = await manager.call(operations.pasteOfficialText, {
    versionId: version.id,
    itemId: lead.id,
    text: 'The official words.',
  });
  for (const { id } of items.filter((item) => item !== lead)) {
    await manager.call(operations.confirmBeforeSending, { versionId, itemId: id, confirmed: true });
  }
  await manager.call(operations.changeAnswers, {
    versionId,
    answers: withValues(drafting.answers, { dueDay: 3 }),
  });
  const ready = await latestOf(world, lease.id);
  await expect(requireReadyToSend(world.store, ready.version)).resolves.toBeUndefined();
  expect(ready.version.body).toContain('The official words.');

  const next = await draftLease(world, manager, {
    unitId: lease.unitId,
    values: { yearBuilt: 1960 },
    ready: false,
  });
  expect(next.version.body).toContain('The official words.');
});
