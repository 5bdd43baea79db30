import { suggestedClause } from '../clauses/suggestedClause';
import type { Findings, Review } from './records';

export const libraryClauses = ({ missing, assetType }: Findings): Review['clauses'] =>
  missing.flatMap((topic) => {
    const clause = suggestedClause(topic, assetType);
    return clause ? { topic, title: clause.heading, text: clause.text } : [];
  });
