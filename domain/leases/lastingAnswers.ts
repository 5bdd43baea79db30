import type { Answers, AnswerValues } from '../drafting/answers';
import { askedNow } from '../drafting/questionsFor';

/** True of one deal or one day. Like dates, they are asked afresh for the next lease. */
const ONE_OFF = [
  'odometer',
  'startHours',
  'capitalizedCost',
  'downPayment',
  'tradeIn',
  'residual',
  'buyout',
  'buildOut',
  'buildOutWork',
  'allowance',
  'signingCharges',
  'rentSteps',
];
const ABOUT_THE_LESSOR = ['lessorSigner', 'agentAddress', 'depositBank'];

const lasting = (answers: Answers) =>
  askedNow(answers).filter(
    (asked) => !ONE_OFF.includes(asked.key) && asked.question(answers).kind !== 'date',
  );

/** What a renewal starts from. */
export const lastingValues = (answers: Answers): AnswerValues =>
  Object.fromEntries(lasting(answers).map((asked) => [asked.key, asked.raw(answers)]));

/** What a unit's last lease said about the asset itself, so that nobody types it twice. */
export const assetValues = (answers: Answers): AnswerValues =>
  Object.fromEntries(
    lasting(answers)
      .filter(
        ({ step, key }) => step === 'asset' || step === 'jurisdiction' || ABOUT_THE_LESSOR.includes(key),
      )
      .map((asked) => [asked.key, asked.raw(answers)]),
  );
