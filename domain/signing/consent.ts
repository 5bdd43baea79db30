import * as v from 'valibot';

export const consentSchema = v.object({
  disclosures: v.array(v.object({ title: v.string(), text: v.string() })),
  /** The sentence beside the box that the person ticks. */
  statement: v.string(),
});
export type Consent = v.InferOutput<typeof consentSchema>;

export interface Contact {
  name: string;
  email: string;
}

/** What 15 U.S.C. § 7001(c) has a consumer told before they agree to electronic records. */
export const electronicRecordsDisclosures = (subject: string, { name, email }: Contact) => [
  {
    title: 'What this covers',
    text: `This ${subject} and the records sent to you with it, and nothing else. Agreeing now does not bind you to use electronic records again.`,
  },
  {
    title: 'You may use paper',
    text: `Ask ${name} at ${email} to do this on paper, or for a paper copy at any time. There is no fee for either.`,
  },
  {
    title: 'You may change your mind',
    text: `To withdraw this consent or change your e-mail address, write to ${email}. Withdrawing is free. It may slow things down, and it does not undo what you have already signed.`,
  },
  {
    title: 'What you need',
    text: 'An e-mail account, a current web browser, software that opens PDF files, and somewhere to save or print them.',
  },
];

export const signingConsent = (sender: Contact): Consent => ({
  disclosures: electronicRecordsDisclosures('lease', sender),
  statement:
    'I agree to use electronic records and signatures, I can open and keep PDF files, and I intend my signature to bind me to this lease.',
});

export const consentWording = ({ disclosures, statement }: Consent) =>
  [...disclosures.map(({ title, text }) => `${title}. ${text}`), statement].join('\n');
