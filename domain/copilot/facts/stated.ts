import { readNumber } from '../../values/typedNumbers';
import type { Passage } from '../text/passages';

/** Something the lease says, and where. */
export interface Stated<Value> {
  value: Value;
  passage: Passage;
}

type Read<Value> = (passage: Passage) => Value | undefined;

export const everyStated = <Value>(passages: Passage[], read: Read<Value>): Stated<Value>[] =>
  passages.flatMap((passage) => {
    const value = read(passage);
    return value === undefined ? [] : [{ value, passage }];
  });

/** The first reading that succeeds. Earlier readers are surer, so each gets the whole lease in turn. */
export function firstStated<Value>(
  passages: Passage[],
  ...readers: Read<Value>[]
): Stated<Value> | undefined {
  for (const read of readers) {
    for (const passage of passages) {
      const value = read(passage);
      if (value !== undefined) return { value, passage };
    }
  }
  return undefined;
}

export const FIGURE = String.raw`\d([\d,.]{0,12}\d)?(?![,.]?\d)`;
export const MONEY = `(?<sign>[$£€₹])(?<figure>${FIGURE})`;

/** A lease never has three decimals, so only one of `1,200.50` and `1.200,50` can be meant. */
export function numberFrom(figure: string | undefined): number | undefined {
  if (!figure) return undefined;
  return ['en-US', 'de-DE'].map((locale) => readNumber(figure, locale)).find((reading) => reading.ok)?.value;
}

/** Reads the number that a phrase captures as `figure`. */
export const figureIn = (phrase: RegExp) => (passage: Passage) =>
  numberFrom(phrase.exec(passage.words)?.groups?.figure);
