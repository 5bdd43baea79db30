import type { Answers } from '@/domain/drafting/answers';
import { AppError } from '@/domain/errors/AppError';
import { compose } from '@/domain/leases/compose';
import type { Drafting } from '@/domain/leases/drafting';
import { variableFinder } from '@/domain/leases/findVariables';
import { newLease } from '@/domain/leases/newLease';
import { draftLease } from '@/domain/leases/operations';
import { ownWordingOf } from '@/domain/leases/ownWording';
import { draftings, leases, leaseVersions } from '@/domain/leases/records';
import { WORDING_INSTRUCTIONS, wordingReplySchema, wordingRequest } from '@/domain/leases/specialClauses';
import { isRenewable } from '@/domain/leases/status';
import { partiesOf, termsOf } from '@/domain/drafting/termsOf';
import { properties, units } from '@/domain/properties/records';
import { templates } from '@/domain/templates/records';
import * as v from 'valibot';
import { derivedId } from '../core/hashes';
import { handle, type CallContext } from '../core/job';
import { withAllowance } from '../plan/gates';
import type { AiService } from '../services/ai';
import { completeLessor } from './completeLessor';
import { keptTextsFor } from './keptTexts';
import { addVersion, requireComplete } from './versions';

/** About as much as a slow model writes within the deadline. */
const MAX_WORDING_TOKENS = 2000;

async function wordSpecialTerms(ai: AiService, answers: Answers) {
  const { brief, clausesFrom } = wordingRequest(answers);
  const reply = await ai.ask({
    name: 'lease_wording',
    instructions: WORDING_INSTRUCTIONS,
    input: JSON.stringify(brief),
    schema: wordingReplySchema,
    maxTokens: MAX_WORDING_TOKENS,
  });
  return clausesFrom(reply);
}

async function wordingOfRenewed({ store, uid }: CallContext<'manager'>, leaseId: string, unitId: string) {
  const renewed = await store.owned(leases, leaseId, uid);
  if (!isRenewable(renewed) || renewed.unitId !== unitId) throw new AppError('not_renewable');
  const drafting = renewed.signedVersionId && (await store.get(draftings, renewed.signedVersionId));
  if (!drafting) return null;
  const { body } = await store.require(leaseVersions, drafting.id);
  return ownWordingOf({ body, edits: drafting.edits }, variableFinder(drafting.answers));
}

// Its owner wrote it, and the rules cannot check what is nested.
const wordingOfTemplate = async ({ store, uid }: CallContext<'manager'>, templateId: string | null) =>
  templateId ? v.parse(templates.schema, await store.owned(templates, templateId, uid)) : null;

export const draftLeaseHandler = handle(draftLease, async (input, context) => {
  const {
    store,
    services: { ai },
    uid,
    user,
    now,
  } = context;
  const { unitId, renewsLeaseId } = input;
  const leaseId = derivedId(uid, input.requestId);
  const [unit, repeated] = await Promise.all([store.owned(units, unitId, uid), store.get(leases, leaseId)]);
  if (repeated) return { leaseId };

  const answers = requireComplete(input.answers);
  const [property, officialTexts, wording] = await Promise.all([
    store.require(properties, unit.propertyId),
    keptTextsFor(store, uid, answers),
    renewsLeaseId
      ? wordingOfRenewed(context, renewsLeaseId, unitId)
      : wordingOfTemplate(context, input.templateId),
  ]);
  if (answers.assetType !== property.assetType) throw new AppError('other_asset');

  const save = (aiClauses: Drafting['aiClauses']) =>
    store.transact(async (tx) => {
      const [saved] = await Promise.all([
        tx.get(leases, leaseId),
        tx.require(units, unitId),
        completeLessor(tx, property.lessorId, answers),
      ]);
      if (saved) return { leaseId };
      const lease = newLease({
        id: leaseId,
        property,
        unit,
        terms: termsOf(answers),
        parties: partiesOf(answers),
        now,
      });
      const summary = aiClauses ? 'Drafted with AI wording' : 'Drafted without AI wording';
      tx.create(leases, { ...lease, renewsLeaseId });
      addVersion(tx, lease, compose({ summary, answers, aiClauses, officialTexts, wording }), now);
      return { leaseId };
    });

  if (!input.useAi || !ai) return save(null);
  if (!user.aiConsent) throw new AppError('ai_consent_needed');
  return withAllowance(context, 'generations', async () => save(await wordSpecialTerms(ai, answers)));
});
