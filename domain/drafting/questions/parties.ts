import { isDwelling, isGoods, wordsOf } from '../../assets/family';
import { capitalized } from '../../values/text';
import type { Answers } from '../answers';
import { ask } from '../ask';
import { email, line, name, phone } from '../inputs';
import { list } from '../listInput';

const lessors = (what: string) => (answers: Answers) => `${capitalized(wordsOf(answers).lessor)}’s ${what}`;

const PERSON = {
  name: { input: name, label: 'Full legal name', required: true },
  email: { input: email, label: 'E-mail', hint: 'The signing link goes here.', required: true },
  phone: { input: phone, label: 'Phone' },
};

export const tenants = ask(
  'parties',
  'tenants',
  list((answers) => wordsOf(answers).lessee, 8, {
    ...PERSON,
    address: {
      input: line(300),
      label: 'Address',
      required: isGoods,
      when: (answers) => !isDwelling(answers),
    },
    signer: {
      input: line(120),
      label: 'Signed by',
      hint: 'For a company: the name and title of the person who signs for it.',
      when: (answers) => !isDwelling(answers),
    },
  }),
  { label: (answers) => `${capitalized(wordsOf(answers).lessee)}s`, required: true, initial: [{}] },
);

export const guarantors = ask('parties', 'guarantors', list('guarantor', 3, PERSON), {
  label: 'Guarantors',
  hint: (answers) => `A guarantor pays if the ${wordsOf(answers).lessee} doesn’t, and signs too.`,
});

export const lessorName = ask('parties', 'lessorName', name, {
  label: lessors('legal name'),
  required: true,
});

export const lessorAddress = ask('parties', 'lessorAddress', line(300), {
  label: lessors('address for notices'),
  required: true,
});

export const lessorEmail = ask('parties', 'lessorEmail', email, { label: lessors('e-mail'), required: true });

export const lessorPhone = ask('parties', 'lessorPhone', phone, {
  label: lessors('phone'),
  hint: (answers) => (isDwelling(answers) ? 'The lease gives this as the number for emergencies.' : ''),
  required: isDwelling,
});

export const lessorSigner = ask('parties', 'lessorSigner', line(120), {
  label: (answers) => `Who signs for the ${wordsOf(answers).lessor}?`,
  hint: 'For a company or an agent: the signer’s name and title.',
});

export const agentName = ask('parties', 'agentName', name, {
  label: 'Managing agent',
  hint: (answers) => `Leave empty if the ${wordsOf(answers).lessor} manages it.`,
});

export const agentAddress = ask('parties', 'agentAddress', line(300), {
  label: 'Agent’s address',
  required: true,
  when: (answers) => agentName(answers) !== '',
});

export const PARTY_QUESTIONS = [
  tenants,
  guarantors,
  lessorName,
  lessorAddress,
  lessorEmail,
  lessorPhone,
  lessorSigner,
  agentName,
  agentAddress,
];
