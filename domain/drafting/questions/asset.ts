import { isGoods, wordsOf } from '../../assets/family';
import { checkIdentifier } from '../../assets/identifiers';
import { capitalized } from '../../values/text';
import type { Answers } from '../answers';
import { ask } from '../ask';
import { code, line } from '../inputs';

export const address = ask('asset', 'address', line(300), {
  label: 'Address',
  hint: 'Street, city and postal code.',
  required: true,
  when: (answers) => !isGoods(answers),
});

export const unitLabel = ask('asset', 'unitLabel', line(60), {
  label: (answers) => `${capitalized(wordsOf(answers).unit ?? '')} number`,
  when: (answers) => wordsOf(answers).unit !== null,
});

export const identifier = ask('asset', 'identifier', code, {
  label: (answers) => wordsOf(answers).identifier?.label ?? '',
  hint: (answers) => wordsOf(answers).identifier?.hint ?? '',
  required: ({ assetType }) => assetType === 'vehicle' || assetType === 'aircraft',
});

export const tidyIdentifier = (answers: Answers) =>
  checkIdentifier(answers.assetType, identifier(answers)).value;

/** "Unit 4B, 12 Elm Street". A label that is more than a number, such as "Garden flat", stands alone. */
export function premisesAddress(answers: Answers) {
  const label = unitLabel(answers);
  const unit = /[a-z]{3}/i.test(label) ? label : `${capitalized(wordsOf(answers).unit ?? '')} ${label}`;
  return label ? `${unit}, ${address(answers)}` : address(answers);
}
