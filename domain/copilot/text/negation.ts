import { wording } from './wording';

const FINITE_VERB =
  /\b(?:shall|will|may|must|can|does|do|is|are|has|have|agrees?|(?<=(?:parties|tenant|each|both) )waive|waives|gives|forfeits|grants|authori[sz]es|reserves|renews|releases|goes|becomes|converts|continues)\b/g;
const ASIDE = /, (?:even |whether|if|unless|except|regardless|for any|under any|at any)[^,]{0,120},/g;
const ADDED_PROHIBITION =
  /\b(?:and|but) (?:landlord )?(?:(?:shall|will|may|must) (?:not|never)|never|not(?= without))\b[^;,]*/g;
const DENIED_AFTER =
  /^\w+,? (?:\w+ly )?(?:not(?! only)|never|no|neither|in no|under no|at no|(?:be )?(?:prohibited|forbidden|illegal|unlawful|an offen[cs]e|against the law))\b/;
const DENIED_BEFORE = wording(
  '(not|never|nor) $',
  '(nothing|neither|in no (event|case)|under no circumstances?|at no time)[^,;]{0,70},? $',
  '(?<=^|[,;:.] |and |but )no (?!later|less|more|matter|notice)[^,;]{0,50}$',
);

/** Whether the verb that governs the end of this text is negated: "shall not", "has no", "nothing here shall". */
function endsDenied(text: string) {
  const words = text.replace(ASIDE, '');
  const verb = [...words.matchAll(FINITE_VERB)].at(-1);
  if (!verb) return /\b(?:no|not)\b/.test(words);
  return DENIED_AFTER.test(words.slice(verb.index)) || DENIED_BEFORE.test(words.slice(0, verb.index));
}

/** Returns true if `passage` matches `statement` and the verb that governs the match is not negated. */
export function isAffirmed(passage: string, statement: RegExp): boolean {
  if (!statement.test(passage)) return false;
  const words = passage.replace(ADDED_PROHIBITION, '');
  const found = statement.exec(words);
  if (!found) return false;
  const end = found.index + found[0].length;
  if (!endsDenied(words.slice(0, end))) return true;
  const exception = /\b(?:but|however)\b/.exec(words.slice(end));
  return exception !== null && isAffirmed(words.slice(end + exception.index), statement);
}
