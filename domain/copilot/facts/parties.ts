import { oneLine } from '../../values/text';
import type { Passage } from '../text/passages';
import { firstStated } from './stated';

const NAME = String.raw`(?<name>[^\s_,:;()[\]][^\n_,:;()[\]]{1,70}?(?:, (?:inc|llc|ltd|lp)\b\.?)?)`;
const DEFINITION_PREFIX = String.raw`(?:[\s"“'‘,]|the|here[a-z]+|referred|called|known|to|as|collectively|individually|jointly|together|and|each){0,16}`;
const NOT_A_NAME =
  /\b(?:landlord|lessor|tenant|lessee|name|signature|date|undersigned|shall|will|agrees?|this|it|you|none|above|address)\b|^\d|[{}]/i;

function parseName(text: string, pattern: RegExp) {
  const name = pattern.exec(text.replaceAll('**', ''))?.groups?.name;
  return name && !NOT_A_NAME.test(name) ? name : undefined;
}

function findName(passages: Passage[], role: string) {
  const labelled = new RegExp(
    String.raw`(?:^|\n|between:? |\) and )(?:[\d.]+ )?(?:${role})(?:\(s\)|s|['’]s)?(?: names?)?: ${NAME}(?=\.?$|\n|[,;]| \()`,
    'i',
  );
  const defined = new RegExp(
    String.raw`(?:\bbetween:?|[),] and) ${NAME}(?:,(?:(?!herein)[^()]){0,160}?)? (?:\(${DEFINITION_PREFIX}|herein\w* (?:called|referred to as) \W?(?:the )?\W?)(?<!head |master |prime )\b(?:${role})s?\b(?!['’]s)`,
    'i',
  );
  return firstStated(passages, ({ text }) => parseName(text, labelled) ?? parseName(oneLine(text), defined));
}

export const findParties = (passages: Passage[]) => ({
  lessor: findName(passages, '(?:sub-?)?(?:landlord|lessor)|owner|licensor'),
  lessee: findName(passages, '(?:sub-?)?(?:tenant|lessee)|resident|renter|hirer|charterer|licensee'),
});
