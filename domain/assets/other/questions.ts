import { ask } from '../../drafting/ask';
import type { Answers } from '../../drafting/answers';
import { choice, line, yesNo } from '../../drafting/inputs';

export const description = ask('asset', 'description', line(), {
  label: 'What is being leased?',
  hint: 'Describe it so that a stranger could pick it out: “Parking space 14”, “Steinway Model B piano”.',
  required: true,
  when: ({ assetType }) => assetType === 'other',
});

export const nature = ask(
  'asset',
  'nature',
  choice({ goods: 'Something that can be moved', land: 'Land, a building or a space' }),
  { label: 'What kind of thing is it?' },
);

export const sleptIn = ask('asset', 'sleptIn', yesNo, {
  label: 'Someone will live or sleep there',
  hint: 'If so, the law treats it as a home, whatever the agreement is called.',
});

const isUnlivedIn = (kind: 'goods' | 'land') => (answers: Answers) =>
  nature(answers) === kind && !sleptIn(answers);

export const landUse = ask(
  'asset',
  'landUse',
  choice({
    general: 'Business, parking or another use',
    storage: 'Self-storage',
    farm: 'Farming or grazing',
    mobileHome: 'A lot for a mobile home',
  }),
  { label: 'What is it for?', when: isUnlivedIn('land') },
);

export const goodsKind = ask(
  'asset',
  'goodsKind',
  choice({ plain: 'Neither', titled: 'It has a title or registration', animal: 'It is an animal' }),
  { label: 'Is it titled, or an animal?', when: isUnlivedIn('goods') },
);
