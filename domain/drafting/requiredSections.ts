import { disclosuresOf, sectionFor } from '../assets/residential/disclosures';
import { present } from '../clauses/clause';
import type { Answers } from './answers';
import { checklistOf, officialSectionId } from './checklist';
import { clausesOf, draftOf } from './draftOf';

const because = (cites: string[]) => `The law requires this section (${[...new Set(cites)].join('; ')}).`;

/** By section id: why the law makes this lease carry it. */
export function requiredSectionsOf(answers: Answers): Record<string, string> {
  const draft = draftOf(answers);
  const disclosures = disclosuresOf(answers);
  const required: Record<string, string> = {};
  for (const clause of clausesOf(draft)) {
    const local = disclosures.filter((disclosure) => sectionFor(disclosure, answers) === clause.id);
    const cites = present([clause.requiredBy?.(draft), ...local.map(({ cite }) => cite)]);
    if (cites.length) required[clause.id] = because(cites);
  }
  for (const item of checklistOf(answers)) {
    if (item.kind === 'wording') required[officialSectionId(item)] = because([item.cite]);
  }
  return required;
}
