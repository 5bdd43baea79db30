import * as v from 'valibot';
import { dateSchema } from '../values/dates';
import { lineUpTo, requiredLine, textUpTo } from '../values/text';

const figure = v.nullable(
  v.pipe(
    v.number(),
    v.integer('Enter a whole number.'),
    v.minValue(0, 'Enter 0 or more.'),
    v.maxValue(9999, 'Enter at most 9,999.'),
  ),
);

const agencySchema = v.object({
  name: requiredLine(120, 'Enter the agency’s name.'),
  address: requiredLine(300, 'Enter the agency’s address.'),
  phone: requiredLine(40, 'Enter the agency’s phone number.'),
});
export type Agency = v.InferOutput<typeof agencySchema>;

/** What a manager needs of a consumer report, and what a notice must repeat. Null means not checked. */
export const reportSchema = v.pipe(
  v.object({
    agency: agencySchema,
    date: dateSchema,
    score: figure,
    scoreRange: lineUpTo(40),
    /** What lowered the score most, one factor a line. */
    scoreFactors: textUpTo(600),
    evictions: figure,
    criminalRecords: figure,
    summary: textUpTo(1000),
  }),
  v.forward(
    v.partialCheck(
      [['score'], ['scoreRange']],
      ({ score, scoreRange }) => score === null || scoreRange !== '',
      'Enter the range of possible scores, such as 300 to 850.',
    ),
    ['scoreRange'],
  ),
);
export type Report = v.InferOutput<typeof reportSchema>;

const found = (count: number | null) => (count === null ? 'Not checked' : `${count || 'None'} found`);

export const findingsOf = ({ score, evictions, criminalRecords }: Report) => [
  { label: 'Credit score', value: score === null ? 'No score' : String(score) },
  { label: 'Evictions', value: found(evictions) },
  { label: 'Criminal records', value: found(criminalRecords) },
];
