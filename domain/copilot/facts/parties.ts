import { oneLine } from '../../values/text';
import type { Passage } from '../text/passages';
import { firstStated } from './stated';

const NAME = String.raw`(?<name>[^\s_,:;()[\]][^\n_,:;()[\]]{1,70}?(?:, (?:inc|llc|ltd|lp)\b\.?)?)`;
const NOT_A_NAME =
  /\b(?:landlord|lessor|tenant|lessee|name|signature|date|undersigned|shall|will|agrees?|this|it|above|address)\b|^\d/i;

function nameIn(text: string, phrase: RegExp) {
  const name = phrase.exec(text)?.groups?.name;
  return name && !NOT_A_NAME.test(name) ? name : undefined;
}

function nameOf(passages: Passage[], role: string) {
  const labelled = new RegExp(
    String.raw`(?:^|\n|between:? |\) and )(?:[\d.]+ )?(?:${role})(?:\(s\)|s|['’]s)?(?: names?)?: ${NAME}(?=\.?$|\n|[,;]| \()`,
    'i',
  );
  const defined = new RegExp(
    String.raw`(?:\bbetween:?|[),] and) ${NAME}(?:,(?:(?!herein)[^()]){0,160}?)? (?:\([^()]{0,45}|herein\w* (?:called|referred to as) \W?(?:the )?\W?)(?<!head |master |prime )\b(?:${role})s?\b(?!['’]s)`,
    'i',
  );
  return firstStated(passages, ({ text }) => nameIn(text, labelled) ?? nameIn(oneLine(text), defined));
}

export const findParties = (passages: Passage[]) => ({
  lessor: nameOf(passages, '(?:sub-?)?(?:landlord|lessor)|owner|licensor'),
  lessee: nameOf(passages, '(?:sub-?)?(?:tenant|lessee)|resident|renter|hirer|charterer|licensee'),
});
