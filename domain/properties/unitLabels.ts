import * as v from 'valibot';
import { sortKeyOf } from '../values/sortKey';
import { unitDetailsSchema, type UnitDetails } from './records';

const MOST_AT_ONCE = 500;

/** For each unit, why it could not be told from the others, or null. */
function labelProblems(units: UnitDetails[]) {
  const keys = units.map(({ label }) => sortKeyOf(label));
  return keys.map((key, position) => {
    if (!key && units.length > 1) return 'Give each one a name.';
    return keys.indexOf(key) < position ? 'This name is used twice.' : null;
  });
}

const pathTo = (key: string | number) =>
  ({ type: 'unknown', origin: 'value', input: undefined, key, value: undefined }) as const;

export const newUnitsSchema = v.config(
  v.pipe(
    v.array(unitDetailsSchema),
    v.nonEmpty('Add at least one unit.'),
    v.maxLength(MOST_AT_ONCE, `Add at most ${MOST_AT_ONCE} units at once.`),
    v.rawCheck(({ dataset, addIssue }) => {
      if (!dataset.typed) return;
      labelProblems(dataset.value).forEach((message, position) => {
        if (message) addIssue({ message, path: [pathTo(position), pathTo('label')] });
      });
    }),
  ),
  { abortPipeEarly: true },
);

/** The label that most likely follows another: "Unit A" then "Unit B", "109" then "110". Else empty. */
export function labelAfter(label: string) {
  const next = label
    .trim()
    .replace(/\d+$|(?<![a-z])[a-y]$/i, (last) =>
      /\d/.test(last)
        ? String(Number(last) + 1).padStart(last.length, '0')
        : String.fromCharCode(last.charCodeAt(0) + 1),
    );
  return next === label.trim() ? '' : next;
}
