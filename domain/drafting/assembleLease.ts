import { isDwelling } from '../assets/family';
import { profileOf } from '../assets/profiles';
import { present, type Clause, type Draft } from '../clauses/clause';
import { getCommonKeyTerms } from '../clauses/keyTerms';
import {
  DISCLAIMER,
  paragraphsOf,
  plainSection,
  type LeaseDocument,
  type Section,
  type SignatureBlock,
} from '../document/document';
import { withSectionsInserted } from '../document/editSections';
import { placeOf } from '../places/place';
import type { Answers } from './answers';
import { checklistOf, withOfficialText } from './checklist';
import { clausesOf, draftOf, titleOf } from './draftOf';
import { guarantors, lessorName, lessorSigner, tenants } from './questions/parties';
import { specialTerms } from './questions/special';

interface SpecialWording {
  clauses: { title: string; text: string }[];
  byAi: boolean;
}

interface Additions {
  /** Left out, the manager's special terms go in as typed. */
  special?: SpecialWording;
  /** Pasted official wording, by checklist item. */
  officialTexts?: Record<string, string>;
}

function sectionOf(clause: Clause, number: number, draft: Draft): Section {
  const { id, emphasis = 'plain', closing = false } = clause;
  return {
    id,
    number,
    title: titleOf(clause, draft),
    text: present(clause.paragraphs(draft)).flatMap(paragraphsOf).join('\n'),
    rows: present(clause.rows?.(draft)),
    emphasis: typeof emphasis === 'string' ? emphasis : emphasis(draft),
    closing,
  };
}

function signaturesOf(draft: Draft): SignatureBlock[] {
  const block = (role: SignatureBlock['role'], label: string, name: string, signer = '') => ({
    role,
    label,
    name,
    capacity: signer && `By ${signer}`,
  });
  return [
    ...tenants(draft).map(({ name, signer }) => block('tenant', draft.Lessee, name, signer)),
    ...guarantors(draft).map(({ name }) => block('guarantor', 'Guarantor', name)),
    block('lessor', draft.Lessor, lessorName(draft), lessorSigner(draft)),
  ];
}

function disclaimerOf(draft: Draft, { clauses, byAi }: SpecialWording) {
  const place = placeOf(draft.jurisdiction).name;
  return present([
    DISCLAIMER,
    !draft.rules &&
      `It is a general ${isDwelling(draft) ? 'lease' : 'form'}, not checked for this place (${place}).`,
    clauses.length &&
      (byAi
        ? 'Its special terms were worded by an AI service.'
        : 'Its special terms are as typed, without AI wording.'),
  ]).join(' ');
}

const keyTerms = (draft: Draft) =>
  present([...getCommonKeyTerms(draft), ...profileOf(draft).keyTerms(draft)]);

export const keyTermsOf = (answers: Answers) => keyTerms(draftOf(answers));

const asTyped = (answers: Answers): SpecialWording => ({
  clauses: present([specialTerms(answers) && { title: 'Special terms', text: specialTerms(answers) }]),
  byAi: false,
});

/** The whole lease, from answers that have no obstacles. */
export function assembleLease(answers: Answers, additions: Additions = {}): LeaseDocument {
  const { special = asTyped(answers), officialTexts = {} } = additions;
  const draft = draftOf(answers);
  const form = draft.rules?.officialForm;
  const standard: LeaseDocument = {
    title: form ? `Addendum to the ${form.name}` : profileOf(answers).title,
    opening: draft.subject,
    keyTerms: keyTerms(draft),
    sections: clausesOf(draft).map((clause, index) => sectionOf(clause, index + 1, draft)),
    disclaimer: disclaimerOf(draft, special),
    signatures: signaturesOf(draft),
  };
  const specialSections = special.clauses.map(({ title, text }, index) =>
    plainSection(`special-${index + 1}`, title, text),
  );
  return checklistOf(answers).reduce(
    (document, item) => withOfficialText(document, item, officialTexts[item.id] ?? ''),
    withSectionsInserted(standard, specialSections),
  );
}
