import { noticeOf, sentence, type Clause, type Draft } from '../../clauses/clause';
import { continuation, termSentence } from '../../clauses/term';
import { inUnitedStates } from '../../drafting/localRules';
import type { NoticeTier } from '../../places/rules';
import { listOf, plural } from '../../values/text';
import { placeRequires } from './disclosures';
import { isSo } from './localFacts';
import { appliances, furnished, sharesBuilding } from './questions';

const USUAL_NOTICE_DAYS = 30;

export const officialLease: Clause = {
  id: 'addendum',
  title: 'The Official Lease',
  when: ({ rules }) => Boolean(rules?.officialForm),
  requiredBy: ({ rules }) => rules?.officialForm?.cite,
  paragraphs: ({ rules }) => [
    `The law of ${rules?.name} requires this tenancy to be recorded on the ${rules?.officialForm?.name} (the “Official Lease”). The parties will complete and sign it separately, with the same dates and amounts as appear here.`,
    'This Addendum adds to the Official Lease. It does not replace it and is not a lease on its own. A term of this Addendum that conflicts with the Official Lease or with residential tenancy law has no effect.',
  ],
};

export const premises: Clause = {
  id: 'premises',
  title: 'Premises',
  paragraphs: (draft) => [
    `${draft.rules?.officialForm ? 'Under the Official Lease, ' : ''}Landlord leases to Tenant the ${furnished(draft) ? 'furnished ' : ''}dwelling known as ${draft.subject} (the “Premises”)${sharesBuilding(draft) ? ', with shared use of the building’s common areas' : ''}. While Tenant keeps to this ${draft.Lease}, Tenant may live there in peace, without interference from Landlord or anyone claiming through Landlord.`,
    appliances(draft) &&
      `The Premises come with the following, which remain Landlord’s property: ${sentence(appliances(draft))}`,
  ],
};

export const dwellingTerm: Clause = {
  id: 'term',
  title: 'Term',
  paragraphs: (draft) => [
    termSentence(draft),
    `If Landlord cannot hand over the Premises on the Start Date, Landlord will credit the Rent for each day of delay. Until they are handed over, Tenant may cancel this ${draft.Lease} by written notice and have back everything paid.`,
  ],
};

function tierInWords({ on, from, above = 0, days }: NoticeTier) {
  const size = on === 'increasePercent' ? `${from ?? above}%` : plural(from ?? above, 'month');
  const threshold = from === undefined ? `more than ${size}` : `${size} or more`;
  const subject = {
    tenancyMonths: 'the tenancy has lasted',
    termMonths: 'the term is',
    increasePercent: 'the increase is',
  };
  return `${days} days if ${subject[on]} ${threshold}`;
}

/** Never less than the usual 30 days, since a lease may give more notice than the law does. */
function noticeInWords(rule?: { days: number | null; tiers?: NoticeTier[] }) {
  const days = Math.max(USUAL_NOTICE_DAYS, rule?.days ?? 0);
  const tiers = (rule?.tiers ?? []).filter((tier) => tier.days > days).map(tierInWords);
  return `at least ${noticeOf(days)} written notice${tiers.length ? ` (${listOf(tiers)})` : ''}`;
}

function endingByNotice(draft: Draft) {
  const rule = draft.rules?.endNotice;
  const tenant = inUnitedStates(draft)
    ? `at least ${noticeOf(draft.terms.frequency === 'weekly' ? 7 : USUAL_NOTICE_DAYS)} written notice, or any shorter notice the law allows`
    : 'the written notice that the law requires or, if it sets none, one month’s';
  const landlord =
    rule?.justCause === 'yes' || !inUnitedStates(draft)
      ? 'only on a ground, and with the notice, that the law allows'
      : `by giving ${noticeInWords(rule)}${rule?.calendarMonth ? ' that covers a full rental month' : ''}, with any longer notice or just cause that the law requires`;
  return `Tenant may terminate the tenancy${draft.terms.endDate ? ', with effect on or after the end date,' : ''} by giving ${tenant}. Landlord may do so ${landlord}.`;
}

function rentIncreases(draft: Draft) {
  const { rules, terms } = draft;
  if (rules?.rentStepsBanned)
    return 'The Rent may be raised only by the notice procedure that the law lays down.';
  const notice = noticeInWords(rules?.increaseNotice?.days ? rules.increaseNotice : rules?.endNotice);
  return `${terms.endDate ? 'For time after the end date, ' : ''}Landlord may change the Rent by giving ${notice}, within any legal limit on the size or frequency of increases${rules?.rentCap ? `, including ${rules.rentCap.cite} where it applies` : ''}.`;
}

export const renewal: Clause = {
  id: 'renewal',
  title: 'Renewal and termination',
  emphasis: (draft) => (placeRequires('renewal-notice')(draft) ? 'bold' : 'plain'),
  paragraphs(draft) {
    const { terms, Lease } = draft;
    if (!terms.endDate) return [endingByNotice(draft), rentIncreases(draft)];
    if (terms.afterEnd !== 'ends') return [continuation(draft), endingByNotice(draft), rentIncreases(draft)];
    return [
      `This ${Lease} does not renew by itself. Tenant will move out by the end date unless the parties renew in writing or the law gives Tenant the right to stay. Landlord will give any notice of nonrenewal that the law requires.`,
      `If Tenant stays and Landlord accepts Rent for time after the end date, the tenancy continues from month to month on the same terms. ${endingByNotice(draft)}`,
    ];
  },
};

export const housingPrograms: Clause = {
  id: 'housing-programs',
  title: 'Rent regulation and assistance',
  when: (draft) => isSo('rent_regulated', draft) || isSo('subsidized', draft),
  paragraphs: (draft) => [
    isSo('rent_regulated', draft) &&
      'The Premises are covered by local rent control or stabilization. Its limits on rent, increases, renewal and eviction control over this Lease, as does any rider that it requires.',
    isSo('subsidized', draft) &&
      'A housing assistance program pays part of the Rent. Tenant is responsible only for Tenant’s own share, and the program’s addendum controls over this Lease.',
  ],
};
