import * as v from 'valibot';
import type { Answers } from './answers';
import { promptOf, type Wording } from './ask';
import { settled, type FieldInput, type Input, type Varying } from './inputs';

type Column<Value> = Wording & { input: FieldInput<Value> };

const itemsSchema = v.fallback(v.array(v.record(v.string(), v.unknown())), []);

/** Several items with the same fields: parties, rent steps, pieces of equipment. */
export function list<Item extends Record<string, unknown>>(
  itemName: Varying<string>,
  maxItems: number,
  columns: { [Key in keyof Item]: Column<Item[Key]> },
): Input<Item[]> {
  const all = Object.entries<Column<unknown>>(columns);
  const isAsked = (column: Wording, answers: Answers) => column.when?.(answers) ?? true;
  const askedOf = (answers: Answers) => all.filter(([, column]) => isAsked(column, answers));
  return {
    blank: [],
    control: (answers) => ({
      kind: 'list',
      itemName: settled(itemName, answers),
      maxItems,
      blankItem: Object.fromEntries(all.map(([key, { input }]) => [key, input.blank])),
      fields: askedOf(answers).map(([key, column]) => ({
        ...promptOf(key, column, answers),
        ...column.input.control(answers),
      })),
    }),
    problems({ path, raw, required }, answers) {
      const items = v.parse(itemsSchema, raw);
      if (required && !items.length)
        return [{ path, message: `Add at least one ${settled(itemName, answers)}.` }];
      if (items.length > maxItems) return [{ path, message: `List at most ${maxItems}.` }];
      return items.flatMap((item, index) =>
        askedOf(answers).flatMap(([key, column]) =>
          column.input.problems(
            {
              path: `${path}.${index}.${key}`,
              raw: item[key],
              required: settled(column.required ?? false, answers),
            },
            answers,
          ),
        ),
      );
    },
    read: (raw, answers) =>
      v
        .parse(itemsSchema, raw)
        .slice(0, maxItems)
        .map((item) => {
          const cells = all.map(([key, column]) => [
            key,
            column.input.read(isAsked(column, answers) ? item[key] : null, answers),
          ]);
          return Object.fromEntries(cells) as Item;
        }),
  };
}
