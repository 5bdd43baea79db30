import type { Lessor, Property, Unit } from '../properties/records';
import { addMonths, dayIn, monthOf, type CalendarDate } from '../values/dates';
import { withValues, type Answers, type AnswerValue, type AnswerValues } from './answers';
import type { Asked } from './ask';
import type { Step } from './question';
import { askedNow, everyQuestion } from './questionsFor';

interface Known {
  property: Pick<
    Property,
    'name' | 'assetType' | 'jurisdiction' | 'currency' | 'address' | 'identifier' | 'unitCount'
  >;
  unit: Pick<Unit, 'label' | 'marketRent'>;
  lessor: Pick<Lessor, 'name' | 'email' | 'phone' | 'noticeAddress'>;
  /** Empty when the manager is the lessor. */
  agentName: string;
  today: CalendarDate;
}

/** A list's items gain the fields that they lack, so that a form has a value for each. */
function formValue(asked: Asked, answers: Answers): AnswerValue {
  const [value, question] = [asked.raw(answers), asked.question(answers)];
  if (question.kind !== 'list' || !Array.isArray(value)) return value;
  return value.map((item) => ({ ...question.blankItem, ...(typeof item === 'object' && item) }));
}

/** Fills a step's unanswered questions. Defaults follow earlier answers, so call it on entering the step. */
export const withDefaults = (answers: Answers, step?: Step) =>
  withValues(
    answers,
    Object.fromEntries(everyQuestion(answers, step).map((asked) => [asked.key, formValue(asked, answers)])),
  );

/** The wizard's first state: what the records already say, under the values of a template or an old lease. */
export function startAnswers(
  { property, unit, lessor, agentName, today }: Known,
  values: AnswerValues = {},
): Answers {
  const { assetType, jurisdiction, currency } = property;
  const known: AnswerValues = {
    description: property.name,
    address: property.address,
    identifier: property.identifier,
    buildingUnits: property.unitCount,
    unitLabel: unit.label,
    rentAmount: unit.marketRent,
    lessorName: lessor.name,
    lessorEmail: lessor.email,
    lessorPhone: lessor.phone,
    lessorAddress: lessor.noticeAddress,
    agentName,
    startDate: addMonths(dayIn(monthOf(today), 1), 1),
  };
  return withDefaults(
    { assetType, jurisdiction, currency, values: { ...known, ...values }, reasons: {} },
    'asset',
  );
}

/** What a template keeps: the manager's choices, and no party, date or fact about one asset. */
export const reusableValues = (answers: Answers): AnswerValues =>
  Object.fromEntries(
    askedNow(answers)
      .filter(({ particular }) => !particular)
      .map((asked) => [asked.key, asked.raw(answers)]),
  );
